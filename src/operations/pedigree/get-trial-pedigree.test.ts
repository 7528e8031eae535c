import { createLineBredFamily } from '../../../test/line-bred-family';
import { getTrialPedigree } from './get-trial-pedigree';

test('fills the generations behind a litter that has no record', async () => {
  const { services, rowan, clover } = await createLineBredFamily();

  const { animalsByPosition } = await getTrialPedigree(services, { sireId: rowan.id, damId: clover.id }, 2);

  expect(Object.fromEntries([...animalsByPosition].map(([position, { name }]) => [position, name]))).toEqual({
    1: 'Clover × Rowan',
    2: 'Rowan',
    3: 'Clover',
    5: 'Saffron',
    6: 'Barley',
    7: 'Hazel',
  });
});

test('fails when a parent has been deleted', async () => {
  const { services, clover } = await createLineBredFamily();

  await expect(getTrialPedigree(services, { sireId: 'deleted-id', damId: clover.id }, 4)).rejects.toMatchObject({
    failure: { code: 'recordNotFound' },
  });
});
