import { loadSampleCollection } from '../../../dev/sample/load-sample-collection';
import { createTestCollection } from '../../../test/builders';
import { importFile } from '../../../test/import-file';
import { computeInbreedingCoefficients } from '../../domain/genetics/inbreeding';
import { UNMONITORED } from '../../domain/progress';
import { listAnimals } from '../animals/list-animals';
import { getPedigreeFileContents, sharePedigreeFile } from './share-pedigree-file';

async function createPedigreeFile(services, animalId) {
  await sharePedigreeFile(services, UNMONITORED, animalId);
  return services.shareSheet.sharedFiles.at(-1).bytes;
}

/** Returns the animals of a buyer who imported the files of two half siblings. */
async function buyHalfSiblings() {
  const seller = await createTestCollection();
  const buyer = await createTestCollection();
  const grandsire = await seller.addAnimal('Bracken');
  const sire = await seller.addAnimal('Oakley', { sireId: grandsire.id });
  for (const name of ['Barley', 'Hazel']) {
    const { id } = await seller.addAnimal(name, { sireId: sire.id });
    await importFile(buyer.services, {
      contents: await createPedigreeFile(seller.services, id),
      treeId: buyer.tree.id,
    });
  }
  return await listAnimals(buyer.services, { treeId: buyer.tree.id });
}

test('marks only the ancestors as not mine', async () => {
  const animals = await buyHalfSiblings();

  expect(animals.filter(({ isExternal }) => isExternal).map(({ name }) => name)).toEqual(['Bracken', 'Oakley']);
});

test('keeps the COI of a mating between two bought half siblings', async () => {
  const animals = await buyHalfSiblings();
  const [sire, dam] = animals.filter(({ isExternal }) => !isExternal);

  expect(computeInbreedingCoefficients([...animals, { id: 'kit', sireId: sire.id, damId: dam.id }]).get('kit')).toBe(
    0.125,
  );
});

test('lists the ancestors by generation', async () => {
  const { services, addAnimal } = await createTestCollection();
  const sire = await addAnimal('Oakley');
  const grandsire = await addAnimal('Bracken');
  const dam = await addAnimal('Hazel', { sireId: grandsire.id });
  const kit = await addAnimal('Clover', { sireId: sire.id, damId: dam.id });

  const { animalIds } = await getPedigreeFileContents(services, kit.id);

  expect(animalIds).toEqual([kit.id, sire.id, dam.id, grandsire.id]);
});

test('has only the columns that a certificate prints', async () => {
  const { services } = await createTestCollection();
  await loadSampleCollection(services);

  const [headerLine] = new TextDecoder().decode(await createPedigreeFile(services, 'sample-fennel')).split('\r\n');

  expect(headerLine.replace(/ {.*?}|"/g, '')).toBe(
    'Name,Sex,Species,Breed,Colour,Born,Not mine,Registration no.,Sire,Dam,Pedigree Tracker ID,Sire ID,Dam ID,Ear number,Weight',
  );
});
