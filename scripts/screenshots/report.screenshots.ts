import { test } from './screenshot-test';

/** Returns SQL that adds `copyCount` copies of Acorn. */
function buildCopySql(idPrefix: string, copyCount: number): string {
  const columns = `tree_id, species_id, sire_id, dam_id, name, sex, breed, color, birth_date,
    is_deceased, is_external, search_key, sort_key, created_at, updated_at`;
  return `
    WITH RECURSIVE copies(number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM copies WHERE number < ${copyCount})
    INSERT INTO animals (id, ${columns})
    SELECT '${idPrefix}' || number, ${columns} FROM copies, animals WHERE id = 'sample-acorn'`;
}

test('collection report', async ({ app, page, t, captureScreen, capturePdf }) => {
  const shareButton = page.getByRole('button', { name: t('certificate.export.share') });

  async function shareAndDismiss(): Promise<void> {
    await shareButton.click();
    await page.getByRole('dialog', { name: 'Share' }).getByRole('button', { name: 'Done' }).click();
  }

  await app.openApp({ hasSample: true, hasPremium: true });
  await page.getByRole('button', { name: t('list.mine'), exact: true }).click();
  await page.getByRole('button', { name: t('list.menu') }).click();
  await page.getByRole('button', { name: t('report.title') }).click();
  await captureScreen('options');
  await page.getByRole('radio', { name: t('report.scope.tree') }).click();
  await capturePdf('tree', shareAndDismiss);

  await page.getByRole('radio', { name: t('report.saleList') }).click();
  await page.getByRole('switch', { name: t('report.private.price') }).click();
  await captureScreen('sale-list');
  await capturePdf('sale-list', shareAndDismiss);

  await page.getByRole('radio', { name: t('report.scope.tree') }).click();
  await app.executeSql(buildCopySql('first', 400));
  await page.getByRole('radio', { name: t('certificate.export.paperSizes.letter') }).click();
  await page.getByRole('img', { name: t('report.preview') }).scrollIntoViewIfNeeded();
  await captureScreen('without-photos');
  await capturePdf('without-photos', shareAndDismiss);

  await app.evaluateWithServices(({ pdfPrinter }) => {
    Object.assign(pdfPrinter, { printToFile: () => new Promise(() => undefined) });
  });
  await app.executeSql(buildCopySql('second', 5000));
  await page.getByRole('radio', { name: t('certificate.export.paperSizes.a4') }).click();
  await page.getByText(t('failures.reportTooLarge', { limit: 5000 })).scrollIntoViewIfNeeded();
  await captureScreen('too-large');
  await page.getByRole('radio', { name: t('report.saleList') }).click();
  await shareButton.click();
  await captureScreen('progress');
});
