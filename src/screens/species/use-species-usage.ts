import type { UseQueryResult } from '@tanstack/react-query';

import type { SpeciesUsage } from '../../domain/species/species';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { listSpeciesUsage } from '../../operations/species/list-species';

export function useSpeciesUsage(): UseQueryResult<SpeciesUsage[]> {
  return useOperationQuery(['speciesUsage'], listSpeciesUsage);
}
