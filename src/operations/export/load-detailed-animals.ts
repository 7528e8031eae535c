import { selectCustomFields, selectCustomValuesByAnimalId } from '../../database/custom-field-queries';
import type { AnimalSummary } from '../../domain/animals/animal';
import type { CustomField, CustomValues } from '../../domain/custom-fields/custom-field';
import { getGeneration } from '../../domain/pedigree/pedigree-positions';
import { type CertificateFact, DETAILED_GENERATION_COUNT } from '../../formats/certificate/certificate';
import { formatCustomValue } from '../../i18n/custom-value-text';
import type { Localizer } from '../../i18n/localizer';
import type { Services } from '../../services/services';
import type { AnimalPedigree } from '../pedigree/get-pedigree';
import { readThumbnailDataUri } from '../photos/read-image-data-uri';

export interface DetailedAnimal extends AnimalSummary {
  readonly photoDataUri: string | undefined;
  /** The values of the custom fields that certificates print. */
  readonly extraFacts: readonly CertificateFact[];
  /** The printed custom fields for which the animal has no value. */
  readonly missingFields: readonly CustomField[];
}

function describeValues(localizer: Localizer, fields: readonly CustomField[], values: CustomValues): CertificateFact[] {
  return fields.flatMap((field) => {
    const value = values[field.id];
    return value === undefined ? [] : [{ label: field.label, value: formatCustomValue(localizer, field, value) }];
  });
}

/** Returns each distinct animal of `pedigree` that a certificate prints in full, by id, nearest generation first. */
export async function loadDetailedAnimals(
  services: Services,
  localizer: Localizer,
  pedigree: AnimalPedigree,
): Promise<Map<string, DetailedAnimal>> {
  const animals = [...pedigree.animalsByPosition]
    .filter(([position]) => getGeneration(position) <= DETAILED_GENERATION_COUNT)
    .map(([, animal]) => animal);
  const animalIds = animals.map((animal) => animal.id);
  const { fields, valuesByAnimalId } = await services.database.runQuery(async (session) => ({
    fields: (await selectCustomFields(session, pedigree.animal.speciesId)).filter((field) => field.showOnCertificate),
    valuesByAnimalId: await selectCustomValuesByAnimalId(session, animalIds),
  }));

  const animalsById = new Map<string, DetailedAnimal>();
  for (const animal of animals) {
    if (animalsById.has(animal.id)) continue;
    const values = valuesByAnimalId.get(animal.id) ?? {};
    animalsById.set(animal.id, {
      ...animal,
      photoDataUri: await readThumbnailDataUri(services, animal.photoFileName),
      extraFacts: describeValues(localizer, fields, values),
      missingFields: fields.filter((field) => values[field.id] === undefined),
    });
  }
  return animalsById;
}
