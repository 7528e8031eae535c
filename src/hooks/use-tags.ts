import type { UseQueryResult } from '@tanstack/react-query';

import type { Tag } from '../domain/tags/tag';
import { listTags } from '../operations/tags/list-tags';
import { useOperationQuery } from './use-operation-query';

export function useTags(): UseQueryResult<Tag[]> {
  return useOperationQuery(['tags'], listTags);
}
