import { createTestCollection, US_LOCALE } from '../../../test/builders';
import { addCustomField, readCustomValues } from '../../../test/custom-field-builders';
import { toCustomFieldInput } from '../../domain/custom-fields/custom-field-input';
import { createLocalizer } from '../../i18n/localizer';
import { changeCustomField, countDiscardedValues } from './change-custom-field';
import { countCustomValues, deleteCustomField } from './delete-custom-field';
import { suggestChoices } from './suggest-choices';

const localizer = createLocalizer({ language: 'en', dateFormat: 'yearMonthDay', weightUnit: 'lb' }, US_LOCALE);
const CHOICE_DEFINITION = { type: 'choice', choices: ['Clear', 'Carrier'] };

/** Creates a field, and one animal for each of `texts`. */
async function createFilledField(definition, texts) {
  const collection = await createTestCollection();
  const { services } = collection;
  const field = await addCustomField(collection, 'Result', definition);
  const animals = [];
  for (const text of texts) animals.push(await collection.addAnimal('Kit', { customTexts: { [field.id]: text } }));

  function toChange(changes) {
    return { fieldId: field.id, input: { ...toCustomFieldInput(field), ...changes } };
  }

  return {
    services,
    field,
    changeField: (changes) => changeCustomField(services, localizer, toChange(changes)),
    countDiscarded: (changes) => countDiscardedValues(services, localizer, toChange(changes)),
    readValues: async () => (await Promise.all(animals.map(({ id }) => readCustomValues(collection, id)))).flat(),
  };
}

test.each([
  [{ type: 'text' }, '98.5 cm', { type: 'number', unit: 'cm' }, '98.5'],
  [{ type: 'text' }, '1.62 kg', { type: 'weight' }, '1620'],
  [{ type: 'text' }, 'yes', { type: 'bool' }, 'true'],
  [{ type: 'number', unit: 'cm' }, '98.5', { type: 'text' }, '98.5 cm'],
  [{ type: 'number', unit: 'kg' }, '1.62', { type: 'weight' }, '1620'],
  [{ type: 'weight' }, '3 lb 8 oz', { type: 'text' }, '3 lb 8 oz'],
  [{ type: 'weight' }, '1620.44 g', { type: 'text' }, '1620.44 g'],
  [{ type: 'weight' }, '1620 g', { type: 'number', unit: 'kg' }, '1.62'],
  [{ type: 'date' }, '2025-03-14', { type: 'text' }, '2025-03-14'],
  [{ type: 'bool' }, 'false', { type: 'text' }, 'No'],
  [CHOICE_DEFINITION, 'Clear', { type: 'text' }, 'Clear'],
])('converts %j "%s" to %j "%s"', async (definition, text, changes, expected) => {
  const { changeField, readValues } = await createFilledField(definition, [text]);

  await changeField(changes);

  expect(await readValues()).toEqual([expected]);
});

test.each([
  ['leading zeros', { type: 'text' }, '000123', 'number'],
  ['an amount without a unit', { type: 'number' }, '1620', 'weight'],
  ['a date', { type: 'date' }, '2024', 'number'],
])('does not convert %s', async (_description, definition, text, type) => {
  const { countDiscarded } = await createFilledField(definition, [text]);

  expect(await countDiscarded({ type })).toBe(1);
});

test('counts each animal whose value does not fit the new type', async () => {
  const { countDiscarded } = await createFilledField({ type: 'text' }, ['12', 'WB1', 'WB1', 'WB2']);

  expect(await countDiscarded({ type: 'number' })).toBe(3);
});

test('a change of type deletes only the values that do not fit', async () => {
  const { changeField, readValues } = await createFilledField({ type: 'text' }, ['12', 'WB1']);

  await changeField({ type: 'number' });

  expect(await readValues()).toEqual(['12']);
});

test('counts the values of a removed choice', async () => {
  const { countDiscarded } = await createFilledField(CHOICE_DEFINITION, ['Clear', 'Carrier', 'Carrier']);

  expect(await countDiscarded({ choices: [{ text: 'Clear', storedText: 'Clear' }] })).toBe(2);
});

test('values follow two choices whose names are swapped', async () => {
  const { changeField, readValues } = await createFilledField(CHOICE_DEFINITION, ['Clear', 'Carrier']);

  await changeField({
    choices: [
      { text: 'Carrier', storedText: 'Clear' },
      { text: 'Clear', storedText: 'Carrier' },
    ],
  });

  expect(await readValues()).toEqual(['Carrier', 'Clear']);
});

test('a retyped choice keeps its values', async () => {
  const { countDiscarded } = await createFilledField(CHOICE_DEFINITION, ['Clear']);

  expect(await countDiscarded({ choices: [{ text: 'Clear', storedText: null }] })).toBe(0);
});

test('suggests each distinct value as a choice', async () => {
  const { services, field } = await createFilledField({ type: 'text' }, ['Brown', 'Blue', 'Brown']);

  expect((await suggestChoices(services, localizer, field)).map(({ text }) => text)).toEqual(['Blue', 'Brown']);
});

test('counts the values that deleting a field removes', async () => {
  const { services, field } = await createFilledField({ type: 'text' }, ['WB1', '', 'WB2']);

  expect(await countCustomValues(services, field.id)).toBe(2);
});

test('deleting a field deletes its values', async () => {
  const { services, field, readValues } = await createFilledField({ type: 'text' }, ['WB1']);

  await deleteCustomField(services, field.id);

  expect(await readValues()).toEqual([]);
});
