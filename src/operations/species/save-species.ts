import { selectSpecies, updateSpecies } from '../../database/species-queries';
import { requireRecord } from '../../domain/failures/failure';
import type { Species } from '../../domain/species/species';
import { parseSpeciesFields, type SpeciesFields } from '../../domain/species/species-input';
import { toNameKey } from '../../domain/text/name-key';
import type { Localizer } from '../../i18n/localizer';
import { getSpeciesName } from '../../i18n/species-name';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { assertUnusedSpeciesName, writeNewSpecies } from './write-species';

async function writeSpeciesChanges(
  transaction: DatabaseSession,
  localizer: Localizer,
  speciesId: string,
  input: SpeciesFields,
): Promise<Species> {
  const storedSpecies = requireRecord(await selectSpecies(transaction, speciesId));
  const { name, gestationDays } = parseSpeciesFields(input);
  if (toNameKey(name) !== toNameKey(getSpeciesName(localizer, storedSpecies))) {
    await assertUnusedSpeciesName(transaction, localizer, name);
  }
  // A built-in species stores no name while it has its translated one, so that it follows a change of language.
  const { builtInKey } = storedSpecies;
  const isTranslatedName = builtInKey !== null && name === getSpeciesName(localizer, { builtInKey, name: null });
  const species = { ...storedSpecies, name: isTranslatedName ? null : name, gestationDays };
  await updateSpecies(transaction, species);
  return species;
}

/** Creates a species if `speciesId` is null, and updates that species otherwise. */
export function saveSpecies(
  services: Services,
  localizer: Localizer,
  speciesId: string | null,
  input: SpeciesFields,
): Promise<Species> {
  return services.database.runTransaction((transaction) =>
    speciesId === null
      ? writeNewSpecies(services, transaction, localizer, input)
      : writeSpeciesChanges(transaction, localizer, speciesId, input),
  );
}
