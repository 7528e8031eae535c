import { createTestCollection } from '../../../test/builders';
import { addRabbitFields, createTestLocalizer, setCustomValues } from '../../../test/certificate-builders';
import { addTestPhotos, createPhotoFixture } from '../../../test/photo-builders';
import { deletePhotoFiles } from '../photos/delete-photo-files';
import { getThumbnailPath } from '../photos/photo-paths';
import { pickLogo } from '../photos/pick-photos';
import { getSettings } from '../settings/get-settings';
import { savePreferences } from '../settings/save-preferences';
import { prepareCertificate } from './prepare-certificate';
import { saveBreederProfile } from './save-breeder-profile';

let services;
let tree;
let addAnimal;

beforeEach(async () => {
  ({ services, tree, addAnimal } = await createTestCollection());
});

async function describeCertificate(subject) {
  const request = { ...subject, generationCount: 4 };
  const { page, incompleteAnimals } = await prepareCertificate(services, createTestLocalizer(), request);
  return {
    text: page.elements.flatMap((element) => element.text ?? []).join(' '),
    imageUris: page.elements.flatMap((element) => element.dataUri ?? []),
    missingFields: incompleteAnimals.map(({ name, missingFields }) => [
      name,
      ...missingFields.map(({ label }) => label),
    ]),
  };
}

async function addHalfSiblings() {
  const grandsire = await addAnimal('Oakley');
  const sire = await addAnimal('Barley', { sireId: grandsire.id });
  const dam = await addAnimal('Hazel', { sireId: grandsire.id });
  return { sireId: sire.id, damId: dam.id };
}

describe('images', () => {
  test('an ancestor is printed with its thumbnail', async () => {
    const sire = await addAnimal('Barley');
    const [{ fileName }] = await addTestPhotos(services, sire.id);
    await services.fileStore.writeBytes(
      getThumbnailPath(services.database.getDataDirectory(), fileName),
      Uint8Array.of(1, 2, 3),
    );
    const animal = await addAnimal('Clover', { sireId: sire.id });

    expect((await describeCertificate({ animalId: animal.id })).imageUris).toEqual(['data:image/jpeg;base64,AQID']);
  });

  test('a missing photo file prints the species initials', async () => {
    const animal = await addAnimal('Clover');
    const [{ fileName }] = await addTestPhotos(services, animal.id);
    await deletePhotoFiles(services, [fileName]);

    expect((await describeCertificate({ animalId: animal.id })).text).toContain('Clover Ra Species');
  });

  test('the logo is printed', async () => {
    services.photoPicker.setNextPhotos([await createPhotoFixture()]);
    const { fileName } = await pickLogo(services);
    await saveBreederProfile(services, { ...(await getSettings(services)), logoFileName: fileName });

    const { imageUris } = await describeCertificate({ animalId: (await addAnimal('Clover')).id });

    expect(imageUris).toEqual([expect.stringMatching(/^data:image\/png;base64,iVBORw0KGgo/)]);
  });
});

describe('custom fields', () => {
  beforeEach(() => addRabbitFields(services, tree.defaultSpeciesId));

  test('a weight is printed in the preferred unit', async () => {
    const animal = await addAnimal('Clover');
    await setCustomValues(services, animal.id, { weight: '1899.42' });
    const localizer = { ...createTestLocalizer(), weightUnit: 'lb' };

    const { page } = await prepareCertificate(services, localizer, { animalId: animal.id, generationCount: 3 });

    expect(page.elements).toContainEqual(expect.objectContaining({ text: '4 lb 3 oz' }));
  });

  test('a field without showOnCertificate is not printed', async () => {
    const animal = await addAnimal('Clover');
    await setCustomValues(services, animal.id, { temperament: 'Bites' });

    expect((await describeCertificate({ animalId: animal.id })).text).not.toContain('Bites');
  });

  test('only the missing fields of incomplete animals are listed', async () => {
    const sire = await addAnimal('Barley');
    const animal = await addAnimal('Clover', { sireId: sire.id });
    await setCustomValues(services, sire.id, { earNumber: 'WB02' });
    await setCustomValues(services, animal.id, { earNumber: 'WB14', weight: '1620' });

    expect((await describeCertificate({ animalId: animal.id })).missingFields).toEqual([['Barley', 'Weight']]);
  });

  test('a repeated ancestor is listed once', async () => {
    const animal = await addAnimal('Clover', await addHalfSiblings());

    const { missingFields } = await describeCertificate({ animalId: animal.id });

    expect(missingFields.map(([name]) => name)).toEqual(['Clover', 'Barley', 'Hazel', 'Oakley']);
  });

  test('an ancestor in generation 4 is not listed', async () => {
    let animal = null;
    for (const name of ['G4', 'G3', 'G2', 'G1', 'G0']) animal = await addAnimal(name, { sireId: animal?.id ?? null });

    const { missingFields } = await describeCertificate({ animalId: animal.id });

    expect(missingFields.map(([name]) => name)).toEqual(['G0', 'G1', 'G2', 'G3']);
  });

  test('a planned litter is not listed', async () => {
    const { missingFields } = await describeCertificate(await addHalfSiblings());

    expect(missingFields.map(([name]) => name)).toEqual(['Barley', 'Hazel', 'Oakley']);
  });
});

describe('the COI', () => {
  test('is omitted by default', async () => {
    const animal = await addAnimal('Clover', await addHalfSiblings());

    expect((await describeCertificate({ animalId: animal.id })).text).not.toContain('COI');
  });

  test('is printed once it is switched on', async () => {
    const animal = await addAnimal('Clover', await addHalfSiblings());
    await savePreferences(services, { showCoiOnCertificate: true });

    expect((await describeCertificate({ animalId: animal.id })).text).toContain('Inbreeding (COI) 12.5%');
  });

  test('is omitted if a parent is unknown', async () => {
    const animal = await addAnimal('Clover', { ...(await addHalfSiblings()), damId: null });
    await savePreferences(services, { showCoiOnCertificate: true });

    expect((await describeCertificate({ animalId: animal.id })).text).not.toContain('COI');
  });
});

describe('a trial pedigree', () => {
  test('is marked as planned', async () => {
    expect((await describeCertificate(await addHalfSiblings())).text).toMatch(
      /^PEDIGREE OF A PLANNED LITTER Hazel × Barley/,
    );
  });

  test('prints the ancestors of both parents', async () => {
    const { text } = await describeCertificate(await addHalfSiblings());

    expect(text).toMatch(/SIRE Barley .*DAM Hazel GRANDSIRE Oakley .*GRANDSIRE Oakley/);
  });
});
