import { createTestCollection, findSpeciesId, GERMAN_LOCALE } from '../../../test/builders';
import { addCustomField, readCustomValues } from '../../../test/custom-field-builders';
import { getAnimalDetail } from '../animals/get-animal-detail';
import { saveAnimal } from '../animals/save-animal';
import { savePreferences } from '../settings/save-preferences';

/** Returns a collection whose only animal weighs 1620.4 g. */
async function createWeighedAnimal(options) {
  const collection = await createTestCollection(options);
  const field = await addCustomField(collection, 'Weight', { type: 'weight' });
  const animal = await collection.addAnimal('Clover', { customTexts: { [field.id]: '1620.4 g' } });

  function saveChanges(changes) {
    return saveAnimal(collection.services, animal.id, { ...animal, ...changes });
  }

  return {
    ...collection,
    field,
    animal,
    saveChanges,
    saveWeight: (text) => saveChanges({ name: 'Renamed', customTexts: { [field.id]: text } }),
    readValues: () => readCustomValues(collection, animal.id),
  };
}

test.each([
  ['kg', '1.62 kg'],
  ['lb', '3 lb 9.2 oz'],
])('saving the rounded text of the unit %s keeps the stored weight', async (weightUnit, text) => {
  const { services, saveWeight, readValues } = await createWeighedAnimal();
  await savePreferences(services, { weightUnit });

  await saveWeight(text);

  expect(await readValues()).toEqual(['1620.4']);
});

test('reads a decimal comma on a German phone', async () => {
  const { saveWeight, readValues } = await createWeighedAnimal({ deviceLocale: GERMAN_LOCALE });

  await saveWeight('1,750 kg');

  expect(await readValues()).toEqual(['1750']);
});

test('blank text deletes the value', async () => {
  const { saveWeight, readValues } = await createWeighedAnimal();

  await saveWeight('');

  expect(await readValues()).toEqual([]);
});

test('a save without custom texts keeps the values', async () => {
  const { saveChanges, readValues } = await createWeighedAnimal();

  await saveChanges({ name: 'Renamed' });

  expect(await readValues()).toEqual(['1620.4']);
});

test('an invalid value is reported for its field', async () => {
  const { field, saveWeight } = await createWeighedAnimal();

  await expect(saveWeight('1,750 kg')).rejects.toMatchObject({
    issues: [{ field: `customTexts.${field.id}`, failure: { code: 'invalidWeight' } }],
  });
});

test('an invalid value rolls back the other changes to the animal', async () => {
  const { services, animal, saveWeight } = await createWeighedAnimal();

  await expect(saveWeight('heavy')).rejects.toThrow();

  expect((await getAnimalDetail(services, animal.id)).name).toBe('Clover');
});

test('a change of species deletes the values of the previous species', async () => {
  const { services, saveChanges, readValues } = await createWeighedAnimal();

  await saveChanges({ speciesId: await findSpeciesId(services, 'dog') });

  expect(await readValues()).toEqual([]);
});
