import { createTestCollection } from '../../../test/builders';
import { findDuplicates } from './find-duplicates';

let services, tree, addAnimal;

beforeEach(async () => {
  ({ services, tree, addAnimal } = await createTestCollection());
});

async function findReasons() {
  return (await findDuplicates(services, tree.id)).map(({ reason }) => reason);
}

test.each([
  ['name', { name: 'Fernhill’s Zoë', birthDate: '2021' }, { name: 'FERNHILLS ZOE', birthDate: '2021-05-11' }],
  ['prefixedName', { name: 'Ch. Oakley' }, { name: 'Oakley' }],
  ['registrationNo', { name: 'Oak', registrationNo: 'HL-0912' }, { name: 'Oakley', registrationNo: 'hl 0912' }],
  ['registrationNo', { name: 'Oakley', registrationNo: '1' }, { name: 'Oakley', registrationNo: '1' }],
])('suggests one pair by %s for %j', async (reason, first, second) => {
  await addAnimal(first.name, first);
  await addAnimal(second.name, second);

  expect(await findReasons()).toEqual([reason]);
});

test.each([
  ['sex', 'male', 'female'],
  ['birthDate', '2021', '2022-05-11'],
  ['registrationNo', 'HL-1', 'HL-2'],
])('does not suggest equal names whose %s differs', async (field, firstValue, secondValue) => {
  await addAnimal('Oakley', { [field]: firstValue });
  await addAnimal('Oakley', { [field]: secondValue });

  expect(await findReasons()).toEqual([]);
});

test('does not suggest equal names with different dams', async () => {
  await addAnimal('Kit', { damId: (await addAnimal('Hazel')).id });
  await addAnimal('Kit', { damId: (await addAnimal('Clover')).id });

  expect(await findReasons()).toEqual([]);
});

test('does not suggest an animal that is named after its sire', async () => {
  await addAnimal('Oakley', { sireId: (await addAnimal('Oakley')).id });

  expect(await findReasons()).toEqual([]);
});

test('lists the more complete record of a pair first', async () => {
  await addAnimal('Ch. Oakley');
  await addAnimal('Oakley', { birthDate: '2021' });

  expect(await findDuplicates(services, tree.id)).toMatchObject([{ first: { name: 'Oakley' } }]);
});
