import { createTestCollection, US_LOCALE } from '../../../test/builders';
import { insertKits } from '../../../test/insert-kits';
import { readPdf } from '../../../test/read-pdf';
import { createChromiumPdfPrinter } from '../../../test/services/chromium-pdf-printer';
import { UNMONITORED } from '../../domain/progress';
import { getDefaultPreferences } from '../../domain/settings/settings';
import { createLocalizer } from '../../i18n/localizer';
import { tagAnimals } from '../animals/tag-animals';
import { saveSaleDetails } from '../sales/save-sale-details';
import { setSaleStatus } from '../sales/set-sale-status';
import { saveTag } from '../tags/save-tag';
import { shareReport } from './share-report';

const localizer = createLocalizer(getDefaultPreferences(US_LOCALE), US_LOCALE);
const PRIVATE_TEXTS = ['$45.50', 'Pet only', 'Maya paid', 'Bites'];

async function printReport({ services, tree }, { criteria = {}, privateColumns = [], monitor = UNMONITORED } = {}) {
  await shareReport(services, monitor, localizer, { filter: { ...criteria, treeId: tree.id }, privateColumns });
  return services.shareSheet.sharedFiles[0];
}

/** Returns the text of the document, which the recording printer writes as HTML. */
async function printText(collection, options) {
  const { bytes } = await printReport(collection, options);
  const [, body] = Buffer.from(bytes).toString().split('<body>');
  return body.replace(/(<[^>]*>)+/g, ' ');
}

async function createSaleCollection() {
  const collection = await createTestCollection();
  const { services, addAnimal } = collection;
  const dam = await addAnimal('Hazel', { sex: 'female', registrationNo: 'HL-1788' });
  const { id } = await addAnimal('Acorn', { sex: 'male', damId: dam.id, notes: 'Bites' });
  const tag = await saveTag(services, null, { name: 'Pet only', color: '#1F5740' });
  await tagAnimals(services, [id], { [tag.id]: true });
  await setSaleStatus(services, [id], 'available');
  await saveSaleDetails(services, id, { priceText: '45.50', currency: 'USD', buyerNote: 'Maya paid', saleDate: null });
  return { ...collection, tag };
}

async function createKitCollection(kitCount) {
  const collection = await createTestCollection();
  await insertKits(collection, kitCount);
  return collection;
}

test('prints the summary', async () => {
  expect(await printText(await createSaleCollection())).toContain('2 Animals 1 Males 1 Females 2 Living 1 Available');
});

test.each([
  [[], []],
  [['price'], ['$45.50']],
  [['tags'], ['Pet only']],
  [['buyerNote'], ['Maya paid']],
  [['notes'], ['Bites']],
])('with the private columns %j it prints the private texts %j', async (privateColumns, expectedTexts) => {
  const collection = await createSaleCollection();

  const text = await printText(collection, { privateColumns, criteria: { tagIds: [collection.tag.id] } });

  expect(PRIVATE_TEXTS.filter((privateText) => text.includes(privateText))).toEqual(expectedTexts);
});

test('omits the animals outside the filter', async () => {
  const text = await printText(await createKitCollection(4), { criteria: { sexes: ['female'] } });

  expect(text.match(/Kit \d/g)).toEqual(['Kit 2', 'Kit 4']);
});

test('names a report of the available animals a sale list', async () => {
  const { fileName } = await printReport(await createSaleCollection(), { criteria: { saleStatuses: ['available'] } });

  expect(fileName).toBe('Holland Lops - Sale list.pdf');
});

test('escapes markup in a name', async () => {
  const collection = await createTestCollection();
  await collection.addAnimal('<b>Bold</b>');

  expect(await printText(collection)).toContain('&lt;b&gt;Bold&lt;/b&gt;');
});

test('prints a thumbnail for each of 300 animals', async () => {
  expect((await printText(await createKitCollection(300))).match(/ Ra /g)).toHaveLength(300);
});

test('replaces the thumbnails of 301 animals with a note', async () => {
  const text = await printText(await createKitCollection(301));

  expect(text).toContain('Photos are left out of a list of more than 300 animals.');
  expect(text).not.toContain(' Ra ');
});

test('prints each of 5,000 animals once, in order', async () => {
  const text = await printText(await createKitCollection(5000));

  expect(text.match(/Kit \d+/g)).toEqual(Array.from({ length: 5000 }, (_, index) => `Kit ${index + 1}`));
});

test('refuses 5,001 animals', async () => {
  await expect(printReport(await createKitCollection(5001))).rejects.toMatchObject({
    failure: { code: 'reportTooLarge', limit: 5000 },
  });
});

test('refuses a filter without matches', async () => {
  await expect(printReport(await createTestCollection())).rejects.toMatchObject({ failure: { code: 'reportEmpty' } });
});

test('prints nothing if it is cancelled halfway', async () => {
  const collection = await createKitCollection(60);
  const signal = { aborted: false };
  const monitor = { signal, onProgress: (fraction) => (signal.aborted = fraction > 0.5) };

  await expect(printReport(collection, { monitor })).rejects.toMatchObject({ failure: { code: 'cancelled' } });

  expect(collection.services.pdfPrinter.printedDocuments).toEqual([]);
});

test('the PDF has as many pages as its footer states', async () => {
  const { services, tree } = await createKitCollection(40);
  const pdfPrinter = createChromiumPdfPrinter(services.fileStore);

  const { bytes } = await printReport({ tree, services: { ...services, pdfPrinter } });

  expect(readPdf(bytes)).toMatchObject({ pageCount: 3, text: expect.stringMatching(/Kit 40 .*Page 3 of 3$/) });
});
