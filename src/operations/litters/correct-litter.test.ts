import { createBreedingCollection, createUnnamedOffspring } from '../../../test/breeding-builders';
import { getAnimalDetail } from '../animals/get-animal-detail';
import { linkParent } from '../animals/link-parent';
import { saveAnimal } from '../animals/save-animal';
import { correctLitter } from './correct-litter';
import { getLitterDetail } from './get-litter-detail';

async function createLitterWithKit() {
  const collection = await createBreedingCollection();
  const { services, addLitter } = collection;
  const litter = await addLitter({ birthDate: '2026-03-01', offspring: createUnnamedOffspring(1) });
  const [{ id: kitId }] = (await getLitterDetail(services, litter.id)).animals;
  return { ...collection, litter, kitId, getKit: () => getAnimalDetail(services, kitId) };
}

test.each([
  ['litterAndAnimals', '2026-03-02'],
  ['litterOnly', '2026-03-01'],
])('a corrected date with the scope %s leaves the animal born on %s', async (scope, expectedDate) => {
  const { services, litter, getKit } = await createLitterWithKit();

  await correctLitter(services, litter.id, { ...litter, birthDate: '2026-03-02' }, scope);

  expect(await getKit()).toMatchObject({ birthDate: expectedDate, litterId: litter.id });
});

test('an animal that takes the corrected dam stays in the litter', async () => {
  const { services, litter, getKit, addAnimal } = await createLitterWithKit();
  const doe = await addAnimal('Hazel');

  await correctLitter(services, litter.id, { ...litter, damId: doe.id }, 'litterAndAnimals');

  expect(await getKit()).toMatchObject({ damId: doe.id, litterId: litter.id });
});

test('an animal that keeps the previous dam leaves the litter', async () => {
  const { services, dam, litter, getKit, addAnimal } = await createLitterWithKit();
  const doe = await addAnimal('Hazel');

  await correctLitter(services, litter.id, { ...litter, damId: doe.id }, 'litterOnly');

  expect(await getKit()).toMatchObject({ damId: dam.id, litterId: null });
});

test('refuses a date that makes an animal younger than its own offspring', async () => {
  const { services, litter, kitId, addAnimal } = await createLitterWithKit();
  await addAnimal('Sorrel', { damId: kitId, birthDate: '2026-11-01' });

  await expect(
    correctLitter(services, litter.id, { ...litter, birthDate: '2026-12-01' }, 'litterAndAnimals'),
  ).rejects.toMatchObject({ failure: { code: 'bornAfterOffspring' } });
});

test('refuses fewer born than the litter has animals', async () => {
  const { services, litter } = await createLitterWithKit();

  await expect(
    correctLitter(services, litter.id, { ...litter, bornCount: 0, aliveCount: 0 }, 'litterOnly'),
  ).rejects.toMatchObject({ failure: { code: 'animalsExceedBorn' } });
});

describe('editing a littermate', () => {
  test('removes it from the litter when its dam changes', async () => {
    const { services, kitId, getKit, addAnimal } = await createLitterWithKit();
    const doe = await addAnimal('Hazel');

    expect((await saveAnimal(services, kitId, { ...(await getKit()), damId: doe.id })).litterId).toBeNull();
  });

  test('keeps it in the litter when its sire changes', async () => {
    const { services, litter, kitId, addAnimal } = await createLitterWithKit();
    const buck = await addAnimal('Ash');

    expect((await linkParent(services, kitId, 'sire', buck.id)).litterId).toBe(litter.id);
  });
});
