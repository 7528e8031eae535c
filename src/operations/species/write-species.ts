import { insertSpecies, selectAllSpecies } from '../../database/species-queries';
import { ValidationError } from '../../domain/failures/failure';
import type { Species } from '../../domain/species/species';
import { parseSpeciesFields, type SpeciesFields } from '../../domain/species/species-input';
import { toNameKey } from '../../domain/text/name-key';
import type { Localizer } from '../../i18n/localizer';
import { getSpeciesName } from '../../i18n/species-name';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

/** Compares `name` with the names in the keeper's language, ignoring case. */
export async function assertUnusedSpeciesName(
  session: DatabaseSession,
  localizer: Localizer,
  name: string,
): Promise<void> {
  const allSpecies = await selectAllSpecies(session);
  if (allSpecies.some((species) => toNameKey(getSpeciesName(localizer, species)) === toNameKey(name))) {
    throw new ValidationError({ field: 'name', failure: { code: 'duplicateSpeciesName' } });
  }
}

export async function writeNewSpecies(
  services: Services,
  transaction: DatabaseSession,
  localizer: Localizer,
  input: SpeciesFields,
): Promise<Species> {
  const fields = parseSpeciesFields(input);
  await assertUnusedSpeciesName(transaction, localizer, fields.name);
  const species = { ...fields, id: services.cryptography.generateUuid(), builtInKey: null };
  await insertSpecies(transaction, [species]);
  return species;
}
