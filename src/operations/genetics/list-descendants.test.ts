import { createLineBredFamily } from '../../../test/line-bred-family';
import { listDescendants } from './list-descendants';

async function listNamesByGeneration(services, animal) {
  const generations = await listDescendants(services, animal.id);
  return generations.map(({ rows }) => rows.map((descendant) => descendant.animal.name));
}

test('lists a descendant by two lines once', async () => {
  const { services, oakley } = await createLineBredFamily();

  expect(await listNamesByGeneration(services, oakley)).toEqual([['Barley', 'Hazel'], ['Clover']]);
});

test('lists a descendant in its nearest generation', async () => {
  const { services, addAnimal, barley, clover } = await createLineBredFamily();
  await addAnimal('Sorrel', { sireId: barley.id, damId: clover.id });

  expect(await listNamesByGeneration(services, barley)).toEqual([['Clover', 'Sorrel']]);
});

test('keeps the youngest animals within the row limit', async () => {
  const { services, addAnimal, clover } = await createLineBredFamily();
  await addAnimal('Acorn', { damId: clover.id, birthDate: '2025' });
  await addAnimal('Sloe', { damId: clover.id, birthDate: '2026' });

  expect(await listDescendants(services, clover.id, { 1: 1 })).toMatchObject([
    { rows: [{ animal: { name: 'Sloe' } }], totalCount: 2 },
  ]);
});

test('returns no generation for an animal without offspring', async () => {
  const { services, pippin } = await createLineBredFamily();

  expect(await listDescendants(services, pippin.id)).toEqual([]);
});
