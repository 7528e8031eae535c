/** Saves an animal born today, just after local midnight and just before it, and prints the dates as they are shown. */
import { toIsoDate, toLocalNoon } from '../../src/domain/dates/iso-date';
import { createLocalizer } from '../../src/i18n/localizer';
import { getAnimalDetail } from '../../src/operations/animals/get-animal-detail';
import { getToday } from '../../src/operations/current-time';
import { getSettings } from '../../src/operations/settings/get-settings';
import { createTestCollection } from '../builders';
import { disposeTestServices } from '../services/create-test-services';

async function printSavedDates() {
  const { services, addAnimal } = await createTestCollection();
  const { formatDate } = createLocalizer(await getSettings(services), services.appEnvironment.getDeviceLocale());
  for (const localTime of ['2025-03-14T00:01', '2025-03-14T23:59']) {
    services.clock.setCurrentTime(new Date(localTime));
    const pickedDate = toIsoDate(toLocalNoon(getToday(services)));
    const { id } = await addAnimal('Clover', { birthDate: pickedDate });
    console.log(formatDate((await getAnimalDetail(services, id)).birthDate));
  }
}

void printSavedDates().finally(disposeTestServices);
