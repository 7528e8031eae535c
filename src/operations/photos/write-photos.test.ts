import { createTestCollection } from '../../../test/builders';
import {
  addTestPhotos,
  createPhotoFixture,
  listImageFileDirectories,
  pickFixtures,
} from '../../../test/photo-builders';
import { animals } from '../../database/schema';
import { UNMONITORED } from '../../domain/progress';
import { saveAnimal } from '../animals/save-animal';
import { listPhotos } from './list-photos';
import { stagePhotos } from './stage-photos';

async function createCollectionWithStagedPhoto() {
  const collection = await createTestCollection();
  const pickedPhotos = await pickFixtures(collection.services, [await createPhotoFixture()]);
  return { ...collection, ...(await stagePhotos(collection.services, UNMONITORED, pickedPhotos)) };
}

test('a photo from the form replaces the primary photo', async () => {
  const { services, addAnimal, stagedPhotos } = await createCollectionWithStagedPhoto();
  const animal = await addAnimal('Clover');
  await addTestPhotos(services, animal.id);

  await saveAnimal(services, animal.id, { ...animal, stagedPhotos });

  expect(await listPhotos(services, animal.id)).toMatchObject([{ isPrimary: false }, { isPrimary: true }]);
});

test('saving an animal without new photos keeps its primary photo', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addAnimal('Clover');
  await addTestPhotos(services, animal.id);

  await saveAnimal(services, animal.id, animal);

  expect(await listPhotos(services, animal.id)).toMatchObject([{ isPrimary: true }]);
});

test('a rejected animal keeps only the staged files', async () => {
  const { services, addAnimal, stagedPhotos } = await createCollectionWithStagedPhoto();

  await expect(addAnimal('', { stagedPhotos })).rejects.toMatchObject({ failure: { code: 'required' } });

  expect(listImageFileDirectories(services)).toEqual(['cache/staged-photos/photos', 'cache/staged-photos/thumbnails']);
});

test('full storage saves no animal', async () => {
  const { services, addAnimal, stagedPhotos } = await createCollectionWithStagedPhoto();
  services.fileStore.isStorageFull = true;

  await expect(addAnimal('Clover', { stagedPhotos })).rejects.toMatchObject({ failure: { code: 'storageFull' } });

  expect(await services.database.runQuery((session) => session.$count(animals))).toBe(0);
});

test('repeating a successful save keeps the stored files', async () => {
  const { services, addAnimal, stagedPhotos } = await createCollectionWithStagedPhoto();
  const animal = await addAnimal('Clover', { stagedPhotos });

  await expect(saveAnimal(services, animal.id, { ...animal, stagedPhotos })).rejects.toThrow('already stored');

  expect(listImageFileDirectories(services)).toEqual(
    expect.arrayContaining(['documents/data/1/photos', 'documents/data/1/thumbnails']),
  );
});
