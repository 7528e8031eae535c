import { type ColumnTarget, type HeaderMatch, isMarkingHeader, matchHeader } from './column-headers';
import { decodeCustomHeader } from './own-format';
import { listColumnValues, type SheetRow, type Table } from './table';

/** The target of each column of a table. */
export type ColumnMapping = readonly ColumnTarget[];

export const IDENTITY_TARGETS = ['id', 'registrationNo', 'name'] as const;
const REPEATABLE_TARGETS: readonly ColumnTarget[] = ['weight', 'custom', 'omitted'];
const INSPECTED_VALUE_COUNT = 20;

function matchColumn(table: Table, header: string, columnIndex: number): HeaderMatch | null {
  if (table.isOwnFormat && decodeCustomHeader(header)) return { target: 'custom', rank: 0 };
  const match = matchHeader(header);
  if (match?.target !== 'isDeceased') return match;
  // "Deceased" holds true or false in Kintraks, and the date in ZooEasy.
  const hasDates = listColumnValues(table, columnIndex, INSPECTED_VALUE_COUNT).some((cell) => /\d.*\d\d/.test(cell));
  return hasDates ? { ...match, target: 'deathDate' } : match;
}

export function hasIdentityColumn(mapping: ColumnMapping): boolean {
  return IDENTITY_TARGETS.some((target) => mapping.includes(target));
}

/** Maps known headers to their targets. Where two columns fit one target, the weaker match becomes a custom field. */
export function proposeMapping(table: Table): ColumnMapping {
  const mapping = table.headers.map((): ColumnTarget => 'omitted');
  const matches = table.headers.flatMap((header, columnIndex) => {
    const match = matchColumn(table, header, columnIndex);
    return match ? [{ ...match, columnIndex }] : [];
  });
  for (const { target, columnIndex } of matches.sort((first, second) => first.rank - second.rank)) {
    const isTaken = mapping.includes(target) && !REPEATABLE_TARGETS.includes(target);
    mapping[columnIndex] = isTaken ? 'custom' : target;
  }
  return hasIdentityColumn(mapping) ? mapping : assignTarget(mapping, table.headers.findIndex(isMarkingHeader), 'id');
}

/** Gives one column `target`. A column that had the same single-column target is left out. */
export function assignTarget(mapping: ColumnMapping, columnIndex: number, target: ColumnTarget): ColumnMapping {
  return mapping.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === target && !REPEATABLE_TARGETS.includes(target) ? 'omitted' : currentTarget;
  });
}

export function findColumnIndexes(mapping: ColumnMapping, targets: readonly ColumnTarget[]): number[] {
  return mapping.flatMap((target, columnIndex) => (targets.includes(target) ? [columnIndex] : []));
}

/** Skips the rows that have text only as notes or in columns that are left out, such as pre-numbered rows. */
export function skipUnmappedRows(table: Table, mapping: ColumnMapping): Table {
  const hasMappedText = ({ cells }: SheetRow): boolean =>
    cells.some((cell, index) => cell !== '' && mapping[index] !== 'omitted' && mapping[index] !== 'notes');
  const skippedRows = [...table.skippedRows, ...table.rows.filter((row) => !hasMappedText(row))];
  return { ...table, rows: table.rows.filter(hasMappedText), skippedRows };
}

export interface ColumnSummary {
  readonly columnIndex: number;
  readonly label: string;
  readonly samples: readonly string[];
}

const SAMPLE_COUNT = 3;

/** Describes the columns that hold a value. */
export function summarizeColumns(table: Table): ColumnSummary[] {
  return table.headers
    .map((header, columnIndex) => ({
      columnIndex,
      label: decodeCustomHeader(header)?.label ?? header,
      samples: listColumnValues(table, columnIndex, SAMPLE_COUNT),
    }))
    .filter(({ samples }) => samples.length > 0);
}
