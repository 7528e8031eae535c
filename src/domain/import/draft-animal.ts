import {
  type Animal,
  type AnimalFields,
  ID_FIELD_BY_PARENT_ROLE,
  PARENT_ROLES,
  type ParentRole,
} from '../animals/animal';
import { BLANK_ANIMAL_DETAILS } from '../animals/animal-input';
import type { CustomValues } from '../custom-fields/custom-field';
import type { Sale } from '../sales/sale';
import type { ColumnTarget } from './column-headers';

/** The cells that identify an animal or refer to its parent. A placeholder is null. */
export interface Identifiers {
  readonly id: string | null;
  readonly registrationNo: string | null;
  readonly name: string | null;
}

const NO_IDENTIFIERS: Identifiers = { id: null, registrationNo: null, name: null };

export type DraftSale = Omit<Sale, 'animalId' | 'statusChangedAt'>;

export interface StoredAnimal extends Animal {
  readonly sale: Sale | null;
  readonly customValues: CustomValues;
}

export type MatchReason = 'importKey' | 'registrationNo' | 'name';

type DraftFields = { -readonly [Field in Exclude<keyof AnimalFields, 'sireId' | 'damId'>]: AnimalFields[Field] };

/** An animal on its way from a file to the database. The steps of `planImport` change it in place. */
export interface DraftAnimal extends DraftFields {
  /** Null for a parent without a row, and for a stored animal that the file does not mention. */
  rowNumber: number | null;
  identifiers: Identifiers;
  parentReferences: Readonly<Record<ParentRole, Identifiers>>;
  importKey: string;
  sire: DraftAnimal | null;
  dam: DraftAnimal | null;
  tagNames: readonly string[];
  sale: DraftSale | null;
  customValues: CustomValues;
  /** The animal in the destination tree that this draft stands for. */
  stored: StoredAnimal | null;
  /** Null unless an animal of the file was matched to `stored`. */
  matchReason: MatchReason | null;
}

const NO_PARENT_REFERENCES = { sire: NO_IDENTIFIERS, dam: NO_IDENTIFIERS };

export function createBlankDraft(treeId: string, speciesId: string): DraftAnimal {
  return {
    treeId,
    speciesId,
    // Not first: V8 is many times slower with an object literal that starts with a spread and adds properties.
    ...BLANK_ANIMAL_DETAILS,
    notes: null,
    rowNumber: null,
    identifiers: NO_IDENTIFIERS,
    parentReferences: NO_PARENT_REFERENCES,
    importKey: '',
    sire: null,
    dam: null,
    tagNames: [],
    sale: null,
    customValues: {},
    stored: null,
    matchReason: null,
  };
}

const FILLABLE_FIELDS = [
  'sex',
  'breed',
  'color',
  'birthDate',
  'deathDate',
  'isDeceased',
  'registrationNo',
  'notes',
] as const;

/** Returns the fields in which the import gives the stored animal of `draft` a value. */
export function listFilledTargets(draft: DraftAnimal): ColumnTarget[] {
  const { stored } = draft;
  if (!stored) return [];
  return [
    ...FILLABLE_FIELDS.filter((field) => draft[field] !== stored[field]),
    ...PARENT_ROLES.filter((role) => draft[role] && !stored[ID_FIELD_BY_PARENT_ROLE[role]]),
  ];
}
