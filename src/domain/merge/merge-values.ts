import type { Animal, AnimalFields } from '../animals/animal';
import type { CustomField, CustomValues } from '../custom-fields/custom-field';
import type { Sale } from '../sales/sale';

/** The first animal keeps its id, and the second is deleted. */
export const MERGE_SIDES = ['first', 'second'] as const;
export type MergeSide = (typeof MERGE_SIDES)[number];
export type MergePair<Value> = Readonly<Record<MergeSide, Value>>;

export interface MergeRecord extends Animal {
  readonly customValues: CustomValues;
  readonly sale: Sale | null;
}

/** Null is an unknown value, which never conflicts. */
const VALUE_READERS = {
  name: (record) => record.name,
  sex: (record) => (record.sex === 'unknown' ? null : record.sex),
  birthDate: (record) => record.birthDate,
  deathDate: (record) => record.deathDate,
  sire: (record) => record.sireId,
  dam: (record) => record.damId,
  breed: (record) => record.breed,
  color: (record) => record.color,
  registrationNo: (record) => record.registrationNo,
  saleStatus: ({ sale }) => (sale && sale.status !== 'not_for_sale' ? sale.status : null),
  price: ({ sale }) => (sale && sale.priceMinor !== null ? `${sale.priceMinor} ${sale.currency}` : null),
  saleDate: ({ sale }) => sale?.saleDate ?? null,
  buyerNote: ({ sale }) => sale?.buyerNote ?? null,
} satisfies Record<string, (record: MergeRecord) => string | null>;

export type BuiltInAttribute = keyof typeof VALUE_READERS;

/** One attribute of which at least one of the two animals has a value. */
export interface Comparison {
  /** The built-in attribute, or the id of the custom field. */
  readonly key: string;
  readonly attribute: BuiltInAttribute | CustomField;
  readonly isConflict: boolean;
  /** The side whose value the merged animal gets. In a conflict it starts as `first`, and the keeper can change it. */
  readonly keptSide: MergeSide;
}

function compareValues(
  attribute: BuiltInAttribute | CustomField,
  first: string | null,
  second: string | null,
): Comparison[] {
  const key = typeof attribute === 'string' ? attribute : attribute.id;
  if (first === null) return second === null ? [] : [{ key, attribute, isConflict: false, keptSide: 'second' }];
  if (second === null || first === second) return [{ key, attribute, isConflict: false, keptSide: 'first' }];

  // A date agrees with a more precise date that lies within it.
  const isDate =
    typeof attribute === 'string' ? attribute === 'birthDate' || attribute === 'deathDate' : attribute.type === 'date';
  if (isDate && second.startsWith(first)) return [{ key, attribute, isConflict: false, keptSide: 'second' }];
  return [{ key, attribute, isConflict: !(isDate && first.startsWith(second)), keptSide: 'first' }];
}

export function compareRecords(
  { first, second }: MergePair<MergeRecord>,
  customFields: readonly CustomField[],
): Comparison[] {
  const builtInAttributes = Object.keys(VALUE_READERS) as BuiltInAttribute[];
  return [
    ...builtInAttributes.flatMap((attribute) =>
      compareValues(attribute, VALUE_READERS[attribute](first), VALUE_READERS[attribute](second)),
    ),
    ...customFields.flatMap((field) =>
      compareValues(field, first.customValues[field.id] ?? null, second.customValues[field.id] ?? null),
    ),
  ];
}

/** The side that the keeper chose, by `Comparison.key`. */
export type MergeChoices = Readonly<Record<string, MergeSide>>;

export function applyChoices(comparisons: readonly Comparison[], choices: MergeChoices): Comparison[] {
  return comparisons.map((comparison) =>
    comparison.isConflict ? { ...comparison, keptSide: choices[comparison.key] ?? 'first' } : comparison,
  );
}

export interface MergedValues {
  readonly fields: Omit<AnimalFields, 'treeId' | 'speciesId' | 'notes'>;
  readonly litterId: string | null;
  readonly customValues: CustomValues;
  readonly sale: Sale | null;
}

function mergeSales(animalId: string, getSource: (key: BuiltInAttribute) => MergeRecord, anySale: Sale): Sale {
  const { status, statusChangedAt } = getSource('saleStatus').sale ?? anySale;
  const { priceMinor, currency } = getSource('price').sale ?? anySale;
  const { saleDate } = getSource('saleDate').sale ?? anySale;
  const { buyerNote } = getSource('buyerNote').sale ?? anySale;
  return { animalId, status, statusChangedAt, priceMinor, currency, saleDate, buyerNote };
}

export function mergeValues(records: MergePair<MergeRecord>, comparisons: readonly Comparison[]): MergedValues {
  function getSource(key: string): MergeRecord {
    return records[comparisons.find((comparison) => comparison.key === key)?.keptSide ?? 'first'];
  }

  const { first, second } = records;
  const { damId } = getSource('dam');
  const anySale = first.sale ?? second.sale;
  const customEntries = Object.entries({ ...second.customValues, ...first.customValues });
  return {
    fields: {
      name: getSource('name').name,
      sex: getSource('sex').sex,
      birthDate: getSource('birthDate').birthDate,
      deathDate: getSource('deathDate').deathDate,
      sireId: getSource('sire').sireId,
      damId,
      breed: getSource('breed').breed,
      color: getSource('color').color,
      registrationNo: getSource('registrationNo').registrationNo,
      isDeceased: first.isDeceased || second.isDeceased,
      isExternal: first.isExternal && second.isExternal,
    },
    litterId: [first, second].find((record) => record.litterId !== null && record.damId === damId)?.litterId ?? null,
    customValues: Object.fromEntries(
      customEntries.map(([fieldId, value]) => [fieldId, getSource(fieldId).customValues[fieldId] ?? value]),
    ),
    sale: anySale && mergeSales(first.id, getSource, anySale),
  };
}
