import type { IsoDate } from '../dates/iso-date';
import { canBeBefore } from '../dates/partial-date';
import type { FieldIssue } from '../failures/failure';
import { type Animal, ID_FIELD_BY_PARENT_ROLE, type ParentRole, type Sex, SEX_BY_PARENT_ROLE } from './animal';

/** The properties of an animal that the parentage rules read. */
export type Relative = Pick<Animal, 'treeId' | 'speciesId' | 'name' | 'sex' | 'birthDate'>;

/** A plan with its mating date, or a litter with its birth date. */
export interface DatedPairing {
  readonly sireId: string | null;
  readonly damId: string | null;
  readonly date: IsoDate | null;
}

export interface ParentLink {
  readonly child: Omit<Relative, 'sex'>;
  readonly parent: Relative;
  readonly role: ParentRole;
}

export function canFillRole(sex: Sex, role: ParentRole): boolean {
  return sex === 'unknown' || sex === SEX_BY_PARENT_ROLE[role];
}

/** Checks every rule of one link except cycles. The issues name the fields of the form that edits `editedSide`. */
export function findLinkIssues({ child, parent, role }: ParentLink, editedSide: 'child' | 'parent'): FieldIssue[] {
  const isChildEdited = editedSide === 'child';
  const linkField = ID_FIELD_BY_PARENT_ROLE[role];
  const names = { parentName: parent.name, childName: child.name };
  const issues: FieldIssue[] = [];

  if (parent.treeId !== child.treeId) {
    issues.push({ field: isChildEdited ? linkField : 'treeId', failure: { code: 'parentTreeDiffers', ...names } });
  }
  if (parent.speciesId !== child.speciesId) {
    issues.push({
      field: isChildEdited ? linkField : 'speciesId',
      failure: { code: 'parentSpeciesDiffers', ...names },
    });
  }
  if (!canFillRole(parent.sex, role)) {
    const code = role === 'sire' ? 'femaleSire' : 'maleDam';
    issues.push({ field: isChildEdited ? linkField : 'sex', failure: { code, ...names } });
  }
  if (parent.birthDate && child.birthDate && !canBeBefore(parent.birthDate, child.birthDate)) {
    issues.push({
      field: 'birthDate',
      failure: isChildEdited
        ? { code: 'bornBeforeParent', parentName: parent.name, parentBirthDate: parent.birthDate }
        : { code: 'bornAfterOffspring', childName: child.name, childBirthDate: child.birthDate },
    });
  }
  return issues;
}

/** Checks `parent` against a plan or litter in which it has `role`. The issues name fields of `parent`. */
export function findPairingIssues(
  parent: Relative,
  { role, mate, date }: { role: ParentRole; mate: Relative | undefined; date: IsoDate | null },
): FieldIssue[] {
  const parentName = parent.name;
  const issues: FieldIssue[] = [];

  if (!canFillRole(parent.sex, role)) {
    issues.push({ field: 'sex', failure: { code: role === 'sire' ? 'pairedAsSire' : 'pairedAsDam', parentName } });
  }
  if (mate && mate.speciesId !== parent.speciesId) {
    issues.push({ field: 'speciesId', failure: { code: 'mateSpeciesDiffers', parentName, mateName: mate.name } });
  }
  if (parent.birthDate && date && !canBeBefore(parent.birthDate, date)) {
    issues.push({ field: 'birthDate', failure: { code: 'bornAfterPairing', parentName, pairingDate: date } });
  }
  return issues;
}
