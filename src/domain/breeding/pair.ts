import { type } from 'arktype';

import { type AnimalSummary, ID_FIELD_BY_PARENT_ROLE, PARENT_ROLES } from '../animals/animal';
import { findPairingIssues } from '../animals/parentage';
import type { IsoDate } from '../dates/iso-date';
import type { FieldIssue } from '../failures/failure';
import { rejectValue } from '../validation/parse-input';

/** The parents of a plan or litter. `damId` is null in an incomplete form, and after the dam has been deleted. */
export interface PairIds {
  readonly damId: string | null;
  readonly sireId: string | null;
}

export interface PairFields extends PairIds {
  readonly treeId: string;
}

export interface Pair {
  readonly dam: AnimalSummary | null;
  readonly sire: AnimalSummary | null;
}

/** What a list row or a reminder shows of a parent. */
export type ParentPreview = Pick<AnimalSummary, 'id' | 'name' | 'sex' | 'speciesKey' | 'photoFileName'>;

export interface PairPreview {
  readonly dam: ParentPreview | null;
  readonly sire: ParentPreview | null;
}

/** The part of the schema definition that plans and litters share. */
export const pairFieldsDefinition = {
  '+': 'delete',
  treeId: 'string',
  damId: type('unknown').narrow(
    (damId, context): damId is string => typeof damId === 'string' || rejectValue(context, { code: 'damRequired' }),
  ),
  sireId: 'string | null',
} as const;

export function hasSameParents(first: PairIds, second: PairIds): boolean {
  return first.damId === second.damId && first.sireId === second.sireId;
}

/** Checks the parents of a plan or litter of `treeId` whose mating or birth is on `date`. */
export function findPairIssues(pair: Pair, treeId: string, date: IsoDate | null): FieldIssue[] {
  if (pair.dam && pair.dam.id === pair.sire?.id) {
    return [{ field: 'sireId', failure: { code: 'sameSireAndDam', parentName: pair.dam.name } }];
  }

  return PARENT_ROLES.flatMap((role): FieldIssue[] => {
    const parent = pair[role];
    const field = ID_FIELD_BY_PARENT_ROLE[role];
    if (!parent) return [];
    if (parent.treeId !== treeId) return [{ field, failure: { code: 'pairedInOtherTree', parentName: parent.name } }];

    // The dam determines the species, so only the sire can differ from it.
    const mate = role === 'sire' && pair.dam ? pair.dam : undefined;
    return findPairingIssues(parent, { role, mate, date }).map(({ failure }) => ({ field, failure }));
  });
}
