import { selectSettings, updateSettings } from '../../database/settings-queries';
import { selectSpecies } from '../../database/species-queries';
import { insertTree } from '../../database/tree-queries';
import { requireRecord } from '../../domain/failures/failure';
import { isWeighedInGrams } from '../../domain/species/species-traits';
import type { Tree, TreeFields } from '../../domain/trees/tree';
import { parseTreeFields } from '../../domain/trees/tree-input';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getTimestamp } from '../current-time';
import { assertAllowance } from '../premium/allowance';

/** Applies only during onboarding, before the keeper can have chosen a unit. */
async function preselectWeightUnit(transaction: DatabaseSession, speciesId: string): Promise<void> {
  if ((await selectSettings(transaction)).hasCompletedOnboarding) return;
  const { builtInKey } = requireRecord(await selectSpecies(transaction, speciesId));
  if (isWeighedInGrams(builtInKey)) await updateSettings(transaction, { weightUnit: 'g' });
}

/** Inserts a tree and makes it active. The first tree also completes onboarding. */
export async function writeNewTree(services: Services, transaction: DatabaseSession, input: TreeFields): Promise<Tree> {
  await assertAllowance(services, transaction, 'trees');
  const tree = {
    ...parseTreeFields(input),
    id: services.cryptography.generateUuid(),
    createdAt: getTimestamp(services),
  };
  await insertTree(transaction, tree);
  await preselectWeightUnit(transaction, tree.defaultSpeciesId);
  await updateSettings(transaction, { activeTreeId: tree.id, hasCompletedOnboarding: true });
  return tree;
}

export function createTree(services: Services, input: TreeFields): Promise<Tree> {
  return services.database.runTransaction((transaction) => writeNewTree(services, transaction, input));
}
