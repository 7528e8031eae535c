import { loadSampleCollection } from '../../../dev/sample/load-sample-collection';
import { createTestCollection } from '../../../test/builders';
import { selectSale } from '../../database/sale-queries';
import { createLocalizer } from '../../i18n/localizer';
import { getDeletionImpact } from '../animals/delete-animal';
import { getAnimalDetail } from '../animals/get-animal-detail';
import { getAnimalSummary } from '../animals/get-animal-summary';
import { getSettings } from '../settings/get-settings';
import { mergeAnimals } from './merge-animals';

let services, addAnimal;

beforeEach(async () => {
  ({ services, addAnimal } = await createTestCollection());
});

async function mergePair(first, second, choices = {}) {
  const localizer = createLocalizer(await getSettings(services), services.appEnvironment.getDeviceLocale());
  await mergeAnimals(services, localizer, { first: first.id, second: second.id }, choices);
  return getAnimalDetail(services, first.id);
}

async function mergeFields(firstFields, secondFields, choices) {
  return mergePair(await addAnimal('Oakley', firstFields), await addAnimal('Oakley', secondFields), choices);
}

describe('values', () => {
  test.each([
    ['a value that only the duplicate has', {}, { sex: 'male', color: 'Black' }],
    ['the more precise of two agreeing dates', { birthDate: '2021' }, { birthDate: '2021-05-11', notes: null }],
    ['ownership of either record', { isExternal: true }, { isExternal: false }],
    ['the death of either record', {}, { isDeceased: true }],
  ])('keeps %s', async (_title, firstFields, secondFields) => {
    expect(await mergeFields(firstFields, secondFields)).toMatchObject(secondFields);
  });

  test('keeps the chosen value of a conflict', async () => {
    expect((await mergeFields({ color: 'Black' }, { color: 'Blue' }, { color: 'second' })).color).toBe('Blue');
  });

  test('appends the other value to both notes', async () => {
    const { notes } = await mergeFields({ color: 'Black', notes: 'Calm' }, { color: 'Blue', notes: 'Bought in May' });

    expect(notes).toBe('Calm\n\nBought in May\n\nFrom a duplicate merged on 8 Jan 2027:\nColour: Blue');
  });

  test('deletes the duplicate', async () => {
    const duplicate = await addAnimal('Oakley');

    await mergePair(await addAnimal('Oakley'), duplicate);

    expect(await getAnimalSummary(services, duplicate.id)).toBeNull();
  });
});

describe('related records', () => {
  let blankAnimal;

  beforeEach(async () => {
    await loadSampleCollection(services);
    blankAnimal = await addAnimal('Copy', { treeId: 'sample-rabbits' });
  });

  test('moves every record that refers to the duplicate', async () => {
    await mergePair(blankAnimal, { id: 'sample-clover' });

    expect(await getDeletionImpact(services, blankAnimal.id)).toMatchObject({
      photoCount: 3,
      offspringCount: 5,
      cancelledPlanCount: 1,
      planCount: 2,
      litterCount: 2,
    });
  });

  test.each(['tags', 'customValues', 'photoFileName', 'litterId'])('carries over %s', async (property) => {
    const duplicate = await getAnimalDetail(services, 'sample-clover');

    expect((await mergePair(blankAnimal, duplicate))[property]).toEqual(duplicate[property]);
  });

  test('carries over the sale', async () => {
    const sale = await services.database.runQuery((session) => selectSale(session, 'sample-fennel'));

    await mergePair(blankAnimal, { id: 'sample-fennel' });

    expect(await services.database.runQuery((session) => selectSale(session, blankAnimal.id))).toEqual({
      ...sale,
      animalId: blankAnimal.id,
    });
  });
});

describe('parentage rules', () => {
  test('refuses an animal with its own grandsire', async () => {
    const grandsire = await addAnimal('Oakley');
    const sire = await addAnimal('Barley', { sireId: grandsire.id });
    const child = await addAnimal('Oakley', { sireId: sire.id });

    await expect(mergePair(child, grandsire)).rejects.toMatchObject({ failure: { code: 'mergeAncestor' } });
  });

  test('refuses the two parents of one animal', async () => {
    const sire = await addAnimal('Ash');
    const dam = await addAnimal('Ash');
    await addAnimal('Kit', { sireId: sire.id, damId: dam.id });

    await expect(mergePair(sire, dam)).rejects.toMatchObject({ failure: { code: 'mergeMates' } });
  });

  test.each([
    ['sex', { sex: 'female' }, 'femaleSire'],
    ['birth date', { birthDate: '2026' }, 'bornAfterOffspring'],
  ])("refuses a %s that contradicts the duplicate's offspring", async (_title, fields, code) => {
    const duplicate = await addAnimal('Oakley');
    await addAnimal('Barley', { sireId: duplicate.id, birthDate: '2024' });

    await expect(mergePair(await addAnimal('Oakley', fields), duplicate)).rejects.toMatchObject({ failure: { code } });
  });
});
