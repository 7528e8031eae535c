import { screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import { getSettings } from '../../operations/settings/get-settings';

async function renderSettings(collectionOptions) {
  const { services } = await createTestCollection(collectionOptions);
  return { services, ...(await renderApp(services, '/settings')) };
}

test('shows how many of the free animals are used', async () => {
  await renderSettings({ isPremium: false, animalCount: 4 });

  expect(screen.getByText('4 of 6 animals. Get more with Premium.')).toBeOnTheScreen();
});

test('says when all free animals are used', async () => {
  await renderSettings({ isPremium: false, animalCount: 6 });

  expect(screen.getByText('You’ve used all 6 free animals.')).toBeOnTheScreen();
});

test('shows premium as active after a purchase from the status line', async () => {
  const { user } = await renderSettings({ isPremium: false });

  await user.press(screen.getByRole('button', { name: /Free version/ }));
  await user.press(await screen.findByRole('button', { name: 'Buy Premium' }));
  await user.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

test('applies a language at once', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: /Language/ }));
  await user.press(await screen.findByRole('radio', { name: 'Nederlands' }));

  expect(await screen.findByRole('heading', { name: 'Instellingen' })).toBeOnTheScreen();
});

test.each([
  ['31/03/2026', 'dayMonthYear'],
  ['03/31/2026', 'monthDayYear'],
  ['2026-03-31', 'yearMonthDay'],
])('saves the date format with the example %s as %s', async (example, dateFormat) => {
  const { user, services } = await renderSettings();

  await user.press(screen.getByRole('button', { name: /31 Mar 2026/ }));
  await user.press(await screen.findByRole('radio', { name: new RegExp(example) }));
  await screen.findByRole('button', { name: new RegExp(example) });

  expect(await getSettings(services)).toMatchObject({ dateFormat });
});

test.each([
  ['lb', { weightUnit: 'lb' }],
  ['5', { defaultGenerationCount: 5 }],
])('saves the option "%s" as %o', async (name, expectedSettings) => {
  const { user, services } = await renderSettings();

  await user.press(screen.getByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });

  expect(await getSettings(services)).toMatchObject(expectedSettings);
});

test('opens the breeder profile', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByRole('button', { name: /Breeder profile/ }));

  expect(await screen.findByRole('heading', { name: 'Breeder profile' })).toBeOnTheScreen();
});

test('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

test('shows every section in order', async () => {
  await renderSettings({ animalCount: 1 });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Settings',
    'Your data',
    'Tree “Holland Lops”',
    'Animal records',
    'Pedigrees and certificates',
    'Language and formats',
    'About',
  ]);
});
