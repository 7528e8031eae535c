import type { WeightUnit } from '../settings/settings';
import { formatDecimalText, parseDecimalText } from '../text/decimal-text';

const GRAMS_PER_UNIT = { g: 1, kg: 1000, lb: 453.59237, oz: 28.349523125 } as const;
export type MassUnit = keyof typeof GRAMS_PER_UNIT;

const OUNCES_PER_POUND = 16;
const MAX_WEIGHT_GRAMS = 100_000_000;
const MAX_TEXT_LENGTH = 48;

const UNIT_PATTERNS: readonly (readonly [MassUnit, RegExp])[] = [
  ['g', /^(g|gr|grams?|gramm)$/],
  ['kg', /^(kgs?|kilos?|kilograms?)$/],
  ['lb', /^(lbs?|pounds?|#)$/],
  ['oz', /^(oz|ounces?)$/],
];
/** An amount, then optionally its unit, then optionally ounces. */
const WEIGHT_PATTERN = /^([\d.,'’\s]+)(?:([a-z#]+)\.?(?:,?\s*([\d.,]+)\s*(?:oz|ounces?)?\.?)?)?$/;

function roundToDigits(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

/**
 * Parses `1,62 kg`, `1620g`, `3 lbs 8 oz` and the like to grams, rounded to milligrams. An amount without a unit is in
 * `defaultUnit`. Returns null if `text` is not a positive weight or is ambiguous.
 */
export function parseWeight(text: string, defaultUnit: WeightUnit | null, decimalSeparator: string): number | null {
  const match = text.length <= MAX_TEXT_LENGTH && WEIGHT_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return null;
  const [, amountText = '', unitText, ouncesText] = match;
  const unit = unitText ? UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0] : defaultUnit;
  const amount = parseDecimalText(amountText, decimalSeparator);
  const ounces = parseDecimalText(ouncesText ?? '0', decimalSeparator);
  if (!unit || amount === null || ounces === null || (ouncesText && unit !== 'lb')) return null;

  const grams = roundToDigits(Number(amount) * GRAMS_PER_UNIT[unit] + Number(ounces) * GRAMS_PER_UNIT.oz, 3);
  return grams > 0 && grams <= MAX_WEIGHT_GRAMS ? grams : null;
}

function splitWeight(grams: number, unit: WeightUnit): [amount: number, unit: MassUnit][] {
  // A hatchling or a fish needs finer steps than a whole gram or a tenth of an ounce.
  const isLight = grams < 100;
  if (unit === 'g') return [[roundToDigits(grams, isLight ? 3 : 1), 'g']];
  if (unit === 'kg') return [[roundToDigits(grams / GRAMS_PER_UNIT.kg, isLight ? 5 : 3), 'kg']];
  const ounces = roundToDigits(grams / GRAMS_PER_UNIT.oz, isLight ? 2 : 1);
  return [
    [Math.floor(ounces / OUNCES_PER_POUND), 'lb'],
    [roundToDigits(ounces % OUNCES_PER_POUND, 2), 'oz'],
  ];
}

/** Returns `1620 g`, `1.62 kg` or `3 lb 9.1 oz`. A weight that rounds to zero in `unit` is given in grams. */
export function formatWeight(grams: number, unit: WeightUnit, decimalSeparator: string): string {
  const parts = splitWeight(grams, unit).filter(([amount]) => amount > 0);
  return (parts.length > 0 ? parts : splitWeight(grams, 'g'))
    .map(([amount, partUnit]) => `${formatDecimalText(String(amount), decimalSeparator)} ${partUnit}`)
    .join(' ');
}

/** Returns the amount before `unit` in text such as `3 lb 8 oz`, or an empty string. */
export function getAmountText(weightText: string, unit: MassUnit): string {
  const words = weightText.split(' ');
  return words[words.lastIndexOf(unit) - 1] ?? '';
}

/** Returns `weightText` with `amountText` as its amount of `unit`. Pounds and ounces keep each other's amount. */
export function replaceAmountText(weightText: string, unit: MassUnit, amountText: string): string {
  const units: MassUnit[] = unit === 'lb' || unit === 'oz' ? ['lb', 'oz'] : [unit];
  return units
    .flatMap((partUnit) => {
      const amount = partUnit === unit ? amountText.replace(/\s/g, '') : getAmountText(weightText, partUnit);
      return amount === '' ? [] : [amount, partUnit];
    })
    .join(' ');
}
