import { screen, waitFor } from 'expo-router/testing-library';

import { setUpChartMocks } from '../pedigree-chart';
import { renderApp } from '../render-app';
import { createTestServices } from '../services/create-test-services';
import { createActions } from '../user-actions';

/** The doe's paper pedigree, column by column. */
const ANCESTOR_NAMES = 'Barley Hazel Oakley Juniper Moss Fern Alder Ivy Birch Poppy Cedar Daisy Elm Tansy'.split(' ');

async function recordDoe({ pressButton, selectOption, typeText }) {
  await typeText('Tree name', 'Holland Lops');
  await pressButton('Rabbit');
  await pressButton('Create first tree');
  await typeText('Name', 'Clover');
  await selectOption('Female');
  await pressButton('Save');
  await pressButton('Clover, Female');
}

async function copyPaperPedigree({ pressButton, typeText }) {
  await pressButton('Pedigree');
  await pressButton('Sire: Unknown');
  for (const [index, name] of ANCESTOR_NAMES.entries()) {
    await screen.findByText(new RegExp(`· ${index} of 30 known$`));
    await typeText('Name', name);
    await pressButton(name === 'Tansy' ? 'Save' : 'Save and next');
    // Fern is the seventh animal, which exceeds the free limit.
    if (name === 'Fern') {
      await pressButton('Buy Premium');
      await pressButton('Continue');
    }
  }
  await pressButton('Back');
}

async function recordMating({ pressButton, typeText }) {
  await pressButton('More actions');
  await pressButton('Plan a mating');
  await pressButton('Choose or add sire');
  await typeText('Search', 'Rowan');
  await pressButton(/^Add “Rowan”/);
  await typeText('Mating date', '8/12/2026');
  await typeText('Gestation days', '31');
  await pressButton('Save');
}

async function recordLitter({ pressButton, typeText }) {
  await pressButton('Record litter');
  await typeText('Born', '4');
  await pressButton('Save');
}

async function sellKit({ pressButton, selectOption }) {
  await pressButton('Clover A1');
  await selectOption('Sales');
  for (const status of ['Reserved', 'Sold']) {
    await selectOption(status);
    await screen.findByRole('radio', { name: status, checked: true });
  }
}

async function shareDocuments({ pressButton }, { sharedFiles }) {
  await pressButton(/^Pedigree certificate/);
  await pressButton('Share PDF');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  await pressButton('Close');
  await pressButton(/^Pedigree file/);
  await pressButton('Share file');
  await waitFor(() => expect(sharedFiles).toHaveLength(2));
}

function listMissingAncestors({ bytes }) {
  const text = Buffer.from(bytes).toString();
  return ['Clover', 'Rowan', ...ANCESTOR_NAMES].filter((name) => !text.includes(name));
}

test('the ancestors of a copied paper pedigree reach the documents of a sold kit', async () => {
  const services = createTestServices();
  setUpChartMocks();
  const actions = createActions((await renderApp(services)).user);

  await recordDoe(actions);
  await copyPaperPedigree(actions);
  await recordMating(actions);
  await recordLitter(actions);
  await sellKit(actions);
  await shareDocuments(actions, services.shareSheet);

  expect(services.shareSheet.sharedFiles.map((file) => [file.fileName, listMissingAncestors(file)])).toEqual([
    ['Clover A1.pdf', []],
    ['Clover A1.csv', []],
  ]);
});
