import { createTestCollection, GERMAN_LOCALE } from '../../../test/builders';
import { addCustomField } from '../../../test/custom-field-builders';
import { createLocalizer } from '../../i18n/localizer';
import { createStarterField } from './create-custom-field';
import { listCustomFields } from './list-custom-fields';
import { reorderCustomFields } from './reorder-custom-fields';

const localizer = createLocalizer({ language: 'de', dateFormat: 'device', weightUnit: 'kg' }, GERMAN_LOCALE);

function addWeightStarter({ services, tree }) {
  return createStarterField(services, localizer, tree.defaultSpeciesId, { key: 'weight', type: 'weight' });
}

async function createFullCertificate() {
  const collection = await createTestCollection();
  for (const label of ['A', 'B', 'C', 'D']) await addCustomField(collection, label, { showOnCertificate: true });
  return collection;
}

test.each([
  ['a blank label', { label: ' ' }, 'label', 'required'],
  ['a label that differs from another only in case', { label: 'GRÖSSE' }, 'label', 'duplicateFieldLabel'],
  ['a choice field without choices', { type: 'choice', choices: [' '] }, 'choices.0.text', 'choiceRequired'],
  ['a repeated choice', { type: 'choice', choices: ['Blue', '', 'Blue '] }, 'choices.2.text', 'duplicateChoice'],
  ['a choice above 60 characters', { type: 'choice', choices: ['a'.repeat(61)] }, 'choices.0.text', 'tooLong'],
])('rejects %s', async (_description, definition, field, code) => {
  const collection = await createTestCollection();
  await addCustomField(collection, 'Grösse');

  await expect(addCustomField(collection, 'Eyes', definition)).rejects.toMatchObject({
    issues: [{ field, failure: { code } }],
  });
});

test('rejects a fifth certificate field', async () => {
  const collection = await createFullCertificate();

  await expect(addCustomField(collection, 'E', { showOnCertificate: true })).rejects.toMatchObject({
    failure: { code: 'tooManyCertificateFields', limit: 4 },
  });
});

test('a starter has a label in the keeper’s language', async () => {
  expect((await addWeightStarter(await createTestCollection())).label).toBe('Gewicht');
});

test('the weight starter of rabbits is printed on certificates', async () => {
  expect((await addWeightStarter(await createTestCollection())).showOnCertificate).toBe(true);
});

test('a starter is not printed when the certificate is full', async () => {
  expect((await addWeightStarter(await createFullCertificate())).showOnCertificate).toBe(false);
});

test('a new field follows the reordered fields', async () => {
  const collection = await createTestCollection();
  const first = await addCustomField(collection, 'A');
  const second = await addCustomField(collection, 'B');
  await reorderCustomFields(collection.services, [second.id, first.id]);

  await addCustomField(collection, 'C');

  expect((await listCustomFields(collection.services)).map(({ label }) => label)).toEqual(['B', 'A', 'C']);
});
