import { createTestCollection } from '../../../test/builders';
import { addPedigree, createTestLocalizer, LONGEST_NAMES } from '../../../test/certificate-builders';
import { UNMONITORED } from '../../domain/progress';
import { savePreferences } from '../settings/save-preferences';
import { shareCertificates } from './share-certificates';

function shareAnimals(services, animals, monitor = UNMONITORED) {
  const request = { animalIds: animals.map(({ id }) => id), title: 'Spring litter' };
  return shareCertificates(services, monitor, createTestLocalizer(), request);
}

test('prints the animals in the requested order', async () => {
  const { services, addAnimal } = await createTestCollection();

  await shareAnimals(services, [await addAnimal('Kit 2'), await addAnimal('Kit 1')]);

  expect(services.pdfPrinter.printedDocuments[0].html.match(/Kit \d/g)).toEqual(['Kit 2', 'Kit 1']);
});

test('shares one file that is named after the title', async () => {
  const { services, addAnimal } = await createTestCollection();

  await shareAnimals(services, [await addAnimal('Kit 1'), await addAnimal('Kit 2')]);

  expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Spring litter.pdf' }]);
});

test('stops when it is cancelled', async () => {
  const { services, addAnimal } = await createTestCollection();

  const sharing = shareAnimals(services, [await addAnimal('Kit 1')], { ...UNMONITORED, signal: { aborted: true } });

  await expect(sharing).rejects.toMatchObject({ failure: { code: 'cancelled' } });
});

test('names the animal whose certificate does not fit', async () => {
  const { services, addAnimal } = await createTestCollection();
  const name = LONGEST_NAMES.Japanese;
  const animal = await addPedigree(addAnimal, 5, { name, breed: name, color: name, registrationNo: '0'.repeat(40) });
  await savePreferences(services, { defaultGenerationCount: 5 });

  await expect(shareAnimals(services, [animal])).rejects.toMatchObject({
    failure: { code: 'certificateOverflow', name },
  });
});
