import { screen } from '@testing-library/react-native';

import { createTestCollection } from '../../../test/builders';
import { addCustomField, readCustomValues } from '../../../test/custom-field-builders';
import { getChartTransform, pinchChart, renderPedigree } from '../../../test/pedigree-chart';
import { getPedigree } from '../../operations/pedigree/get-pedigree';
import { savePreferences } from '../../operations/settings/save-preferences';

/** Opens the pedigree of "Clover", a Holland Lop without parents. */
async function renderClover(collection) {
  const { services, addAnimal } = collection ?? (await createTestCollection());
  const clover = await addAnimal('Clover', { breed: 'Holland Lop', birthDate: '2024-03-14' });
  const { user, pressDialogButton } = await renderPedigree(services, clover.id);
  return {
    pressDialogButton,
    pressButton: jest.fn(async (name) => user.press(await screen.findByRole('button', { name }))),
    typeText: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    readAncestors: async () => [...(await getPedigree(services, clover.id, 3)).animalsByPosition.values()].slice(1),
  };
}

function findTitle(name) {
  return screen.findByRole('heading', { name });
}

test('copies 14 ancestors from a paper in 15 taps, within the target of 16', async () => {
  const names = 'Barley Hazel Oakley Juniper Rowan Fern Alder Ivy Birch Poppy Cedar Daisy Elm Tansy'.split(' ');
  const { pressButton, typeText, readAncestors } = await renderClover();

  await pressButton('Sire: Unknown');
  for (const [index, name] of names.entries()) {
    await screen.findByText(new RegExp(`· ${index} of 30 known$`));
    await typeText('Name', name);
    await pressButton(name === 'Tansy' ? 'Save' : 'Save and next');
  }
  await screen.findByLabelText('Dam’s dam’s dam: Tansy');

  expect((await readAncestors()).map(({ name }) => name)).toEqual(names);
  expect(pressButton).toHaveBeenCalledTimes(15);
});

test('offers Done when Save and next completes three generations', async () => {
  const { services, addAnimal } = await createTestCollection();
  const greatGrandsire = await addAnimal('Elm');
  const granddam = await addAnimal('Fern', { sireId: greatGrandsire.id });
  const dam = await addAnimal('Hazel', { damId: granddam.id });
  const clover = await addAnimal('Clover', { damId: dam.id });
  const { user } = await renderPedigree(services, clover.id);

  await user.press(screen.getByRole('button', { name: 'Dam’s dam’s dam: Unknown' }));
  await user.paste(await screen.findByLabelText('Name'), 'Tansy');
  await user.press(screen.getByRole('button', { name: 'Save and next' }));
  await user.press(await screen.findByRole('button', { name: 'Done' }));

  expect(screen).toHavePathname(`/pedigree/${clover.id}`);
});

