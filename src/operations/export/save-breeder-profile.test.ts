import sharp from 'sharp';

import { createTestCollection } from '../../../test/builders';
import { createPhotoFixture } from '../../../test/photo-builders';
import { getPhotoPath } from '../photos/photo-paths';
import { pickLogo } from '../photos/pick-photos';
import { getSettings } from '../settings/get-settings';
import { saveBreederProfile } from './save-breeder-profile';

const PROFILE = {
  kennelName: 'Willowbrook',
  breederName: null,
  breederAddress: null,
  breederContact: null,
  logoFileName: null,
};

test('stores trimmed text', async () => {
  const { services } = await createTestCollection();

  await saveBreederProfile(services, { ...PROFILE, breederAddress: ' 12 Mill Lane\nLudlow\n' });

  expect(await getSettings(services)).toMatchObject({ breederAddress: '12 Mill Lane\nLudlow' });
});

test('clears a field that is saved blank', async () => {
  const { services } = await createTestCollection();
  await saveBreederProfile(services, PROFILE);

  await saveBreederProfile(services, { ...PROFILE, kennelName: ' ' });

  expect(await getSettings(services)).toMatchObject({ kennelName: null });
});

test.each([
  ['kennelName', 60],
  ['breederName', 60],
  ['breederAddress', 120],
  ['breederContact', 120],
])('rejects a %s of more than %i characters', async (field, maxLength) => {
  const { services } = await createTestCollection();

  const saving = saveBreederProfile(services, { ...PROFILE, [field]: 'a'.repeat(maxLength + 1) });

  await expect(saving).rejects.toMatchObject({ issues: [{ field, failure: { code: 'tooLong', maxLength } }] });
});

describe('the logo', () => {
  async function stageTestLogo(services) {
    services.photoPicker.setNextPhotos([await createPhotoFixture(640, 640)]);
    return (await pickLogo(services)).fileName;
  }

  async function createProfileWithLogo() {
    const { services } = await createTestCollection();
    const logoFileName = await stageTestLogo(services);
    await saveBreederProfile(services, { ...PROFILE, logoFileName });
    return { services, logoFileName };
  }

  function listStoredFiles({ database, fileStore }) {
    return fileStore.listDirectory(`${database.getDataDirectory()}/photos`);
  }

  test('is stored as a downscaled PNG with its transparency', async () => {
    const { services, logoFileName } = await createProfileWithLogo();

    const path = services.fileStore.getAbsolutePath(getPhotoPath(services.database.getDataDirectory(), logoFileName));

    expect(await sharp(path).metadata()).toMatchObject({ format: 'png', hasAlpha: true, width: 320 });
  });

  test('keeps its file when only the text changes', async () => {
    const { services, logoFileName } = await createProfileWithLogo();

    await saveBreederProfile(services, { ...PROFILE, breederName: 'Hannah', logoFileName });

    expect(await listStoredFiles(services)).toEqual([logoFileName]);
  });

  test('replaces the file of the previous logo', async () => {
    const { services } = await createProfileWithLogo();
    const logoFileName = await stageTestLogo(services);

    await saveBreederProfile(services, { ...PROFILE, logoFileName });

    expect(await listStoredFiles(services)).toEqual([logoFileName]);
  });

  test('leaves no file when it is removed', async () => {
    const { services } = await createProfileWithLogo();

    await saveBreederProfile(services, PROFILE);

    expect(await listStoredFiles(services)).toEqual([]);
  });

  test('stays unchanged when storage is full', async () => {
    const { services, logoFileName } = await createProfileWithLogo();
    const newProfile = { ...PROFILE, logoFileName: await stageTestLogo(services) };
    services.fileStore.isStorageFull = true;

    await expect(saveBreederProfile(services, newProfile)).rejects.toMatchObject({ failure: { code: 'storageFull' } });

    expect(await getSettings(services)).toMatchObject({ logoFileName });
  });
});
