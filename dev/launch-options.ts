const PURCHASE_OUTCOMES = ['pending', 'cancelled', 'refused', 'refunded', 'unreachable'] as const;
type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface LaunchOptions {
  readonly hasSample: boolean;
  readonly hasPremium: boolean;
  /** The result of every Buy, or null for a successful purchase. */
  readonly purchaseOutcome: PurchaseOutcome | null;
}

function parsePurchaseOutcome(value: string | null): PurchaseOutcome | null {
  if (value === null) return null;
  const outcome = PURCHASE_OUTCOMES.find((candidate) => candidate === value);
  if (!outcome) throw new Error(`purchase must be one of ${PURCHASE_OUTCOMES.join(', ')}, but is "${value}".`);
  return outcome;
}

/** Parses a query string such as `sample&premium&purchase=refused`. */
export function parseLaunchOptions(queryString: string): LaunchOptions {
  const parameters = new URLSearchParams(queryString);
  return {
    hasSample: parameters.has('sample'),
    hasPremium: parameters.has('premium'),
    purchaseOutcome: parsePurchaseOutcome(parameters.get('purchase')),
  };
}
