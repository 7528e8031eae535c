import { findActiveDirectory, openDataDirectory } from '../../database/data-directory';
import { hasSettings, insertSettings } from '../../database/settings-queries';
import { insertSpecies } from '../../database/species-queries';
import { getDefaultPreferences } from '../../domain/settings/settings';
import { BUILT_IN_SPECIES_KEYS } from '../../domain/species/species';
import type { Services } from '../../services/services';
import { resetBackupState } from '../backup/backup-state';

async function seedDatabase({ database, appEnvironment, cryptography }: Services): Promise<void> {
  const builtInSpecies = BUILT_IN_SPECIES_KEYS.map((builtInKey) => ({
    id: cryptography.generateUuid(),
    builtInKey,
    name: null,
    gestationDays: null,
  }));
  await database.runTransaction(async (transaction) => {
    await insertSettings(transaction, getDefaultPreferences(appEnvironment.getDeviceLocale()));
    await insertSpecies(transaction, builtInSpecies);
  });
}

/** Opens the active data directory, and seeds it on the first launch. A failure leaves the stored data as it was. */
export async function startApp(services: Services): Promise<void> {
  const dataDirectory = await findActiveDirectory(services.fileStore);
  await services.database.replaceConnection(() => openDataDirectory(services, dataDirectory));
  if (await services.database.runQuery(hasSettings)) return;
  await resetBackupState(services);
  await seedDatabase(services);
}
