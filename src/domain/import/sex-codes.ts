import { PARENT_ROLES, type ParentRole, type Sex, SEX_BY_PARENT_ROLE } from '../animals/animal';
import { isPlaceholder, toMatchKey } from './cell-text';
import { parseSexWord } from './cell-words';
import { type ColumnMapping, findColumnIndexes, IDENTITY_TARGETS } from './column-mapping';
import { groupByKey } from './group-by-key';
import { listColumnValues, type SheetRow, type Table } from './table';

export interface SexCode {
  /** The match key of the cells. */
  readonly code: string;
  readonly rows: readonly SheetRow[];
  /** Null if the file does not settle the meaning. */
  readonly sex: Sex | null;
}

const CODE_PATTERN = /^(-?\d|[a-z]{1,2}|\d[.,]\d([.,]\d)?)$/;
const MAX_CODE_COUNT = 8;
/** Beside stallion, gelding or colt, M can mean mare. */
const HORSE_CODES = ['s', 'g', 'c'];
/** Real registries record a few animals in the wrong role. */
const MIN_ROLE_FRACTION = 0.9;

function createParentCounter(table: Table, mapping: ColumnMapping, role: ParentRole): (rows: SheetRow[]) => number {
  const referenceColumns = findColumnIndexes(mapping, [role, `${role}Id`, `${role}RegistrationNo`]);
  const references = new Set(referenceColumns.flatMap((columnIndex) => listColumnValues(table, columnIndex)));
  references.delete('0');
  const identityColumns = findColumnIndexes(mapping, IDENTITY_TARGETS);
  return (rows) =>
    rows.filter(({ cells }) => identityColumns.some((index) => references.has(cells[index] ?? ''))).length;
}

function groupRowsByCode(table: Table, columnIndex: number): [code: string, rows: SheetRow[]][] {
  const rowsByCell = groupByKey(table.rows, ({ cells }) => cells[columnIndex] ?? '');
  const cellsByKey = groupByKey([...rowsByCell.keys()], toMatchKey);
  const hasHorseCodes = HORSE_CODES.some((code) => cellsByKey.has(code));
  return [...cellsByKey]
    .filter(([key]) => CODE_PATTERN.test(key) && (key === '0' || !isPlaceholder(key)))
    .filter(([key]) => parseSexWord(key) === null || (key === 'm' && hasHorseCodes))
    .map(([key, cells]) => [key, cells.flatMap((cell) => rowsByCell.get(cell) ?? [])]);
}

/** Returns the digits and initials in the sex column. One is settled if it is the only code that the sires, or dams, have. */
export function findSexCodes(table: Table, mapping: ColumnMapping): SexCode[] {
  const groups = groupRowsByCode(table, mapping.indexOf('sex'))
    .slice(0, MAX_CODE_COUNT)
    .sort(([firstCode], [secondCode]) => (firstCode < secondCode ? -1 : 1));
  if (groups.length === 0) return [];

  const countSires = createParentCounter(table, mapping, 'sire');
  const countDams = createParentCounter(table, mapping, 'dam');
  const roles = groups.map(([, rows]) => {
    const counts = { sire: countSires(rows), dam: countDams(rows) };
    return PARENT_ROLES.find(
      (role) => counts[role] > 0 && counts[role] >= MIN_ROLE_FRACTION * (counts.sire + counts.dam),
    );
  });
  return groups.map(([code, rows], index) => {
    const role = roles[index];
    const isSettled = role !== undefined && roles.indexOf(role) === roles.lastIndexOf(role);
    return { code, rows, sex: isSettled ? SEX_BY_PARENT_ROLE[role] : null };
  });
}
