import type { UseQueryResult } from '@tanstack/react-query';

import type { AnimalPhoto } from '../domain/photos/photo';
import { listPhotos } from '../operations/photos/list-photos';
import { useOperationQuery } from './use-operation-query';

export function usePhotos(animalId: string): UseQueryResult<AnimalPhoto[]> {
  return useOperationQuery(['photos', animalId], (services) => listPhotos(services, animalId));
}
