import { UNMONITORED } from '../../src/domain/progress';
import { shareCertificates } from '../../src/operations/export/share-certificates';
import { savePreferences } from '../../src/operations/settings/save-preferences';
import { createTestCollection } from '../builders';
import { addRabbitFields, createTestLocalizer, setCustomValues } from '../certificate-builders';
import { addTestPhotos } from '../photo-builders';
import { readPdf } from '../read-pdf';
import { createChromiumPdfPrinter } from '../services/chromium-pdf-printer';

/** Name, colour, ear number and grams, in the order of pedigree positions 1 to 15. */
const RABBITS = [
  ['Clover', 'Black tortoise', 'WB14', '1620'],
  ['Barley', 'Black tortoise', 'WB02', '1580'],
  ['Hazel', 'Blue tortoise', 'WB07', '1710'],
  ['Oakley', 'Chestnut', 'FH21', '1550'],
  ['Juniper', 'Broken black', 'WB01', '1740'],
  ['Thistle', 'Sable point', 'SC09', '1510'],
  ['Pearl', 'Ruby-eyed white', 'SC04', '1680'],
  ['Bracken', 'Black', 'FH08', '1610'],
  ['Poppy', 'Orange', 'FH11', '1690'],
  ['Flint', 'Broken blue', 'LK03', '1520'],
  ['Maple', 'Opal', 'LK09', '1770'],
  ['Alder', 'Siamese sable', 'SC01', '1490'],
  ['Bramble', 'Smoke pearl', 'SC02', '1660'],
  ['Cobnut', 'Chinchilla', '0007', '1570'],
  ['Daisy', 'Frosty', '0012', '1730'],
];

async function addRabbitWithAncestors(collection, position) {
  if (position > RABBITS.length) return null;
  const [name, color, earNumber, weight] = RABBITS[position - 1];
  const sireId = await addRabbitWithAncestors(collection, 2 * position);
  const damId = await addRabbitWithAncestors(collection, 2 * position + 1);
  const { id } = await collection.addAnimal(`Fernhill’s ${name}`, { color, sireId, damId });
  await setCustomValues(collection.services, id, { earNumber, weight });
  await addTestPhotos(collection.services, id);
  return id;
}

test.each([3, 4, 5])(
  'a rabbit certificate of %i generations has the registry details of 14 ancestors',
  async (generationCount) => {
    const collection = await createTestCollection();
    const services = { ...collection.services, pdfPrinter: createChromiumPdfPrinter(collection.services.fileStore) };
    await savePreferences(services, { defaultGenerationCount: generationCount });
    await addRabbitFields(services, collection.tree.defaultSpeciesId);
    const animalId = await addRabbitWithAncestors(collection, 1);

    await shareCertificates(services, UNMONITORED, createTestLocalizer(), { animalIds: [animalId], title: 'Clover' });

    const text = readPdf(services.shareSheet.sharedFiles[0].bytes).text.replaceAll(' · ', ' ');
    const ancestorText = text.slice(text.indexOf('SIRE'));
    expect(ancestorText.match(/Fernhill’s .+? kg/g)).toEqual([
      'Fernhill’s Barley Black tortoise Ear number WB02 Weight 1.58 kg',
      'Fernhill’s Hazel Blue tortoise Ear number WB07 Weight 1.71 kg',
      'Fernhill’s Oakley Chestnut Ear number FH21 Weight 1.55 kg',
      'Fernhill’s Juniper Broken black Ear number WB01 Weight 1.74 kg',
      'Fernhill’s Thistle Sable point Ear number SC09 Weight 1.51 kg',
      'Fernhill’s Pearl Ruby-eyed white Ear number SC04 Weight 1.68 kg',
      'Fernhill’s Bracken Black Ear number FH08 Weight 1.61 kg',
      'Fernhill’s Poppy Orange Ear number FH11 Weight 1.69 kg',
      'Fernhill’s Flint Broken blue Ear number LK03 Weight 1.52 kg',
      'Fernhill’s Maple Opal Ear number LK09 Weight 1.77 kg',
      'Fernhill’s Alder Siamese sable Ear number SC01 Weight 1.49 kg',
      'Fernhill’s Bramble Smoke pearl Ear number SC02 Weight 1.66 kg',
      'Fernhill’s Cobnut Chinchilla Ear number 0007 Weight 1.57 kg',
      'Fernhill’s Daisy Frosty Ear number 0012 Weight 1.73 kg',
    ]);
  },
);
