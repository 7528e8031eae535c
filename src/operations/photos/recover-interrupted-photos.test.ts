import { createTestCollection } from '../../../test/builders';
import {
  createPhotoFixture,
  interruptCamera,
  listImageFileDirectories,
  pickFixtures,
} from '../../../test/photo-builders';
import { UNMONITORED } from '../../domain/progress';
import { listPhotos } from './list-photos';
import { pickPhotos } from './pick-photos';
import { recoverInterruptedPhotos } from './recover-interrupted-photos';
import { stagePhotos } from './stage-photos';

test('adds the pending photo to the animal for which the camera was open', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addAnimal('Clover');
  await interruptCamera(services, animal.id);

  await recoverInterruptedPhotos(services);

  expect(await listPhotos(services, animal.id)).toHaveLength(1);
});

test('stages the pending photo of a new animal', async () => {
  const { services } = await createTestCollection();
  await interruptCamera(services, null);

  expect(await recoverInterruptedPhotos(services)).toMatchObject({ status: 'staged', stagedPhotos: [{ width: 40 }] });
});

test('recovers nothing if the interrupted camera was cancelled', async () => {
  const { services } = await createTestCollection();
  await interruptCamera(services, null);
  services.photoPicker.setNextPhotos([]);

  expect(await recoverInterruptedPhotos(services)).toEqual({ status: 'none' });
});

test('does not assign a pending image to the animal of a picker that finished', async () => {
  const { services, addAnimal } = await createTestCollection();
  await pickPhotos(services, (await addAnimal('Clover')).id, 'camera');
  services.photoPicker.setNextPhotos([await createPhotoFixture()]);

  expect(await recoverInterruptedPhotos(services)).toEqual({ status: 'none' });
});

test('deletes the files that the last launch staged', async () => {
  const { services } = await createTestCollection();
  await stagePhotos(services, UNMONITORED, await pickFixtures(services, [await createPhotoFixture()]));

  await recoverInterruptedPhotos(services);

  expect(listImageFileDirectories(services)).toEqual([]);
});
