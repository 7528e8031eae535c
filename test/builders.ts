import type { Animal, AnimalFields } from '../src/domain/animals/animal';
import { createBlankAnimalFields } from '../src/domain/animals/animal-input';
import { requireRecord } from '../src/domain/failures/failure';
import type { DeviceLocale } from '../src/domain/settings/device-locale';
import type { BuiltInSpeciesKey } from '../src/domain/species/species';
import type { Tree } from '../src/domain/trees/tree';
import { saveAnimal } from '../src/operations/animals/save-animal';
import { saveEntitlement } from '../src/operations/premium/entitlement';
import { listSpecies } from '../src/operations/species/list-species';
import { startApp } from '../src/operations/startup/start-app';
import { createTree } from '../src/operations/trees/create-tree';
import type { Services } from '../src/services/services';
import { createTestServices, type TestServices } from './services/create-test-services';

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  preferredLanguageCodes: ['de'],
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};
export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  preferredLanguageCodes: ['en'],
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
};

export interface TestCollection {
  readonly services: TestServices;
  readonly tree: Tree;
  /** Saves a rabbit in `tree` through `saveAnimal`. */
  readonly addAnimal: (name: string, fields?: Partial<AnimalFields>) => Promise<Animal>;
}

interface CollectionOptions {
  readonly isPremium?: boolean;
  /** The number of animals to create, named "Kit 1", "Kit 2" and so on. */
  readonly animalCount?: number;
  readonly deviceLocale?: Partial<DeviceLocale>;
}

export async function findSpeciesId(services: Services, builtInKey: BuiltInSpeciesKey): Promise<string> {
  const allSpecies = await listSpecies(services);
  return requireRecord(allSpecies.find((species) => species.builtInKey === builtInKey)).id;
}

/** Returns a started installation with one tree of rabbits, "Holland Lops". It has premium by default. */
export async function createTestCollection({
  isPremium = true,
  animalCount = 0,
  deviceLocale = {},
}: CollectionOptions = {}): Promise<TestCollection> {
  const services = createTestServices();
  services.appEnvironment.setDeviceLocale(deviceLocale);
  await startApp(services);
  if (isPremium) await saveEntitlement(services, true);
  const tree = await createTree(services, {
    name: 'Holland Lops',
    defaultSpeciesId: await findSpeciesId(services, 'rabbit'),
  });

  function addAnimal(name: string, fields: Partial<AnimalFields> = {}): Promise<Animal> {
    return saveAnimal(services, null, { ...createBlankAnimalFields(tree.id, tree.defaultSpeciesId), name, ...fields });
  }

  for (let index = 1; index <= animalCount; index += 1) await addAnimal(`Kit ${index}`);
  return { services, tree, addAnimal };
}
