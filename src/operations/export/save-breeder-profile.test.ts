import { createTestCollection } from '../../../test/builders';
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
