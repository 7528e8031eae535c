import { createCleanInstallation, relaunchApp } from '../../../test/backup-builders';
import { createTestServices } from '../../../test/services/create-test-services';
import { UNMONITORED } from '../../domain/progress';
import { dismissBackupReminder, getBackupState, setCloudBackupEnabled } from './backup-state';
import { createBackup } from './create-backup';

test('the first launch excludes the data from the cloud backup', async () => {
  const services = await relaunchApp(createTestServices());

  expect(services.cloudBackup.isIncluded).toBe(false);
});

test.each([true, false])('setCloudBackupEnabled(%s) sets the flag', async (isEnabled) => {
  const services = await createCleanInstallation();
  services.cloudBackup.isIncluded = !isEnabled;

  await setCloudBackupEnabled(services, isEnabled);

  expect(services.cloudBackup.isIncluded).toBe(isEnabled);
});

test('a launch applies the stored cloud backup setting', async () => {
  const services = await createCleanInstallation();
  await setCloudBackupEnabled(services, true);
  services.cloudBackup.isIncluded = false;

  await relaunchApp(services);

  expect(services.cloudBackup.isIncluded).toBe(true);
});

test('the setting stays off if the system refuses it', async () => {
  const services = await createCleanInstallation();
  services.cloudBackup.setIncluded = () => Promise.reject(new Error('Operation not permitted'));

  await expect(setCloudBackupEnabled(services, true)).rejects.toThrow('Operation not permitted');

  expect((await getBackupState(services)).isCloudEnabled).toBe(false);
});

test('a reinstallation ignores the state that the keychain has kept', async () => {
  const uninstalledServices = await createCleanInstallation();
  await createBackup(uninstalledServices, UNMONITORED);
  await setCloudBackupEnabled(uninstalledServices, true);
  await dismissBackupReminder(uninstalledServices);

  const services = await relaunchApp({
    ...createTestServices(),
    deviceStateStore: uninstalledServices.deviceStateStore,
  });

  expect(await getBackupState(services)).toEqual({
    lastBackup: null,
    isCloudEnabled: false,
    reminderDismissedAt: null,
  });
});
