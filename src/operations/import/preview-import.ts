import type { ImportPlan } from '../../domain/import/plan-import';
import type { LimitKind } from '../../domain/premium/limits';
import type { ProgressMonitor } from '../../domain/progress';
import { parseTreeName } from '../../domain/trees/tree-input';
import type { Services } from '../../services/services';
import { readAllowance } from '../premium/allowance';
import { type ImportRequest, prepareImport } from './prepare-import';

export interface ImportPreview {
  readonly request: ImportRequest;
  readonly plan: ImportPlan;
  /** The free limit that the import would exceed. */
  readonly exceededLimit: Extract<LimitKind, 'animals' | 'trees'> | null;
}

/** Returns what `importAnimals` would write. A preview is never limited. */
export async function previewImport(
  services: Services,
  monitor: ProgressMonitor,
  request: ImportRequest,
): Promise<ImportPreview> {
  if (request.treeId === null) parseTreeName(request.newTreeName);
  return services.database.runQuery(async (session) => {
    const plan = await prepareImport(services, session, request, monitor);
    if (plan.newAnimals.length > (await readAllowance(services, session, 'animals'))) {
      return { request, plan, exceededLimit: 'animals' };
    }
    const exceedsTreeLimit = request.treeId === null && (await readAllowance(services, session, 'trees')) === 0;
    return { request, plan, exceededLimit: exceedsTreeLimit ? 'trees' : null };
  });
}
