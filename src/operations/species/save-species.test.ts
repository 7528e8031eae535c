import { createTestCollection, findSpeciesId, US_LOCALE } from '../../../test/builders';
import { createLocalizer } from '../../i18n/localizer';
import { deleteSpecies } from './delete-species';
import { listSpecies, listSpeciesUsage } from './list-species';
import { saveSpecies } from './save-species';

const localizer = createLocalizer({ language: 'en', dateFormat: 'device', weightUnit: 'lb' }, US_LOCALE);

async function saveRabbit(fields) {
  const { services, tree } = await createTestCollection();
  await saveSpecies(services, localizer, tree.defaultSpeciesId, { name: 'Rabbit', gestationDays: null, ...fields });
  return (await listSpecies(services)).find(({ builtInKey }) => builtInKey === 'rabbit');
}

test('stores the gestation days', async () => {
  expect((await saveRabbit({ gestationDays: 31 })).gestationDays).toBe(31);
});

test('a built-in species that is not renamed stays translated', async () => {
  expect((await saveRabbit({ gestationDays: 31 })).name).toBeNull();
});

test('renames a built-in species', async () => {
  expect((await saveRabbit({ name: 'Bunny' })).name).toBe('Bunny');
});

test('rejects the name of another species ignoring case', async () => {
  await expect(saveRabbit({ name: 'dog' })).rejects.toMatchObject({ failure: { code: 'duplicateSpeciesName' } });
});

test.each([0, 401, 30.5, NaN])('rejects %d gestation days', async (gestationDays) => {
  await expect(saveRabbit({ gestationDays })).rejects.toMatchObject({
    issues: [{ field: 'gestationDays', failure: { code: 'outOfRange', minimum: 1, maximum: 400 } }],
  });
});

test('counts the animals of each species', async () => {
  const { services } = await createTestCollection({ animalCount: 2 });

  const usedSpecies = (await listSpeciesUsage(services)).filter(({ animalCount }) => animalCount > 0);

  expect(usedSpecies).toMatchObject([{ builtInKey: 'rabbit', animalCount: 2 }]);
});

test('does not delete a species that an animal has', async () => {
  const { services, addAnimal } = await createTestCollection();
  const { speciesId } = await addAnimal('Toby', { speciesId: await findSpeciesId(services, 'dog') });

  await expect(deleteSpecies(services, speciesId)).rejects.toMatchObject({ failure: { code: 'speciesInUse' } });
});

test('does not delete the default species of a tree', async () => {
  const { services, tree } = await createTestCollection();

  await expect(deleteSpecies(services, tree.defaultSpeciesId)).rejects.toMatchObject({
    failure: { code: 'speciesInUse' },
  });
});

test('deletes an unused species', async () => {
  const { services } = await createTestCollection();

  await deleteSpecies(services, await findSpeciesId(services, 'dog'));

  expect((await listSpecies(services)).map(({ builtInKey }) => builtInKey)).not.toContain('dog');
});
