import { inArray } from 'drizzle-orm';

import { trees } from '../../src/database/schema';
import { updateSettings } from '../../src/database/settings-queries';
import { selectAllSpecies } from '../../src/database/species-queries';
import { insertTree } from '../../src/database/tree-queries';
import type { IsoDate } from '../../src/domain/dates/iso-date';
import { requireRecord } from '../../src/domain/failures/failure';
import { dismissBackupReminder } from '../../src/operations/backup/backup-state';
import { getToday } from '../../src/operations/current-time';
import type { DatabaseSession } from '../../src/services/database';
import type { Services } from '../../src/services/services';
import { DOG_TREE } from './data/dog-tree';
import { PYTHON_TREE } from './data/python-tree';
import { RABBIT_TREE } from './data/rabbit-tree';
import { insertSampleAnimals, insertSampleCustomFields, insertSampleSales } from './insert-sample-animals';
import { insertSampleBreeding } from './insert-sample-breeding';
import { insertSamplePhotos, writeSamplePhotoFiles } from './insert-sample-photos';
import { insertSampleTags } from './insert-sample-tags';
import { shiftToTimestamp } from './sample-dates';
import { type SampleTree, toSampleId } from './sample-tree';

const SAMPLE_TREES = [RABBIT_TREE, DOG_TREE, PYTHON_TREE];

const BREEDER_PROFILE = {
  breederName: 'Eleanor Whitcombe',
  kennelName: 'Willowbrook Rabbitry',
  breederAddress: '4 Orchard Lane, Little Wenbury, Shropshire',
  breederContact: '01632 960148 · eleanor@example.com',
};

async function hasSampleTree(session: DatabaseSession): Promise<boolean> {
  const treeIds = SAMPLE_TREES.map((tree) => toSampleId(tree.key));
  return (await session.$count(trees, inArray(trees.id, treeIds))) > 0;
}

async function insertSampleTree(transaction: DatabaseSession, tree: SampleTree, today: IsoDate): Promise<void> {
  const allSpecies = await selectAllSpecies(transaction);
  const speciesId = requireRecord(allSpecies.find((species) => species.builtInKey === tree.speciesKey)).id;
  await insertTree(transaction, {
    id: toSampleId(tree.key),
    name: tree.name,
    defaultSpeciesId: speciesId,
    createdAt: shiftToTimestamp(tree.createdDate, today),
  });
  const insertion = { transaction, tree, speciesId, today };
  await insertSampleAnimals(insertion);
  await insertSampleCustomFields(insertion);
  await insertSampleSales(insertion);
  await insertSampleBreeding(insertion);
}

/**
 * Adds the sample trees to the open database, unless one of them exists. It bypasses the free limits and leaves the
 * entitlement unchanged.
 */
export async function loadSampleCollection(services: Services): Promise<void> {
  await services.database.runTransaction(async (transaction) => {
    if (await hasSampleTree(transaction)) return;

    for (const tree of SAMPLE_TREES) await insertSampleTree(transaction, tree, getToday(services));
    await insertSampleTags(transaction);
    await insertSamplePhotos(transaction);
    await updateSettings(transaction, {
      ...BREEDER_PROFILE,
      hasCompletedOnboarding: true,
      activeTreeId: toSampleId(RABBIT_TREE.key),
    });
    await writeSamplePhotoFiles(services);
    await dismissBackupReminder(services);
  });
}
