import type { DatedPairing } from '../animals/parentage';
import type { CustomField } from '../custom-fields/custom-field';
import type { IsoDate } from '../dates/iso-date';
import type { BuiltInSpeciesKey, Species } from '../species/species';
import type { ColumnMapping } from './column-mapping';
import type { StoredAnimal } from './draft-animal';
import type { ImportAnswers } from './questions';
import type { Table } from './table';

/** A table and the keeper's decisions about it. */
export interface ImportSource {
  readonly table: Table;
  readonly mapping: ColumnMapping;
  /** By column index, the label of a stored custom field that takes the values. The default is the header. */
  readonly fieldLabels: Readonly<Record<number, string | undefined>>;
  readonly answers: ImportAnswers;
  /** The import keys of the animals that are added although their name matches a stored animal. */
  readonly separateKeys: readonly string[];
}

/** Everything that `planImport` reads. */
export interface ImportContext extends ImportSource {
  readonly treeId: string;
  /** The animals, plans and litters of the destination tree. */
  readonly storedAnimals: readonly StoredAnimal[];
  readonly pairings: readonly DatedPairing[];
  readonly allSpecies: readonly Species[];
  readonly customFields: readonly CustomField[];
  readonly today: IsoDate;
  readonly defaultCurrency: string;
  /** The name of an animal whose row has no name, id or registration number. */
  readonly defaultName: string;
  /** Returns the name of a built-in species in each of the app's languages. */
  readonly listSpeciesNames: (builtInKey: BuiltInSpeciesKey) => string[];
  readonly generateId: () => string;
}
