import type { UseQueryResult } from '@tanstack/react-query';

import type { AnimalSummary } from '../domain/animals/animal';
import { type AnimalDetail, getAnimalDetail } from '../operations/animals/get-animal-detail';
import { getAnimalSummary } from '../operations/animals/get-animal-summary';
import { useOperationQuery } from './use-operation-query';

export function useAnimalDetail(animalId: string): UseQueryResult<AnimalDetail> {
  return useOperationQuery(['animalDetail', animalId], (services) => getAnimalDetail(services, animalId));
}

export function useAnimalSummary(animalId: string | null): UseQueryResult<AnimalSummary | null> {
  return useOperationQuery(['animalSummary', animalId], (services) => getAnimalSummary(services, animalId));
}
