import { createCleanInstallation } from '../../../test/backup-builders';
import { createTestCollection, findSpeciesId } from '../../../test/builders';
import { getSettings } from '../settings/get-settings';
import { createTree } from './create-tree';

test.each([
  ['ballPython', 'g'],
  ['rabbit', 'kg'],
])('a first tree of the species %s starts with the weight unit %s', async (speciesKey, expectedUnit) => {
  const services = await createCleanInstallation();

  await createTree(services, { name: 'First', defaultSpeciesId: await findSpeciesId(services, speciesKey) });

  expect((await getSettings(services)).weightUnit).toBe(expectedUnit);
});

test('a later tree keeps the weight unit', async () => {
  const { services } = await createTestCollection();

  await createTree(services, { name: 'Morphs', defaultSpeciesId: await findSpeciesId(services, 'ballPython') });

  expect((await getSettings(services)).weightUnit).toBe('kg');
});
