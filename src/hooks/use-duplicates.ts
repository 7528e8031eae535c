import type { UseQueryResult } from '@tanstack/react-query';

import { type DuplicatePair, findDuplicates } from '../operations/merge/find-duplicates';
import { useOperationQuery } from './use-operation-query';

export function useDuplicates(treeId: string): UseQueryResult<DuplicatePair[]> {
  return useOperationQuery(['duplicates', treeId], (services) => findDuplicates(services, treeId));
}
