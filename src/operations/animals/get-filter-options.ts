import { selectTreeSpecies } from '../../database/animal-list-queries';
import { selectAllTags } from '../../database/tag-queries';
import type { FilterOptions } from '../../i18n/filter-text';
import type { Services } from '../../services/services';

export function getFilterOptions(services: Services, treeId: string): Promise<FilterOptions> {
  return services.database.runQuery(async (session) => ({
    treeSpecies: await selectTreeSpecies(session, treeId),
    tags: await selectAllTags(session),
  }));
}
