import sharp from 'sharp';

import { createTestCollection } from '../../../test/builders';
import {
  addTestPhotos,
  createPhotoFixture,
  listImageFileDirectories,
  pickFixtures,
  UNREADABLE_PHOTO,
} from '../../../test/photo-builders';
import { FailureError } from '../../domain/failures/failure';
import { UNMONITORED } from '../../domain/progress';
import { addPhotos } from './add-photos';
import { listPhotos } from './list-photos';
import { getPhotoPath, getThumbnailPath } from './photo-paths';

let services;
let animal;
let fixture;

beforeEach(async () => {
  const collection = await createTestCollection();
  services = collection.services;
  animal = await collection.addAnimal('Clover');
  fixture = await createPhotoFixture();
});

async function addFixtures(fixtures, monitor = UNMONITORED) {
  return addPhotos(services, monitor, animal.id, await pickFixtures(services, fixtures));
}

async function readStoredMetadata(getPath) {
  const [{ fileName }] = await listPhotos(services, animal.id);
  return sharp(services.fileStore.getAbsolutePath(getPath(services.database.getDataDirectory(), fileName))).metadata();
}

test('stores a JPEG whose longer edge is 2048 pixels', async () => {
  await addFixtures([await createPhotoFixture(1800, 2400)]);

  expect(await readStoredMetadata(getPhotoPath)).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
});

test('stores a thumbnail', async () => {
  await addFixtures([await createPhotoFixture(800, 600)]);

  expect(await readStoredMetadata(getThumbnailPath)).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
});

test('stores the capture time', async () => {
  await addFixtures([{ ...fixture, takenAt: '2026-05-01T10:00:00.000Z' }]);

  expect(await listPhotos(services, animal.id)).toMatchObject([{ takenAt: '2026-05-01T10:00:00.000Z' }]);
});

test('leaves no temporary file', async () => {
  await addFixtures([fixture]);

  expect(listImageFileDirectories(services).filter((directory) => directory.startsWith('cache/'))).toEqual([]);
});

test('appends photos in the order in which they were picked', async () => {
  await addFixtures([await createPhotoFixture(10)]);

  await addFixtures([await createPhotoFixture(30), await createPhotoFixture(20)]);

  expect(await listPhotos(services, animal.id)).toMatchObject([{ width: 10 }, { width: 30 }, { width: 20 }]);
});

test('makes the first photo primary', async () => {
  expect(await addTestPhotos(services, animal.id, 2)).toMatchObject([{ isPrimary: true }, { isPrimary: false }]);
});

test('keeps an existing primary photo', async () => {
  await addTestPhotos(services, animal.id);

  expect(await addTestPhotos(services, animal.id)).toMatchObject([{ isPrimary: true }, { isPrimary: false }]);
});

test('reports progress after each photo', async () => {
  const onProgress = jest.fn();

  await addFixtures([fixture, fixture], { ...UNMONITORED, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('adds the readable photos of a selection', async () => {
  await addFixtures([fixture, UNREADABLE_PHOTO, fixture]);

  expect(await listPhotos(services, animal.id)).toHaveLength(2);
});

test('counts the unreadable photos of a selection', async () => {
  expect(await addFixtures([fixture, UNREADABLE_PHOTO])).toEqual({ unreadableCount: 1 });
});

describe.each([
  ['storage is full', 'storageFull', () => (services.fileStore.isStorageFull = true)],
  ['storage fills at the second thumbnail', 'storageFull', () => fillStorageAtCall('writeBytes', 4)],
  ['storage fills while the files are copied', 'storageFull', () => fillStorageAtCall('copyFile', 3)],
  ['storage fills while the rows are written', 'storageFull', rejectNextTransaction],
  ['the keeper cancels after one photo', 'cancelled', cancelAfterFirstPhoto],
  ['the keeper cancels during the last photo', 'cancelled', cancelDuringLastPhoto],
])('when %s', (_, code, arrangeFailure) => {
  let failure;

  beforeEach(async () => {
    const pickedPhotos = await pickFixtures(services, [fixture, fixture]);
    const monitor = { signal: { aborted: false }, onProgress: jest.fn() };
    arrangeFailure(monitor);
    ({ failure } = await addPhotos(services, monitor, animal.id, pickedPhotos).catch((error) => error));
  });

  test(`fails with ${code}`, () => {
    expect(failure).toEqual({ code });
  });

  test('leaves no row', async () => {
    expect(await listPhotos(services, animal.id)).toEqual([]);
  });

  test('leaves no file', () => {
    expect(listImageFileDirectories(services)).toEqual([]);
  });
});

function fillStorageAtCall(methodName, callNumber) {
  const writeFile = services.fileStore[methodName];
  const spy = jest.spyOn(services.fileStore, methodName).mockImplementation((...parameters) => {
    services.fileStore.isStorageFull = spy.mock.calls.length >= callNumber;
    return writeFile(...parameters);
  });
}

function rejectNextTransaction() {
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new FailureError({ code: 'storageFull' }));
}

function cancelAfterFirstPhoto(monitor) {
  monitor.onProgress.mockImplementation((fraction) => (monitor.signal.aborted = fraction > 0));
}

function cancelDuringLastPhoto(monitor) {
  const { encodeImage } = services.imageProcessor;
  const encodeImageSpy = jest.spyOn(services.imageProcessor, 'encodeImage').mockImplementation((request) => {
    // The first two calls encode the first photo and its thumbnail.
    monitor.signal.aborted = encodeImageSpy.mock.calls.length > 2;
    return encodeImage(request);
  });
}
