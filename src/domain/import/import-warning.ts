import type { ParentRole } from '../animals/animal';
import type { ColumnTarget } from './column-headers';
import type { DraftAnimal } from './draft-animal';

/** In the order in which the preview lists them: missing parent links first. */
export const WARNING_CODES = [
  'ownParent',
  'cycle',
  'sameParents',
  'speciesMismatch',
  'ambiguousParent',
  'storedConflict',
  'femaleSire',
  'maleDam',
  'parentNotOlder',
  'offspringNotYounger',
  'pairingConflict',
  'futureDate',
  'deathBeforeBirth',
  'roundedNumber',
  'unreadableValue',
  'valueTooLong',
  'duplicateRow',
  'ambiguousMatch',
  'missingName',
] as const;

export interface ImportWarning {
  readonly code: (typeof WARNING_CODES)[number];
  readonly animal: DraftAnimal;
  /** The other animals that the warning names. */
  readonly others?: readonly Pick<DraftAnimal, 'name' | 'rowNumber'>[];
  /** A value of the file that goes into the notes of `animal` instead of its field. */
  readonly rejected?: RejectedValue;
}

export interface RejectedValue {
  readonly target: ColumnTarget;
  /** The label of a custom field. */
  readonly label?: string;
  readonly text: string;
}

/** Unlinks the parent of `child` in `role`, and returns the warning that records it. */
export function dropParentLink(
  child: DraftAnimal,
  role: ParentRole,
  code: ImportWarning['code'],
  others?: ImportWarning['others'],
): ImportWarning {
  const parent = child[role];
  if (!parent) throw new Error(`child "${child.name}" has no ${role} to unlink.`);
  child[role] = null;
  return { code, animal: child, others: others ?? [parent], rejected: { target: role, text: parent.name } };
}

/** Makes `field` of `animal` unknown, and returns the warning that records its value. */
export function clearValue(
  animal: DraftAnimal,
  field: 'sex' | 'birthDate' | 'deathDate',
  code: ImportWarning['code'],
  others?: ImportWarning['others'],
): ImportWarning {
  const rejected = { target: field, text: animal[field] ?? '' };
  if (field === 'sex') animal.sex = 'unknown';
  else animal[field] = null;
  return { code, animal, others, rejected };
}

export function countWarnedAnimals(warnings: readonly ImportWarning[]): number {
  return new Set(warnings.map(({ animal }) => animal)).size;
}
