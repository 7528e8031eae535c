import { createTestCollection, US_LOCALE } from '../../../test/builders';
import { addPedigree, createTestLocalizer, LONGEST_NAMES } from '../../../test/certificate-builders';
import { readPdf } from '../../../test/read-pdf';
import { createChromiumPdfPrinter } from '../../../test/services/chromium-pdf-printer';
import { sales } from '../../database/schema';
import { prepareCertificate } from './prepare-certificate';
import { sharePages } from './share-pdf';

/** Shares the certificates of `animals` as one real PDF, and returns its contents. */
async function exportPdf(services, animals, { generationCount = 3, language = 'en' } = {}) {
  const localizer = createTestLocalizer(language);
  const certificates = await Promise.all(
    animals.map(({ id }) => prepareCertificate(services, localizer, { animalId: id, generationCount })),
  );
  const pdfPrinter = createChromiumPdfPrinter(services.fileStore);
  await sharePages({ ...services, pdfPrinter }, localizer, {
    title: animals[0].name,
    pages: certificates.map(({ page }) => page),
  });
  return readPdf(services.shareSheet.sharedFiles[0].bytes);
}

describe.each([
  ['A4', undefined, { pageWidthPoints: 842, pageHeightPoints: 595 }],
  ['Letter', US_LOCALE, { pageWidthPoints: 792, pageHeightPoints: 612 }],
])('on %s', (_, deviceLocale, expectedSize) => {
  test.each([3, 4, 5])('%i generations print on one landscape page', async (generationCount) => {
    const { services, addAnimal } = await createTestCollection({ deviceLocale });
    const animal = await addPedigree(addAnimal, generationCount, { name: LONGEST_NAMES.Latin });

    expect(await exportPdf(services, [animal], { generationCount })).toMatchObject({ pageCount: 1, ...expectedSize });
  });
});

test('prints all 62 ancestors of 5 generations in pedigree order', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addPedigree(addAnimal, 5);

  const { text } = await exportPdf(services, [animal], { generationCount: 5 });

  expect(text.match(/Animal \d+/g)).toEqual(Array.from({ length: 63 }, (_, index) => `Animal ${index + 1}`));
});

test('prints one page for each certificate', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animals = [await addAnimal('Acorn'), await addAnimal('Damson'), await addAnimal('Fennel')];

  expect(await exportPdf(services, animals)).toMatchObject({ pageCount: 3 });
});

test.each(['<b>&"', 'Жемчужина', '桜吹雪号'])('prints the name %s as typed', async (name) => {
  const { services, addAnimal } = await createTestCollection();
  const sire = await addAnimal(name);

  const { text } = await exportPdf(services, [await addAnimal('Clover', { sireId: sire.id })]);

  expect(text).toContain(`SIRE ${name}`);
});

test('prints translation syntax in a registration number as typed', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addPedigree(addAnimal, 1, { registrationNo: '$t(common.ok) {{a}} $&' });

  expect((await exportPdf(services, [animal])).text).toContain('Reg. $t(common.ok) {{a}} $&');
});

test('prints in the language of the app', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addPedigree(addAnimal, 1);

  const { text } = await exportPdf(services, [animal], { language: 'de' });

  expect(text).toMatch(/Tierart Kaninchen .*VATER Animal 2 .*GROSSVATER Unbekannt .*Unterschrift/);
});

test('omits private notes', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addPedigree(addAnimal, 1, { notes: 'Bites' });

  expect((await exportPdf(services, [animal])).text).not.toContain('Bites');
});

test('omits sale details', async () => {
  const { services, addAnimal } = await createTestCollection();
  const animal = await addAnimal('Clover');
  const sale = { status: 'sold', priceMinor: 8700, currency: 'GBP', buyerNote: 'Unpaid' };
  await services.database.runTransaction((transaction) =>
    transaction.insert(sales).values({ ...sale, animalId: animal.id, statusChangedAt: animal.createdAt }),
  );

  expect((await exportPdf(services, [animal])).text).not.toMatch(/87|Unpaid/);
});

test('keeps the first file when an animal is shared twice', async () => {
  const { services, addAnimal } = await createTestCollection();
  const localizer = createTestLocalizer();
  const animal = await addAnimal('Clover');
  const { page } = await prepareCertificate(services, localizer, { animalId: animal.id, generationCount: 3 });

  await sharePages(services, localizer, { title: 'Clover', pages: [page] });
  await sharePages(services, localizer, { title: 'Clover', pages: [page, page] });

  const [firstFile] = services.shareSheet.sharedFiles;
  expect(await services.fileStore.readBytes(firstFile.path)).toEqual(firstFile.bytes);
});
