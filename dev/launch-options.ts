import { type } from 'arktype';

const purchaseOutcomeSchema = type("'pending' | 'cancelled' | 'refused' | 'refunded' | 'unreachable' | null");

export interface LaunchOptions {
  readonly hasSample: boolean;
  readonly hasPremium: boolean;
  /** The result of every Buy, or null for a successful purchase. */
  readonly purchaseOutcome: typeof purchaseOutcomeSchema.infer;
}

/** Parses a query string such as `sample&premium&purchase=refused`. */
export function parseLaunchOptions(queryString: string): LaunchOptions {
  const parameters = new URLSearchParams(queryString);
  return {
    hasSample: parameters.has('sample'),
    hasPremium: parameters.has('premium'),
    purchaseOutcome: purchaseOutcomeSchema.assert(parameters.get('purchase')),
  };
}
