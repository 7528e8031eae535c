import type { Timestamp } from '../dates/iso-date';
import type { BuiltInSpeciesKey } from '../species/species';

export interface TreeFields {
  readonly name: string;
  readonly defaultSpeciesId: string;
}

export interface Tree extends TreeFields {
  readonly id: string;
  readonly createdAt: Timestamp;
}

export interface TreeSummary extends Tree {
  /** The `builtInKey` of the default species. */
  readonly speciesKey: BuiltInSpeciesKey | null;
  readonly animalCount: number;
  readonly livingCount: number;
}
