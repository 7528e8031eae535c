// The spreadsheet that the app exports and imports without a question. See docs/formats/spreadsheets.md.
import { type } from 'arktype';

import type { Animal, AnimalFields } from '../animals/animal';
import { CUSTOM_FIELD_TYPES, type CustomField } from '../custom-fields/custom-field';
import type { IsoDate } from '../dates/iso-date';
import type { SaleStatus } from '../sales/sale';
import type { Species } from '../species/species';
import { type Decimal, formatDecimalText, isAmbiguousDecimalText } from '../text/decimal-text';

/** The headers in column order. They are the same in every language, and that of `id` identifies the format. */
export const OWN_HEADERS = {
  name: 'Name',
  sex: 'Sex',
  species: 'Species',
  breed: 'Breed',
  color: 'Colour',
  birthDate: 'Born',
  deathDate: 'Died',
  isDeceased: 'Deceased',
  isExternal: 'Not mine',
  registrationNo: 'Registration no.',
  sire: 'Sire',
  dam: 'Dam',
  tags: 'Tags',
  saleStatus: 'Sale status',
  price: 'Price',
  currency: 'Currency',
  saleDate: 'Sale date',
  buyerNote: 'Buyer note',
  notes: 'Notes',
  id: 'Pedigree Tracker ID',
  sireId: 'Sire ID',
  damId: 'Dam ID',
} as const;

export type OwnColumn = keyof typeof OWN_HEADERS;
export const OWN_COLUMNS = Object.keys(OWN_HEADERS) as readonly OwnColumn[];

/** The columns of the pedigree file for a buyer: only what a certificate prints. */
export const PEDIGREE_COLUMNS: readonly OwnColumn[] = [
  'name',
  'sex',
  'species',
  'breed',
  'color',
  'birthDate',
  'isExternal',
  'registrationNo',
  'sire',
  'dam',
  'id',
  'sireId',
  'damId',
];

export interface OwnCustomField extends Pick<CustomField, 'label' | 'type' | 'unit' | 'choices' | 'showOnCertificate'> {
  /** The result of `encodeSpecies`. */
  readonly species: string;
}

export interface OwnSale {
  readonly status: SaleStatus;
  /** The result of `encodeDecimal` for the price in major units. */
  readonly price: string | null;
  readonly currency: string;
  readonly saleDate: IsoDate | null;
  readonly buyerNote: string | null;
}

type OwnParent = Pick<Animal, 'id' | 'importKey' | 'name'>;

export interface OwnRecord {
  readonly animal: OwnParent & Omit<AnimalFields, 'treeId' | 'speciesId' | 'sireId' | 'damId'>;
  /** The result of `encodeSpecies`. */
  readonly species: string;
  /** A parent need not have a record of its own in the file. */
  readonly sire: OwnParent | null;
  readonly dam: OwnParent | null;
  readonly tagNames: readonly string[];
  readonly sale: OwnSale | null;
  /** The text for each of the file's custom fields, in their order. */
  readonly customValues: readonly (string | null)[];
}

const OWN_KEY_PREFIX = 'own:';

export function toOwnImportKey(portableId: string): string {
  return OWN_KEY_PREFIX + portableId;
}

/** Returns the id that `animal` had where it was first recorded, which stays the same from keeper to keeper. */
export function getPortableId({ id, importKey }: Pick<Animal, 'id' | 'importKey'>): string {
  return importKey?.startsWith(OWN_KEY_PREFIX) ? importKey.slice(OWN_KEY_PREFIX.length) : id;
}

export function encodeSpecies({ builtInKey, name }: Pick<Species, 'builtInKey' | 'name'>): string {
  return builtInKey ?? name ?? '';
}

/** Appends a zero to a number such as `1.620`, so that the importer cannot take its separator for a group separator. */
export function encodeDecimal(decimal: Decimal, decimalSeparator: string): string {
  return formatDecimalText(isAmbiguousDecimalText(decimal) ? `${decimal}0` : decimal, decimalSeparator);
}

/** Adds an apostrophe before text that a spreadsheet would evaluate, and before text that already looks escaped. */
export function escapeFormula(text: string): string {
  return /^'*[=+\-@]/.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return /^'+[=+\-@]/.test(cell) ? cell.slice(1) : cell;
}

export function encodeTagNames(tagNames: readonly string[]): string {
  return tagNames.map((tagName) => tagName.replace(/[\\,;]/g, '\\$&')).join(', ');
}

export function decodeTagNames(cell: string): string[] {
  return (cell.match(/(?:\\[^]|[^,;])+/g) ?? [])
    .map((escapedName) => escapedName.trim().replace(/\\([\\,;])/g, '$1'))
    .filter((tagName) => tagName !== '');
}

export function encodeCustomHeader({ label, species, type, unit, choices, showOnCertificate }: OwnCustomField): string {
  const definition = { species, type, unit: unit ?? undefined, choices: choices ?? undefined, showOnCertificate };
  return `${label} ${JSON.stringify(definition)}`;
}

const customDefinitionSchema = type('string.json.parse').to({
  species: 'string',
  type: type.enumerated(...CUSTOM_FIELD_TYPES),
  'unit?': 'string',
  'choices?': 'string[]',
  showOnCertificate: 'boolean',
});

/** Returns null if `header` is not a result of `encodeCustomHeader`. */
export function decodeCustomHeader(header: string): OwnCustomField | null {
  const labelLength = header.lastIndexOf(' {"species":');
  if (labelLength <= 0) return null;
  const definition = customDefinitionSchema(header.slice(labelLength));
  if (definition instanceof type.errors) return null;
  return { unit: null, choices: null, ...definition, label: header.slice(0, labelLength) };
}

function encodeCells({ animal, species, sire, dam, tagNames, sale }: OwnRecord): Record<OwnColumn, string | null> {
  return {
    ...animal,
    id: getPortableId(animal),
    species,
    isDeceased: String(animal.isDeceased),
    isExternal: String(animal.isExternal),
    sire: sire && sire.name,
    dam: dam && dam.name,
    sireId: sire && getPortableId(sire),
    damId: dam && getPortableId(dam),
    tags: encodeTagNames(tagNames),
    saleStatus: sale && sale.status,
    price: sale && sale.price,
    currency: sale && sale.currency,
    saleDate: sale && sale.saleDate,
    buyerNote: sale && sale.buyerNote,
  };
}

/** Returns the escaped text of the header cells. */
export function encodeHeaderRow(columns: readonly OwnColumn[], customFields: readonly OwnCustomField[]): string[] {
  return [...columns.map((column) => OWN_HEADERS[column]), ...customFields.map(encodeCustomHeader)].map(escapeFormula);
}

/** Returns the escaped text of the cells. In xlsx every cell is written as a string. */
export function encodeRecordRow(columns: readonly OwnColumn[], record: OwnRecord): string[] {
  const cells = encodeCells(record);
  return [...columns.map((column) => cells[column]), ...record.customValues].map((text) => escapeFormula(text ?? ''));
}