test('focuses the name when it opens', async () => {
  const { pressButton } = await renderClover();

  await pressButton('Dam: Unknown');

  expect(await screen.findByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('Save and next clears the name input without replacing it, so the keyboard stays open', async () => {
  const { pressButton, typeText } = await renderClover();
  await pressButton('Sire: Unknown');
  await typeText('Name', 'Barley');
  const nameInput = screen.getByLabelText('Name');

  await pressButton('Save and next');
  await findTitle('Dam of Clover');

  expect(nameInput).toBeOnTheScreen();
  expect(nameInput).toHaveDisplayValue('');
});

test('derives the defaults of a new ancestor from its position', async () => {
  const { pressButton, typeText, readAncestors } = await renderClover();
  await pressButton('Dam: Unknown');
  await typeText('Name', 'Hazel');

  await pressButton('Save');
  await screen.findByLabelText('Dam: Hazel');

  expect(await readAncestors()).toMatchObject([
    { sex: 'female', speciesKey: 'rabbit', breed: 'Holland Lop', isExternal: true },
  ]);
});

test('stores optional details only for the ancestor that they were typed for', async () => {
  const { pressButton, typeText, readAncestors } = await renderClover();
  await pressButton('Sire: Unknown');
  await typeText('Name', 'Barley');
  await typeText('Registration no.', 'HL-204');
  await typeText('Colour', 'Blue');
  await typeText('Born', '2022');

  await pressButton('Save and next');
  await findTitle('Dam of Clover');
  await typeText('Name', 'Hazel');
  await pressButton('Save');
  await screen.findByLabelText('Dam: Hazel');

  expect(await readAncestors()).toMatchObject([
    { registrationNo: 'HL-204', color: 'Blue', birthDate: '2022' },
    { registrationNo: null, color: null, birthDate: null },
  ]);
});

test('Skip leaves the position unknown', async () => {
  const { pressButton, readAncestors } = await renderClover();
  await pressButton('Sire: Unknown');

  await pressButton('Skip');
  await findTitle('Dam of Clover');

  expect(await readAncestors()).toEqual([]);
});

test('keeps the zoom after an ancestor is saved', async () => {
  const { pressButton, typeText } = await renderClover();
  await pinchChart(2);
  await pressButton('Sire: Unknown');
  await typeText('Name', 'Barley');

  await pressButton('Save');
  await screen.findByLabelText('Sire: Barley');

  expect(getChartTransform().scale).toBe(2);
});

test('shows a birth date after that of the offspring beside its field', async () => {
  const { pressButton, typeText } = await renderClover();
  await pressButton('Sire: Unknown');
  await typeText('Name', 'Barley');
  await typeText('Born', '2025');

  await pressButton('Save and next');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Must be before the offspring Clover was born (14 Mar 2024).',
  );
});

test('asks before discarding a name that was typed after an earlier save', async () => {
  const { pressButton, typeText, pressDialogButton } = await renderClover();
  await pressButton('Sire: Unknown');
  await typeText('Name', 'Barley');
  await pressButton('Save and next');
  await findTitle('Dam of Clover');
  await typeText('Name', 'Haz');

  await pressButton('Close');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Haz');
});

describe('with Hazel, her sire and his sire already recorded', () => {
  async function linkHazel() {
    const collection = await createTestCollection();
    await savePreferences(collection.services, { defaultGenerationCount: 3 });
    const alder = await collection.addAnimal('Alder', { sex: 'male' });
    const oakley = await collection.addAnimal('Oakley', { sex: 'male', sireId: alder.id });
    const hazel = await collection.addAnimal('Hazel', { sex: 'female', sireId: oakley.id });
    const app = await renderClover(collection);
    await app.pressButton('Dam: Unknown');
    await app.typeText('Name', 'haz');
    await app.pressButton('Hazel, Female');
    await findTitle(/ of Hazel$/);
    return { ...app, hazel };
  }

  test('a suggestion links the existing animal', async () => {
    const { readAncestors, hazel } = await linkHazel();

    expect((await readAncestors())[0].id).toBe(hazel.id);
  });

  test('skips the positions that the linked animal fills', async () => {
    await linkHazel();

    expect(screen.getByRole('heading', { name: 'Dam of Hazel' })).toBeOnTheScreen();
  });

  test('does not offer Save and next at the last empty position', async () => {
    const { pressButton } = await linkHazel();

    await pressButton('Skip');
    await findTitle('Dam of Oakley');

    expect(screen.queryByRole('button', { name: 'Save and next' })).not.toBeOnTheScreen();
  });
});

describe('at the free limit', () => {
  async function saveSeventhAnimal() {
    const app = await renderClover(await createTestCollection({ isPremium: false, animalCount: 5 }));
    await app.pressButton('Sire: Unknown');
    await app.typeText('Name', 'Barley');
    await app.pressButton('Save and next');
    await screen.findByRole('button', { name: /^Buy Premium/ });
    return app;
  }

  test('keeps the typed name when the paywall is closed', async () => {
    const { pressButton } = await saveSeventhAnimal();

    await pressButton('Close');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Barley');
  });

  test('resumes the save after a purchase', async () => {
    const { pressButton, readAncestors } = await saveSeventhAnimal();

    await pressButton(/^Buy Premium/);
    await pressButton('Continue');
    await findTitle('Dam of Clover');

    expect(await readAncestors()).toMatchObject([{ name: 'Barley' }]);
  });
});

describe('custom fields', () => {
  async function saveSireWithEarNumber() {
    const collection = await createTestCollection();
    await addCustomField(collection, 'Ear number', { showOnCertificate: true });
    await addCustomField(collection, 'Call name');
    const { pressButton, typeText, readAncestors } = await renderClover(collection);
    await pressButton('Sire: Unknown');
    await typeText('Name', 'Barley');
    await typeText('Ear number', 'WB02');
    await pressButton('Save and next');
    await screen.findByText(/· 1 of 30 known$/);
    const [sire] = await readAncestors();
    return readCustomValues(collection, sire.id);
  }

  test('saves the value of a certificate field', async () => {
    expect(await saveSireWithEarNumber()).toEqual(['WB02']);
  });

  test('clears the value for the next ancestor', async () => {
    await saveSireWithEarNumber();

    expect(screen.getByLabelText('Ear number')).toHaveDisplayValue('');
  });

  test('saves the value of a field that was added in the sheet for that ancestor only', async () => {
    const collection = await createTestCollection();
    const { pressButton, typeText, readAncestors } = await renderClover(collection);

    await pressButton('Sire: Unknown');
    await typeText('Name', 'Barley');
    await pressButton('Ear number');
    await typeText('Ear number', 'WB02');
    await pressButton('Save and next');
    await screen.findByText(/· 1 of 30 known$/);
    await typeText('Name', 'Hazel');
    await pressButton('Save and next');
    await screen.findByText(/· 2 of 30 known$/);

    const values = await Promise.all((await readAncestors()).map(({ id }) => readCustomValues(collection, id)));
    expect(values).toEqual([['WB02'], []]);
  });

  test('omits a field that certificates do not print', async () => {
    await saveSireWithEarNumber();

    expect(screen.queryByLabelText('Call name')).toBeNull();
  });
});
