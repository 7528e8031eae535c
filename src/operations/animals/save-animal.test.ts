import { createTestCollection } from '../../../test/builders';
import { saveEntitlement } from '../premium/entitlement';
import { saveAnimal } from './save-animal';

test('stores blank text as null', async () => {
  const { addAnimal } = await createTestCollection();

  expect((await addAnimal('Clover', { breed: '  ' })).breed).toBeNull();
});

test('marks an animal with a death date as deceased', async () => {
  const { addAnimal } = await createTestCollection();

  expect((await addAnimal('Clover', { deathDate: '2026' })).isDeceased).toBe(true);
});

test.each([
  ['a blank name', { name: ' ' }, 'name', 'required'],
  ['a name of 81 characters', { name: 'x'.repeat(81) }, 'name', 'tooLong'],
  ['a birth date that does not exist', { birthDate: '2025-02-29' }, 'birthDate', 'invalidDate'],
  ['a birth tomorrow', { birthDate: '2027-01-09' }, 'birthDate', 'dateInFuture'],
  ['a death tomorrow', { deathDate: '2027-01-09' }, 'deathDate', 'dateInFuture'],
  ['a death before the birth', { birthDate: '2025-03-14', deathDate: '2025-03-13' }, 'deathDate', 'deathBeforeBirth'],
])('rejects %s', async (_title, fields, field, code) => {
  const { addAnimal } = await createTestCollection();

  await expect(addAnimal('Clover', fields)).rejects.toMatchObject({ issues: [{ field, failure: { code } }] });
});

test.each([
  ['a birth today', { birthDate: '2027-01-08' }],
  ['a birth in the current year', { birthDate: '2027' }],
  ['a death on the day of birth', { birthDate: '2025-03-14', deathDate: '2025-03-14' }],
  ['a death in the year of birth', { birthDate: '2025-03-14', deathDate: '2025' }],
])('accepts %s', async (_title, fields) => {
  const { addAnimal } = await createTestCollection();

  expect(await addAnimal('Clover', fields)).toMatchObject(fields);
});

test('refuses a seventh animal in the free tier', async () => {
  const { addAnimal } = await createTestCollection({ isPremium: false, animalCount: 6 });

  await expect(addAnimal('Seventh')).rejects.toMatchObject({ failure: { code: 'limitReached', limitKind: 'animals' } });
});

test('edits an animal above the limit after a downgrade', async () => {
  const { services, addAnimal } = await createTestCollection({ animalCount: 6 });
  const animal = await addAnimal('Seventh');
  await saveEntitlement(services, false);

  expect((await saveAnimal(services, animal.id, { ...animal, name: 'Renamed' })).name).toBe('Renamed');
});
