import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { addTestPhotos } from '../../../test/photo-builders';
import { renderApp } from '../../../test/render-app';
import { listPhotos } from '../../operations/photos/list-photos';

// `renderApp` enables fake timers, under which `addTestPhotos` would never finish.
beforeEach(() => jest.useRealTimers());

async function renderPhotosTab(photoCount) {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addAnimal('Clover');
  const photos = await addTestPhotos(services, animal.id, photoCount);
  const app = await renderApp(services, `/animal/${animal.id}`);
  await app.user.press(await screen.findByRole('radio', { name: 'Photos' }));
  return { ...app, services, animal, photos };
}

async function openLastPhoto(photoCount) {
  const app = await renderPhotosTab(photoCount);
  await app.user.press(await screen.findByRole('button', { name: new RegExp(`^Photo ${photoCount} of`) }));
  await screen.findByRole('button', { name: 'Delete photo' });
  return app;
}

describe('the viewer', () => {
  test('opens at the tapped photo', async () => {
    await openLastPhoto(2);

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('makes the visible photo primary', async () => {
    const { user, services, animal } = await openLastPhoto(2);

    await user.press(screen.getByRole('button', { name: 'Make main photo' }));
    await screen.findByRole('button', { name: 'Main photo' });

    expect(await listPhotos(services, animal.id)).toMatchObject([{ isPrimary: false }, { isPrimary: true }]);
  });

  test('shows the previous photo after the last one is deleted', async () => {
    const { user, pressDialogButton } = await openLastPhoto(2);

    await user.press(screen.getByRole('button', { name: 'Delete photo' }));
    await pressDialogButton('Delete');

    expect(await screen.findByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('closes when the only photo is deleted', async () => {
    const { user, pressDialogButton, animal } = await openLastPhoto(1);

    await user.press(screen.getByRole('button', { name: 'Delete photo' }));
    await pressDialogButton('Delete');
    await screen.findByText('No photos yet');

    expect(screen).toHavePathname(`/animal/${animal.id}`);
  });

  test('explains a missing file', async () => {
    await openLastPhoto(1);

    fireEvent(screen.getByTestId('full-photo'), 'error', { nativeEvent: {} });

    expect(screen.getByText(/This photo is not on this phone/)).toBeOnTheScreen();
  });
});

test('the screen reader action Move down stores the order', async () => {
  const { user, services, animal, photos } = await renderPhotosTab(2);
  await user.press(await screen.findByRole('button', { name: 'Reorder' }));

  const dragHandle = await screen.findByRole('button', { name: /Photo 1 of 2/ });
  fireEvent(dragHandle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

  await waitFor(async () =>
    expect(await listPhotos(services, animal.id)).toMatchObject([{ id: photos[1].id }, { id: photos[0].id }]),
  );
});
