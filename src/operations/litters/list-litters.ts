import { selectTreeLitters } from '../../database/litter-queries';
import type { LitterSummary } from '../../domain/breeding/litter';
import type { PageRange } from '../../domain/page-range';
import type { Services } from '../../services/services';
import { attachPairs } from '../breeding/read-pairs';

/** Returns a page of the litters of `treeId`, youngest first. */
export function listLitters(services: Services, treeId: string, range: PageRange): Promise<LitterSummary[]> {
  return services.database.runQuery(async (session) =>
    attachPairs(session, await selectTreeLitters(session, treeId, range)),
  );
}
