import { insertCustomField, replaceCustomValues } from '../src/database/custom-field-queries';
import type { Animal, AnimalFields } from '../src/domain/animals/animal';
import type { CustomValues } from '../src/domain/custom-fields/custom-field';
import { getGeneration, getParentRole, listPositions } from '../src/domain/pedigree/pedigree-positions';
import type { GenerationCount, Language } from '../src/domain/settings/settings';
import type { Certificate, CertificateAnimal } from '../src/formats/certificate/certificate';
import { createLocalizer, type Localizer } from '../src/i18n/localizer';
import type { Services } from '../src/services/services';
import type { TestCollection } from './builders';

/** Repeats or truncates `text` to exactly `length` characters. */
export function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, text);
}

export const LONGEST_NAMES = {
  Latin: repeatToLength('Ch. Willowbrook’s Midnight Serenade of Müllerhof ', 80),
  'upper-case Latin': repeatToLength('CH. WILLOWBROOK’S MIDNIGHT SERENADE OF MÜLLERHOF ', 80),
  Cyrillic: repeatToLength('Чемпион Жемчужина Подмосковья из Дома Шуваловых ', 80),
  Japanese: repeatToLength('富士山麓の桜吹雪号オブ・ミッドナイトセレナーデ', 80),
};

export const EXTRA_FACTS = [
  { label: 'Ear number', value: 'WB14' },
  { label: 'Weight', value: '4 lb 3 oz' },
  { label: 'Genotype', value: 'aa Bb CC Dd ee' },
  { label: 'Chip ID', value: '985112345678903' },
];

export const PIXEL_DATA_URI = 'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

export function createTestLocalizer(language: Language = 'en'): Localizer {
  return createLocalizer(
    { language, dateFormat: 'device', weightUnit: 'kg' },
    {
      languageTag: 'en-GB',
      preferredLanguageCodes: ['en'],
      regionCode: 'GB',
      currencyCode: 'GBP',
      decimalSeparator: '.',
    },
  );
}

/** Fills every position with an animal named `Animal POSITION`, changed by `getOverrides`. */
export function buildCertificate(
  generationCount: GenerationCount,
  getOverrides: (position: number) => Partial<CertificateAnimal> = () => ({}),
): Certificate {
  const buildAnimal = (position: number): CertificateAnimal => ({
    name: `Animal ${position}`,
    sex: getParentRole(position) === 'sire' ? 'male' : 'female',
    breed: 'Holland Lop',
    color: 'Black tortoise',
    birthDate: '2021-05-11',
    deathDate: null,
    registrationNo: `HL-${1000 + position}`,
    ...getOverrides(position),
  });
  const ancestorPositions = listPositions(generationCount).slice(1);
  return {
    subject: buildAnimal(1),
    ancestorsByPosition: new Map(ancestorPositions.map((position) => [position, buildAnimal(position)])),
    generationCount,
    speciesName: 'Rabbit',
    breeder: {
      kennelName: 'Willowbrook Rabbitry',
      breederName: 'Hannah Whitlock',
      breederAddress: '12 Mill Lane, Ludlow SY8 1AB',
      breederContact: '01632 960123\nhannah@willowbrook.example',
    },
  };
}

/** Saves an animal named `Animal POSITION` with `fields` in every position, and returns the one in position 1. */
export function addPedigree(
  addAnimal: TestCollection['addAnimal'],
  generationCount: number,
  fields: Partial<AnimalFields> = {},
): Promise<Animal> {
  async function addWithAncestors(position: number): Promise<Animal> {
    const hasParents = getGeneration(position) < generationCount;
    const sireId = hasParents ? (await addWithAncestors(2 * position)).id : null;
    const damId = hasParents ? (await addWithAncestors(2 * position + 1)).id : null;
    return addAnimal(`Animal ${position}`, { sireId, damId, ...fields });
  }
  return addWithAncestors(1);
}

/** Adds the printed fields `earNumber` and `weight`, and the private field `temperament`. */
export function addRabbitFields(services: Services, speciesId: string): Promise<void> {
  const fields = [
    { id: 'earNumber', label: 'Ear number', type: 'text', showOnCertificate: true },
    { id: 'weight', label: 'Weight', type: 'weight', showOnCertificate: true },
    { id: 'temperament', label: 'Temperament', type: 'text', showOnCertificate: false },
  ] as const;
  return services.database.runTransaction(async (transaction) => {
    for (const [sortOrder, field] of fields.entries()) {
      await insertCustomField(transaction, { ...field, speciesId, sortOrder, unit: null, choices: null });
    }
  });
}

export function setCustomValues(services: Services, animalId: string, values: CustomValues): Promise<void> {
  return services.database.runTransaction((transaction) => replaceCustomValues(transaction, animalId, values));
}
