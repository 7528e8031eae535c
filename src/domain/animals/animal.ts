import type { Timestamp } from '../dates/iso-date';
import type { PartialDate } from '../dates/partial-date';
import type { SaleStatus } from '../sales/sale';
import type { BuiltInSpeciesKey } from '../species/species';
import type { Tag } from '../tags/tag';

export const SEXES = ['male', 'female', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

export const PARENT_ROLES = ['sire', 'dam'] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

export const SEX_BY_PARENT_ROLE = { sire: 'male', dam: 'female' } as const;
export const ID_FIELD_BY_PARENT_ROLE = { sire: 'sireId', dam: 'damId' } as const;

/** The fields of an animal that the keeper edits. */
export interface AnimalFields {
  readonly treeId: string;
  readonly speciesId: string;
  readonly name: string;
  readonly sex: Sex;
  readonly breed: string | null;
  readonly color: string | null;
  readonly birthDate: PartialDate | null;
  readonly deathDate: PartialDate | null;
  readonly isDeceased: boolean;
  /** True for an animal that was never the keeper's ("Not mine"). */
  readonly isExternal: boolean;
  readonly registrationNo: string | null;
  readonly sireId: string | null;
  readonly damId: string | null;
  readonly notes: string | null;
}

export interface Animal extends AnimalFields {
  readonly id: string;
  readonly litterId: string | null;
  readonly primaryPhotoId: string | null;
  /** Identifies the spreadsheet row that created the animal, so that a repeated import recognizes it. */
  readonly importKey: string | null;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
}

/** What a list row, a chart node or a certificate cell shows of an animal. */
export interface AnimalSummary extends Omit<AnimalFields, 'notes'> {
  readonly id: string;
  readonly speciesKey: BuiltInSpeciesKey | null;
  readonly photoFileName: string | null;
  /** Null if the animal has no sale record, which means `not_for_sale`. */
  readonly saleStatus: SaleStatus | null;
}

export interface TaggedAnimalSummary extends AnimalSummary {
  readonly tags: readonly Tag[];
}
