import type { Sex } from '../../src/domain/animals/animal';
import type { MilestoneAnchor } from '../../src/domain/breeding/milestone';
import type { PlanStatus } from '../../src/domain/breeding/plan-status';
import type { CustomFieldType } from '../../src/domain/custom-fields/custom-field';
import type { IsoDate } from '../../src/domain/dates/iso-date';
import type { PartialDate } from '../../src/domain/dates/partial-date';
import type { SaleStatus } from '../../src/domain/sales/sale';
import type { BuiltInSpeciesKey } from '../../src/domain/species/species';
import type { DatabaseSession } from '../../src/services/database';

/** Sample records refer to each other by key. Returns the stored id, e.g. `sample-clover` for the key `clover`. */
export function toSampleId(key: string): string {
  return `sample-${key}`;
}

/** `variety` is the colour, or the morph in a tree that has no `breed`. */
export type SampleAnimal = readonly [
  key: string,
  name: string,
  sex: Sex,
  birthDate: PartialDate | null,
  variety: string,
  registrationNo: string | null,
  sireKey?: string,
  damKey?: string,
];

export interface SampleCustomField {
  readonly key: string;
  readonly label: string;
  readonly type: CustomFieldType;
  readonly showOnCertificate: boolean;
  readonly unit?: string;
  readonly choices?: readonly string[];
}

export type SampleSale = readonly [
  animalKey: string,
  status: SaleStatus,
  statusDate: IsoDate,
  priceMinor?: number,
  buyerNote?: string,
];

export type SampleMilestone = readonly [key: string, label: string, anchor: MilestoneAnchor, dayOffset: number];

export type SamplePlan = readonly [
  key: string,
  sireKey: string,
  damKey: string,
  status: PlanStatus,
  matingDate?: IsoDate,
];

export type SampleJournalNote = readonly [planKey: string, noteDate: IsoDate, text: string];

export interface SampleLitter {
  readonly key: string;
  readonly planKey?: string;
  readonly sireKey: string;
  readonly damKey: string;
  readonly birthDate: IsoDate;
  readonly bornCount: number;
  readonly aliveCount: number;
  readonly notes?: string;
}

export interface SampleBreeding {
  readonly gestationDays: number;
  readonly milestones: readonly SampleMilestone[];
  readonly plans: readonly SamplePlan[];
  readonly journalNotes: readonly SampleJournalNote[];
  /** An animal belongs to the litter that has its dam and its birth date. */
  readonly litters: readonly SampleLitter[];
}

type ByAnimalKey<Value> = Readonly<Record<string, Value>>;

/** Every date is written as if today were `REFERENCE_DATE`. */
export interface SampleTree {
  readonly key: string;
  readonly name: string;
  readonly createdDate: IsoDate;
  readonly speciesKey: BuiltInSpeciesKey;
  readonly breed: string | null;
  readonly ownedAnimals: readonly SampleAnimal[];
  readonly externalAnimals: readonly SampleAnimal[];
  /** Null marks an animal as deceased on an unknown date. */
  readonly deathDates: ByAnimalKey<PartialDate | null>;
  readonly notes: ByAnimalKey<string>;
  readonly customFields: readonly SampleCustomField[];
  /** Serialized values in the order of `customFields`. Trailing values can be omitted. */
  readonly customFieldValues: ByAnimalKey<readonly string[]>;
  readonly sales: readonly SampleSale[];
  readonly breeding: SampleBreeding;
}

/** The arguments of every function that inserts a part of `tree`. */
export interface TreeInsertion {
  readonly transaction: DatabaseSession;
  readonly tree: SampleTree;
  readonly speciesId: string;
  readonly today: IsoDate;
}
