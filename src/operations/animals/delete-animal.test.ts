import { createBreedingCollection } from '../../../test/breeding-builders';
import { createTestCollection } from '../../../test/builders';
import { deleteAnimal, getDeletionImpact } from './delete-animal';
import { getAnimalDetail } from './get-animal-detail';

test('clears only the link to the deleted parent', async () => {
  const { services, addAnimal } = await createTestCollection();
  const sire = await addAnimal('Barley');
  const dam = await addAnimal('Hazel');
  const child = await addAnimal('Clover', { sireId: sire.id, damId: dam.id });

  await deleteAnimal(services, sire.id);

  expect(await getAnimalDetail(services, child.id)).toMatchObject({ sireId: null, damId: dam.id });
});

test('getDeletionImpact does not count the active plan of a sire as cancelled', async () => {
  const { services, sire, addPlan } = await createBreedingCollection();
  await addPlan();

  expect(await getDeletionImpact(services, sire.id)).toMatchObject({ cancelledPlanCount: 0, planCount: 1 });
});
