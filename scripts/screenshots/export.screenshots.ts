import sharp from 'sharp';

import { GENERATION_COUNTS, PAPER_SIZES } from '../../src/domain/settings/settings';
import type { PreviewApp } from '../../test/browser/preview-app';
import { LONGEST_NAMES } from '../../test/certificate-builders';
import { test } from './screenshot-test';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 40 40" fill="none"
  stroke="#1F5740" stroke-width="2" stroke-linecap="round"><circle cx="20" cy="20" r="18"/>
  <path d="M12 29c0-12 6-18 17-18c0 11-5 16-13 15M12 29l10-11"/></svg>`;

/** Opens Export for the sample's Clover, after running `setupStatement` on the sample. */
async function openExport(app: PreviewApp, generationCount: number, setupStatement?: string): Promise<void> {
  await app.openApp({ hasSample: true });
  const animalId = await app.findAnimalId('Clover');
  if (setupStatement) await app.executeSql(setupStatement);
  await app.evaluateWithServices(({ shareSheet }) => {
    Object.assign(shareSheet, { shareFile: () => Promise.resolve() });
  });
  await app.pushRoute(`/export?animalId=${animalId}&generationCount=${generationCount}`);
}

test('certificates', async ({ app, page, t, captureScreen, capturePdf }) => {
  await openExport(app, 3);
  const shareButton = page.getByRole('button', { name: t('certificate.export.share') });
  for (const paperSize of PAPER_SIZES) {
    await page.getByRole('radio', { name: t(`certificate.export.paperSizes.${paperSize}`) }).click();
    for (const generationCount of GENERATION_COUNTS) {
      await page.getByRole('radio', { name: String(generationCount), exact: true }).click();
      await captureScreen(`${paperSize}-${generationCount}-generations`);
      await capturePdf(`${paperSize}-${generationCount}-generations`, () => shareButton.click());
    }
  }
});

for (const script of ['Latin', 'Cyrillic', 'Japanese'] as const) {
  test(`longest ${script} names`, async ({ app, page, t, captureScreen, capturePdf }) => {
    await openExport(app, 5, `UPDATE animals SET name = '${LONGEST_NAMES[script]}'`);
    const name = `longest-${script.toLowerCase()}-names`;
    await capturePdf(name, () => page.getByRole('button', { name: t('certificate.export.share') }).click());
    await captureScreen(name);
  });
}

test('too much text', async ({ app, page, t, captureScreen }) => {
  const text = `'${LONGEST_NAMES.Japanese}'`;
  await openExport(
    app,
    5,
    `UPDATE animals SET name = ${text}, breed = ${text}, color = ${text}, registration_no = substr(${text}, 1, 40)`,
  );
  await page.getByText(t('certificate.export.overflowTitle')).waitFor();
  await captureScreen('too-much-text');
});

test('missing fields', async ({ app, page, t, captureScreen }) => {
  await openExport(app, 3, `DELETE FROM custom_field_values WHERE value LIKE '15%' OR value LIKE 'FH%'`);
  await page.getByText(t('certificate.export.incompleteMessage')).waitFor();
  await captureScreen('missing-fields');
  await page.getByRole('button', { name: /^Barley/ }).click();
  await page.getByRole('button', { name: t('common.save') }).waitFor();
  await captureScreen('missing-field-form');
});

test('trial pedigree with COI', async ({ app, page, t, captureScreen, capturePdf }) => {
  await app.openApp({ hasSample: true });
  await app.pushRoute('/export?sireId=sample-barley&damId=sample-hazel&generationCount=3');
  await page.getByRole('switch', { name: t('certificate.export.printsCoi') }).click();
  await page.getByRole('switch', { name: t('certificate.export.printsCoi'), checked: true }).waitFor();
  await captureScreen('trial-pedigree');
  await capturePdf('trial-pedigree', () => page.getByRole('button', { name: t('certificate.export.share') }).click());
});

test('sharing states', async ({ app, page, t, captureScreen }) => {
  await openExport(app, 4);
  const shareButton = page.getByRole('button', { name: t('certificate.export.share') });
  const okButton = page.getByRole('button', { name: t('common.ok'), exact: true });

  await app.evaluateWithServices(({ pdfPrinter }) => {
    Object.assign(pdfPrinter, { printToFile: () => Promise.reject(new Error('The print service is unavailable.')) });
  });
  await shareButton.click();
  await okButton.waitFor();
  await captureScreen('failure');
  await okButton.click();

  await app.evaluateWithServices(({ pdfPrinter }) => {
    Object.assign(pdfPrinter, { printToFile: () => new Promise(() => undefined) });
  });
  await shareButton.click();
  await captureScreen('busy');
});

test('deleted animal', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true });
  await app.pushRoute('/export?animalId=deleted');
  await page.getByText(t('failures.recordNotFound')).waitFor();
  await captureScreen('deleted-animal');
});

test('breeder profile', async ({ app, page, t, captureScreen, capturePdf }) => {
  await openExport(app, 4);
  const saveButton = page.getByRole('button', { name: t('common.save') });
  await page.getByRole('button', { name: t('certificate.profile.title') }).click();
  await saveButton.waitFor();
  await captureScreen('profile');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('certificate.profile.addLogo') }).click();
  const buffer = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await page.getByText(t('certificate.profile.removeLogo')).waitFor();
  await captureScreen('profile-logo');
  await saveButton.click();
  await saveButton.waitFor({ state: 'detached' });
  await capturePdf('logo', () => page.getByRole('button', { name: t('certificate.export.share') }).click());
  await page.getByRole('button', { name: t('certificate.profile.title') }).click();

  await page.getByLabel(t('certificate.profile.kennelName')).fill(LONGEST_NAMES.Latin);
  await saveButton.click();
  await captureScreen('profile-error');

  for (const field of ['kennelName', 'breederName', 'breederAddress', 'breederContact'] as const) {
    await page.getByLabel(t(`certificate.profile.${field}`), { exact: true }).clear();
  }
  await captureScreen('profile-empty');

  await saveButton.click();
  await saveButton.waitFor({ state: 'detached' });
  await captureScreen('without-profile');
});
