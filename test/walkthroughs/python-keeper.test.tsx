import { screen, waitFor } from '@testing-library/react-native';

import { createPhotoFixture } from '../photo-builders';
import { renderApp } from '../render-app';
import { createTestServices } from '../services/create-test-services';
import { createActions } from '../user-actions';

async function launchNewInstallation() {
  const services = createTestServices();
  const app = await renderApp(services);
  return { services, ...app, ...createActions(app.user) };
}

async function createPythonTree({ pressButton, selectOption, typeText }) {
  await typeText('Tree name', 'Morphs');
  await pressButton('More');
  await selectOption('Ball python');
  await pressButton('Create first tree');
}

async function addCustomValues({ pressButton, selectOption, typeText }) {
  await pressButton('Add a field');
  await pressButton('Genotype');
  await typeText('Genotype', 'Pastel het Clown');
  await pressButton('Add a field');
  await typeText('Field name', 'Feeder');
  await pressButton('Choice');
  await typeText('Choice 1', 'Frozen rat');
  await pressButton('Save');
  await pressButton('Feeder');
  await selectOption('Frozen rat');
}

async function addPhotos({ services, pressButton, pressDialogButton }) {
  services.photoPicker.setNextPhotos([await createPhotoFixture(), await createPhotoFixture()]);
  await pressButton('Add photos');
  await pressDialogButton('Choose photos');
  await screen.findByRole('button', { name: 'Remove photo 2' });
}

async function addTag({ pressButton, typeText }) {
  await pressButton('New tag');
  await typeText('Tag name', 'Holdback');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Holdback', selected: true });
}

async function saveAnimalForm({ pressButton, typeText }, name) {
  await typeText('Name', name);
  await pressButton('Save');
}

async function filterByTag({ pressButton }) {
  await pressButton('Filter');
  await pressButton('Holdback');
  await pressButton('Show 1 animal');
  await screen.findByText('1 of 2 · Holdback');
}

async function shareBackup({ services: { shareSheet }, user, pressButton }) {
  await user.press(screen.getByLabelText('Settings'));
  await pressButton(/^Backup and restore/);
  await pressButton('Create backup');
  await pressButton('Save or send a copy');
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  return shareSheet.sharedFiles[0];
}

async function restoreFile({ services, pressButton, pressDialogButton }, { fileName, bytes }) {
  services.documentPicker.setNextDocument(fileName, bytes);
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
  await pressButton('Restore this backup');
  await pressDialogButton('OK');
}

test('a python recorded on one installation is complete after a restore on another', async () => {
  const firstApp = await launchNewInstallation();
  await createPythonTree(firstApp);
  await addCustomValues(firstApp);
  await addPhotos(firstApp);
  await addTag(firstApp);
  await saveAnimalForm(firstApp, 'Ember');
  await firstApp.pressButton('Add animal');
  await saveAnimalForm(firstApp, 'Onyx');
  await filterByTag(firstApp);
  const backupFile = await shareBackup(firstApp);
  screen.unmount();

  const secondApp = await launchNewInstallation();
  await restoreFile(secondApp, backupFile);
  await secondApp.pressButton('Ember, Holdback');

  expect(await screen.findByText('Pastel het Clown')).toBeOnTheScreen();
  expect(screen.getByText('Frozen rat')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'View the photo of Ember' })).toBeOnTheScreen();
});
