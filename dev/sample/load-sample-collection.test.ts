import { animals, breedingPlans, milestoneCompletions, photos } from '../../src/database/schema';
import { parseAnimalFields } from '../../src/domain/animals/animal-input';
import { toLocalNoon } from '../../src/domain/dates/iso-date';
import { checkChangedParentage } from '../../src/operations/animals/check-parentage';
import { getAnimalDetail } from '../../src/operations/animals/get-animal-detail';
import { hasPremium } from '../../src/operations/premium/entitlement';
import { getSettings } from '../../src/operations/settings/get-settings';
import { startApp } from '../../src/operations/startup/start-app';
import { deleteTree } from '../../src/operations/trees/delete-tree';
import { listTrees } from '../../src/operations/trees/list-trees';
import { createTestServices, disposeTestServices } from '../../test/services/create-test-services';
import { loadSampleCollection } from './load-sample-collection';

async function createSampleServices(today = '2027-01-08') {
  const services = createTestServices();
  services.clock.setCurrentTime(toLocalNoon(today));
  await startApp(services);
  await loadSampleCollection(services);
  return services;
}

function selectRows(services, table) {
  return services.database.runQuery((session) => session.select().from(table).all());
}

async function getAnimalCountsByTreeName(services) {
  return Object.fromEntries((await listTrees(services)).map((tree) => [tree.name, tree.animalCount]));
}

async function findInvalidAnimals(services, today) {
  const invalidAnimals = [];
  for (const animal of await selectRows(services, animals)) {
    // Only changed fields are checked, so this previous state makes every parentage check run.
    const previousAnimal = { ...animal, treeId: 'other', sireId: null, damId: null };
    try {
      parseAnimalFields(animal, today);
      await services.database.runQuery((session) => checkChangedParentage(session, previousAnimal, animal));
    } catch (error) {
      invalidAnimals.push({ id: animal.id, error });
    }
  }
  return invalidAnimals;
}

const EXPECTED_ANIMAL_COUNTS = { 'Holland Lops': 48, 'Willowbrook Cavaliers': 22, 'Ball Pythons': 10 };

afterEach(disposeTestServices);

test.each(['2027-01-08', '2026-12-31', '2032-02-29'])(
  'every animal satisfies the validation rules when loaded on %s',
  async (today) => {
    const services = await createSampleServices(today);

    expect(await findInvalidAnimals(services, today)).toEqual([]);
  },
);

test('creates three trees', async () => {
  const services = await createSampleServices();

  expect(await getAnimalCountsByTreeName(services)).toEqual(EXPECTED_ANIMAL_COUNTS);
});

test('completes onboarding with the rabbit tree active', async () => {
  const services = await createSampleServices();

  expect(await getSettings(services)).toMatchObject({ hasCompletedOnboarding: true, activeTreeId: 'sample-rabbits' });
});

test('does not grant premium', async () => {
  const services = await createSampleServices();

  expect(await hasPremium(services)).toBe(false);
});

test('adds nothing when the collection is already loaded', async () => {
  const services = await createSampleServices();

  await loadSampleCollection(services);

  expect(await getAnimalCountsByTreeName(services)).toEqual(EXPECTED_ANIMAL_COUNTS);
});

test('loads again after every sample tree is deleted', async () => {
  const services = await createSampleServices();
  for (const tree of await listTrees(services)) await deleteTree(services, tree.id);

  await loadSampleCollection(services);

  expect(await getAnimalCountsByTreeName(services)).toEqual(EXPECTED_ANIMAL_COUNTS);
});

test('moves dates with the clock', async () => {
  const services = await createSampleServices('2027-01-18');

  expect((await getAnimalDetail(services, 'sample-clover')).birthDate).toBe('2025-03-24');
});

test('keeps the precision of a year-only date', async () => {
  const services = await createSampleServices('2028-06-01');

  expect((await getAnimalDetail(services, 'sample-pippin')).birthDate).toBe('2025');
});

test('includes a name of the maximum length', async () => {
  const services = await createSampleServices();

  expect((await getAnimalDetail(services, 'sample-duke')).name).toHaveLength(80);
});

test('links animals to their birth litter', async () => {
  const services = await createSampleServices();

  const littermates = (await selectRows(services, animals)).filter((row) => row.litterId === 'sample-litter-clover');

  expect(littermates.map((animal) => animal.name)).toEqual(['Acorn', 'Damson', 'Quince']);
});

test('includes a plan in every status', async () => {
  const services = await createSampleServices();

  const statuses = new Set((await selectRows(services, breedingPlans)).map((plan) => plan.status));

  expect(statuses).toEqual(new Set(['planned', 'mated', 'pregnant', 'delivered', 'failed', 'cancelled']));
});

test('completes only the past milestones of a plan', async () => {
  const services = await createSampleServices();

  const completions = await selectRows(services, milestoneCompletions);

  expect(completions.filter((completion) => completion.planId === 'sample-plan-pregnant')).toMatchObject([
    { milestoneId: 'sample-pregnancy-check', completedDate: '2026-12-26' },
  ]);
});

test.each(['photos', 'thumbnails'])('writes one file per photo row to the %s directory', async (directoryName) => {
  const services = await createSampleServices();

  const fileNames = await services.fileStore.listDirectory(`${services.database.getDataDirectory()}/${directoryName}`);

  expect(fileNames).toHaveLength(37);
  expect(fileNames.sort()).toEqual((await selectRows(services, photos)).map((photo) => photo.fileName).sort());
});
