import { createTestCollection } from '../../../test/builders';
import { addTestPhotos, listImageFileDirectories } from '../../../test/photo-builders';
import { deleteAnimal } from '../animals/delete-animal';
import { getAnimalDetail } from '../animals/get-animal-detail';
import { deleteTree } from '../trees/delete-tree';
import { deletePhoto } from './delete-photo';
import { listPhotos } from './list-photos';
import { reorderPhotos } from './reorder-photos';
import { setPrimaryPhoto } from './set-primary-photo';

async function createAnimalWithPhotos(photoCount) {
  const collection = await createTestCollection();
  const animal = await collection.addAnimal('Clover');
  return { ...collection, animal, photos: await addTestPhotos(collection.services, animal.id, photoCount) };
}

test('setPrimaryPhoto changes the photo of the animal', async () => {
  const { services, animal, photos } = await createAnimalWithPhotos(2);

  await setPrimaryPhoto(services, photos[1].id);

  expect(await getAnimalDetail(services, animal.id)).toMatchObject({ photoFileName: photos[1].fileName });
});

test('reorderPhotos stores the order', async () => {
  const { services, animal, photos } = await createAnimalWithPhotos(3);
  const orderedIds = [photos[2].id, photos[0].id, photos[1].id];

  await reorderPhotos(services, orderedIds);

  expect((await listPhotos(services, animal.id)).map(({ id }) => id)).toEqual(orderedIds);
});

test('deleting the primary photo makes the next photo primary', async () => {
  const { services, animal, photos } = await createAnimalWithPhotos(3);

  await deletePhoto(services, photos[0].id);

  expect(await listPhotos(services, animal.id)).toMatchObject([{ isPrimary: true }, { isPrimary: false }]);
});

test('deleting another photo keeps the primary photo', async () => {
  const { services, animal, photos } = await createAnimalWithPhotos(3);
  await setPrimaryPhoto(services, photos[2].id);

  await deletePhoto(services, photos[0].id);

  expect(await listPhotos(services, animal.id)).toMatchObject([{ isPrimary: false }, { isPrimary: true }]);
});

test('deleting a photo removes its files', async () => {
  const { services, photos } = await createAnimalWithPhotos(1);

  await deletePhoto(services, photos[0].id);

  expect(listImageFileDirectories(services)).toEqual([]);
});

test('deleting an animal removes its files', async () => {
  const { services, animal } = await createAnimalWithPhotos(2);

  await deleteAnimal(services, animal.id);

  expect(listImageFileDirectories(services)).toEqual([]);
});

test('deleting an animal keeps the files of other animals', async () => {
  const { services, addAnimal } = await createAnimalWithPhotos(1);

  await deleteAnimal(services, (await addAnimal('Barley')).id);

  expect(listImageFileDirectories(services)).toHaveLength(2);
});

test('deleting a tree removes its files', async () => {
  const { services, tree } = await createAnimalWithPhotos(2);

  await deleteTree(services, tree.id);

  expect(listImageFileDirectories(services)).toEqual([]);
});
