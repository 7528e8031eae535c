import type { Locator } from '@playwright/test';

import pictures from '../../dev/sample/pictures.json';
import { test } from './screenshot-test';

const PHOTO_FILES = (['lop-white', 'lop-orange', 'lop-blue'] as const).map((name) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer: Buffer.from(pictures[name].photo, 'base64'),
}));
const UNREADABLE_FILE = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('damaged') };

async function chooseFiles(button: Locator, files = PHOTO_FILES): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(files);
}

test('stored photos', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true });
  await app.executeSql(`UPDATE photos SET taken_at = '2026-09-12T10:00:00.000Z' WHERE sort_order > 0`);
  await app.pushRoute('/animal/sample-clover');
  await page.getByRole('radio', { name: t('animals.detail.tabs.photos') }).waitFor();
  await captureScreen('detail');
  await page.getByRole('radio', { name: t('animals.detail.tabs.photos') }).click();
  const firstPhoto = page.getByRole('button', { name: t('photos.position', { position: 1, total: 3 }) });
  await firstPhoto.scrollIntoViewIfNeeded();
  await captureScreen('grid');

  await firstPhoto.click();
  await page.getByRole('button', { name: t('photos.viewer.next') }).waitFor();
  await captureScreen('viewer-primary');
  await page.getByRole('button', { name: t('photos.viewer.next') }).click();
  await captureScreen('viewer');
  await page.getByRole('button', { name: t('photos.deletion.action') }).click();
  await captureScreen('viewer-delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('photos.reorder.action') }).click();
  await page.getByText(t('photos.reorder.hint')).waitFor();
  await captureScreen('order');
});

test('missing files', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true });
  await app.executeSql(`UPDATE photos SET file_name = 'missing.jpg' WHERE sort_order = 0`);
  await app.pushRoute('/animal/sample-clover');
  await page.getByRole('radio', { name: t('animals.detail.tabs.photos') }).click();
  const firstPhoto = page.getByRole('button', { name: t('photos.position', { position: 1, total: 3 }) });
  await firstPhoto.scrollIntoViewIfNeeded();
  await captureScreen('missing-file');
  await firstPhoto.click();
  await page.getByText(t('photos.viewer.missing')).waitFor();
  await captureScreen('viewer-missing-file');
});

test('adding photos', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/animal/sample-pippin', hasSample: true });
  const libraryButton = page.getByRole('button', { name: t('photos.sources.library') });
  await page.getByRole('radio', { name: t('animals.detail.tabs.photos') }).click();
  await page.getByText(t('photos.emptyMessage')).scrollIntoViewIfNeeded();
  await captureScreen('empty');

  await app.evaluateWithServices(({ photoPicker }) => {
    Object.assign(photoPicker, { takePhoto: () => Promise.resolve({ status: 'permissionDenied' }) });
  });
  await page.getByRole('button', { name: t('photos.sources.camera') }).click();
  await page.getByText(t('photos.deniedTitle')).waitFor();
  await captureScreen('camera-denied');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await chooseFiles(libraryButton, [...PHOTO_FILES, UNREADABLE_FILE]);
  await page.getByText(t('photos.unreadableMessage')).waitFor();
  await captureScreen('unreadable');
  await page.getByRole('button', { name: t('common.ok'), exact: true }).click();

  await app.evaluateWithServices(({ imageProcessor }) => {
    const sizes = [Promise.resolve({ width: 1, height: 1 }), Promise.resolve({ width: 1, height: 1 })];
    Object.assign(imageProcessor, { encodeImage: () => sizes.pop() ?? new Promise(() => undefined) });
  });
  await chooseFiles(libraryButton);
  await page.getByText(t('photos.saving')).waitFor();
  await captureScreen('progress');
});

test('full storage', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/animal/sample-pippin', hasSample: true });
  await page.getByRole('radio', { name: t('animals.detail.tabs.photos') }).click();
  // The page cannot import `FailureError`, so this changes the code of the one that an unreadable file causes.
  await app.evaluateWithServices(({ imageProcessor }) => {
    const { encodeImage } = imageProcessor;
    const failEncoding: typeof encodeImage = (request) =>
      encodeImage(request).catch((error: unknown) => {
        throw Object.assign(error as Error, { failure: { code: 'storageFull' } });
      });
    Object.assign(imageProcessor, { encodeImage: failEncoding });
  });
  await chooseFiles(page.getByRole('button', { name: t('photos.sources.library') }), [UNREADABLE_FILE]);
  await page.getByText(t('failures.storageFull')).waitFor();
  await captureScreen('storage-full');
});

test('form photos', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true, hasPremium: true });
  await app.pushRoute('/animal-edit');
  await page.getByLabel(t('animals.field.name'), { exact: true }).fill('Sorrel');
  await captureScreen('form-empty');
  await page.getByRole('button', { name: t('photos.add') }).click();
  await captureScreen('form-sources');
  await chooseFiles(page.getByRole('button', { name: t('photos.sources.library') }));
  await page.getByRole('button', { name: t('photos.remove', { position: 3 }) }).waitFor();
  await captureScreen('form');
});
