import { updateSettings } from '../../database/settings-queries';
import { insertSpecies } from '../../database/species-queries';
import { selectTree } from '../../database/tree-queries';
import { requireRecord } from '../../domain/failures/failure';
import { groupByKey } from '../../domain/import/group-by-key';
import type { ImportPlan } from '../../domain/import/plan-import';
import { createStepMonitor, type ProgressMonitor, reportProgress } from '../../domain/progress';
import type { Tree } from '../../domain/trees/tree';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { assertAllowance } from '../premium/allowance';
import { writeNewTree } from '../trees/create-tree';
import { type ImportRequest, prepareImport } from './prepare-import';
import { writeImportPlan } from './write-import-plan';

export interface ImportResult extends Pick<ImportPlan, 'warnings' | 'skippedRows'> {
  readonly treeId: string;
  readonly treeName: string;
  readonly newCount: number;
  readonly matchedCount: number;
}

function findCommonestSpeciesId({ newAnimals }: ImportPlan): string {
  const groups = [...groupByKey(newAnimals, ({ speciesId }) => speciesId)];
  return requireRecord(groups.sort(([, first], [, second]) => second.length - first.length)[0])[0];
}

/** Makes the destination tree active, after creating it if it is new. */
async function writeDestination(
  services: Services,
  transaction: DatabaseSession,
  { treeId, newTreeName }: ImportRequest,
  plan: ImportPlan,
): Promise<Tree> {
  if (treeId === null) {
    return writeNewTree(services, transaction, { name: newTreeName, defaultSpeciesId: findCommonestSpeciesId(plan) });
  }
  const tree = requireRecord(await selectTree(transaction, treeId));
  await updateSettings(transaction, { activeTreeId: tree.id });
  return tree;
}

/** Plans again and writes in one transaction, so a stale preview, a failure or Cancel leaves nothing half done. */
export function importAnimals(
  services: Services,
  monitor: ProgressMonitor,
  request: ImportRequest,
): Promise<ImportResult> {
  return services.database.runTransaction(async (transaction) => {
    const plan = await prepareImport(services, transaction, request, createStepMonitor(monitor, 0, 0.4));
    await assertAllowance(services, transaction, 'animals', plan.newAnimals.length);
    if (plan.newSpecies.length > 0) await insertSpecies(transaction, [...plan.newSpecies]);
    const tree = await writeDestination(services, transaction, request, plan);
    await writeImportPlan(services, transaction, { plan, treeId: tree.id }, createStepMonitor(monitor, 0.4, 1));
    await reportProgress(monitor, 1);
    return {
      treeId: tree.id,
      treeName: tree.name,
      newCount: plan.newAnimals.length,
      matchedCount: plan.matches.length,
      warnings: plan.warnings,
      skippedRows: plan.skippedRows,
    };
  });
}
