import { screen } from '@testing-library/react-native';

import { createBackupBytes, createPhotoCollection, readAllData, replaceText } from '../backup-builders';
import { renderApp } from '../render-app';

let alteredBackup;
beforeAll(async () => {
  const backupBytes = await createBackupBytes((await createPhotoCollection('Clover')).services);
  alteredBackup = replaceText(backupBytes, 'photo of Clover', 'photo of Barley');
});

async function restoreAlteredBackup(services) {
  services.documentPicker.setNextDocument('backup.zip', alteredBackup);
  const { user } = await renderApp(services, '/backups');

  await user.press(await screen.findByRole('button', { name: 'Restore from file' }));
  await user.press(await screen.findByRole('button', { name: 'Choose backup file' }));
  await screen.findByRole('button', { name: 'Choose again' });
}

describe('acceptance 11: damaged backup', () => {
  test('shows "Backup damaged"', async () => {
    const { services } = await createPhotoCollection('Hazel');

    await restoreAlteredBackup(services);

    expect(screen.getByRole('heading', { name: 'Backup damaged' })).toBeOnTheScreen();
  });

  test('leaves the data unchanged', async () => {
    const { services } = await createPhotoCollection('Hazel');
    const originalData = await readAllData(services);

    await restoreAlteredBackup(services);

    expect(await readAllData(services)).toEqual(originalData);
  });
});
