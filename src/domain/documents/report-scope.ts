import { type AnimalFilter, clearCriteria, isRestricted } from '../animals/animal-filter';
import { isSaleList } from './report';

export interface ReportScope {
  readonly name: 'filter' | 'tree' | 'saleList';
  readonly filter: AnimalFilter;
}

/** Returns the distinct sets of animals that a report can list. The first is that of `listFilter`. */
export function listReportScopes(listFilter: AnimalFilter): [ReportScope, ...ReportScope[]] {
  const { treeId, sortOrder } = listFilter;
  const tree: ReportScope = { name: 'tree', filter: { treeId, sortOrder } };
  const saleList: ReportScope = { name: 'saleList', filter: { treeId, sortOrder, saleStatuses: ['available'] } };
  if (!isRestricted(listFilter)) return [tree, saleList];
  if (isSaleList(listFilter) && !isRestricted(clearCriteria(listFilter, ['saleStatuses']))) return [saleList, tree];
  return [{ name: 'filter', filter: listFilter }, tree, saleList];
}
