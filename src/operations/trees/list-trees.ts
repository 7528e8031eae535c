import { selectTreeSummaries } from '../../database/tree-queries';
import type { TreeSummary } from '../../domain/trees/tree';
import type { Services } from '../../services/services';

export function listTrees(services: Services): Promise<TreeSummary[]> {
  return services.database.runQuery(selectTreeSummaries);
}
