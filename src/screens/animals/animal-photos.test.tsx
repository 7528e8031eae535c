import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestCollection } from '../../../test/builders';
import {
  createPhotoFixture,
  interruptCamera,
  listImageFileDirectories,
  UNREADABLE_PHOTO,
} from '../../../test/photo-builders';
import { renderApp } from '../../../test/render-app';
import { listPhotos } from '../../operations/photos/list-photos';

/** Suspends the encoding of the photo that `takePhoto` takes. Returns the function that resumes it. */
async function suspendEncoding({ imageProcessor, photoPicker }, takePhoto) {
  const { encodeImage } = imageProcessor;
  let resumeEncoding;
  jest.spyOn(imageProcessor, 'encodeImage').mockImplementationOnce(async (request) => {
    await new Promise((resolve) => (resumeEncoding = resolve));
    return encodeImage(request);
  });
  photoPicker.setNextPhotos([await createPhotoFixture()]);
  await takePhoto();
  await waitFor(() => expect(resumeEncoding).toBeDefined());
  return resumeEncoding;
}

describe('the Photos tab', () => {
  async function renderPhotosTab() {
    const { services, addAnimal } = await createTestCollection();
    services.photoPicker.setNextPhotos([await createPhotoFixture(), await createPhotoFixture(), UNREADABLE_PHOTO]);
    const animal = await addAnimal('Clover');
    const app = await renderApp(services, `/animal/${animal.id}`);
    await app.user.press(await screen.findByRole('radio', { name: 'Photos' }));
    await screen.findByText('No photos yet');
    return { ...app, services, animal };
  }

  test('shows the chosen photos', async () => {
    const { user } = await renderPhotosTab();

    await user.press(screen.getByRole('button', { name: 'Choose photos' }));

    expect(await screen.findByRole('heading', { name: '2 photos' })).toBeOnTheScreen();
  });

  test('adds a photo that is being encoded when the screen closes', async () => {
    const { user, services, animal } = await renderPhotosTab();
    const cameraButton = screen.getByRole('button', { name: 'Take photo' });
    const resumeEncoding = await suspendEncoding(services, () => user.press(cameraButton));

    act(() => router.replace('/'));
    resumeEncoding();

    await waitFor(async () => expect(await listPhotos(services, animal.id)).toHaveLength(1));
  });

  test('reports an unreadable image', async () => {
    const { user, pressDialogButton } = await renderPhotosTab();

    await user.press(screen.getByRole('button', { name: 'Choose photos' }));

    expect(await pressDialogButton('OK')).toMatchObject({ title: '1 image could not be read' });
  });

  test('reports full storage', async () => {
    const { user, pressDialogButton, services } = await renderPhotosTab();
    services.fileStore.isStorageFull = true;

    await user.press(screen.getByRole('button', { name: 'Choose photos' }));

    expect((await pressDialogButton('OK')).message).toMatch(/storage is full/);
  });

  test('links to the system settings if the camera is denied', async () => {
    const { user, pressDialogButton, services } = await renderPhotosTab();
    services.photoPicker.isPermissionDenied = true;

    await user.press(screen.getByRole('button', { name: 'Take photo' }));
    await pressDialogButton('Open Settings');

    expect(services.appEnvironment.systemSettingsOpenCount).toBe(1);
  });
});

describe('the form of a new animal', () => {
  async function renderFormWithPhoto() {
    const { services } = await createTestCollection();
    services.photoPicker.setNextPhotos([await createPhotoFixture()]);
    const app = await renderApp(services);
    act(() => router.push('/animal-edit'));
    await app.user.press(await screen.findByRole('button', { name: 'Add photos' }));
    await app.pressDialogButton('Choose photos');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    return { ...app, services };
  }

  test('leaves no file when it is discarded', async () => {
    const { user, pressDialogButton, services } = await renderFormWithPhoto();

    await user.press(await screen.findByRole('button', { name: 'Cancel' }));
    await pressDialogButton('Discard');

    await waitFor(() => expect(listImageFileDirectories(services)).toEqual([]));
  });

  test('leaves no file when it closes while a photo is being encoded', async () => {
    const { user, pressDialogButton, services } = await renderFormWithPhoto();
    await user.press(screen.getByRole('button', { name: 'Add photos' }));
    const resumeEncoding = await suspendEncoding(services, () => pressDialogButton('Take photo'));

    act(() => router.back());
    await pressDialogButton('Discard');
    resumeEncoding();

    await waitFor(() => expect(listImageFileDirectories(services)).toEqual([]));
  });

  test('removes a picked photo', async () => {
    const { user } = await renderFormWithPhoto();

    await user.press(screen.getByRole('button', { name: 'Remove photo 1' }));

    expect(screen.queryByRole('button', { name: 'Remove photo 1' })).not.toBeOnTheScreen();
  });
});

describe('after Android destroyed the app while the camera was open', () => {
  test('a stored animal opens with the photo', async () => {
    const { services, addAnimal } = await createTestCollection();
    await interruptCamera(services, (await addAnimal('Clover')).id);

    await renderApp(services);

    expect(await screen.findByRole('button', { name: 'View the photo of Clover' })).toBeOnTheScreen();
  });

  test('the form of a new animal opens with the photo', async () => {
    const { services } = await createTestCollection();
    await interruptCamera(services, null);

    await renderApp(services);

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });
});
