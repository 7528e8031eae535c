import { addDays } from 'date-fns/addDays';

import { addRawPhoto } from '../../../test/backup-builders';
import { createTestCollection } from '../../../test/builders';
import { UNMONITORED } from '../../domain/progress';
import { saveAnimal } from '../animals/save-animal';
import { dismissBackupReminder, setCloudBackupEnabled } from './backup-state';
import { createBackup } from './create-backup';
import { getBackupReminder } from './get-backup-reminder';

function advanceClock({ clock }, dayCount) {
  clock.setCurrentTime(addDays(clock.getCurrentTime(), dayCount));
}

async function isReminderDue(services) {
  return (await getBackupReminder(services)) !== null;
}

describe('before the first backup', () => {
  test.each([
    [2, false],
    [3, true],
  ])('with %i animals, due is %s', async (animalCount, expected) => {
    const { services } = await createTestCollection({ animalCount });

    expect(await isReminderDue(services)).toBe(expected);
  });

  test('is not due while the cloud backup is on', async () => {
    const { services } = await createTestCollection({ animalCount: 3 });

    await setCloudBackupEnabled(services, true);

    expect(await isReminderDue(services)).toBe(false);
  });

  test.each([
    [29, false],
    [30, true],
  ])('%i days after a dismissal, due is %s', async (dayCount, expected) => {
    const { services } = await createTestCollection({ animalCount: 3 });
    await dismissBackupReminder(services);

    advanceClock(services, dayCount);

    expect(await isReminderDue(services)).toBe(expected);
  });
});

describe('after a backup', () => {
  let services, animal;
  beforeEach(async () => {
    const collection = await createTestCollection({ animalCount: 2 });
    services = collection.services;
    animal = await collection.addAnimal('Clover');
    await createBackup(services, UNMONITORED);
  });

  test('is not due without a change', async () => {
    advanceClock(services, 365);

    expect(await isReminderDue(services)).toBe(false);
  });

  test.each([
    [29, false],
    [30, true],
  ])('with an edit after %i days, due is %s', async (dayCount, expected) => {
    advanceClock(services, dayCount);

    await saveAnimal(services, animal.id, { ...animal, name: 'Sweet Clover' });

    expect(await isReminderDue(services)).toBe(expected);
  });

  test('counts a new photo as a change', async () => {
    await addRawPhoto(services, animal.id, 'clover.jpg', 'photo');

    advanceClock(services, 30);

    expect(await isReminderDue(services)).toBe(true);
  });
});
