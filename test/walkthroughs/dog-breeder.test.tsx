// A dog breeder, in German, imports a studbook, merges a duplicate, picks a stud and exports the trial pedigree.
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { GERMAN_LOCALE } from '../builders';
import { renderApp } from '../render-app';
import { createTestServices } from '../services/create-test-services';

/** "Ch. Arko" is Arko, so Balu is Amsel's half brother. Cäsar is unrelated but 30 years old, which leaves Dux. */
const STUDBOOK = `Name;Geschlecht;Wurftag;Vater;Mutter
Arko;R;14.03.2018;unbekannt;unbekannt
Amsel;H;05.07.2023;Ch. Arko;Senta
Balu;R;21.09.2022;Arko;Tessa
Cäsar;R;17.02.1996;Odin;Ulme
Dux;R;30.04.2021;Pascha;Vroni
Senta;H;19.11.2019;unbekannt;unbekannt`;

async function importStudbook() {
  const services = createTestServices();
  services.appEnvironment.setDeviceLocale(GERMAN_LOCALE);
  services.documentPicker.setNextDocument('Zuchtbuch.csv', STUDBOOK);
  const { user, pressDialogButton } = await renderApp(services);
  async function pressButtons(...names) {
    for (const name of names) await user.press(await screen.findByRole('button', { name }));
  }

  await pressButtons('Importieren', 'Datei wählen', 'Hund', 'Vorschau', '12 Tiere importieren');
  await pressButtons('Premium kaufen', 'Weiter');
  await screen.findByText('Import fertig');
  return { services, pressButtons, pressDialogButton };
}

test('exports the trial pedigree with the least related stud of breeding age', async () => {
  const { services, pressButtons, pressDialogButton } = await importStudbook();

  await pressButtons(/^Mögliche Dubletten/, 'Vergleichen', 'Tiere zusammenführen');
  await pressDialogButton('Zusammenführen');
  await screen.findByText('Keine Dubletten gefunden');
  await pressButtons('Zurück', 'Tiere anzeigen', /^Amsel/, 'Partner finden', 'Unter 10 Jahren');
  await screen.findByText('Amsel × Dux');
  await pressButtons('Test-Ahnentafel', 'PDF-Export', 'PDF teilen');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Amsel × Dux.pdf' }]));
});

test('does not return to onboarding after the import', async () => {
  await importStudbook();

  act(() => router.back());

  expect(await screen.findByRole('button', { name: /^Amsel/ })).toBeOnTheScreen();
});
