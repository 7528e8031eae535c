import { selectAnimalPhotos } from '../../database/photo-queries';
import type { AnimalPhoto } from '../../domain/photos/photo';
import type { Services } from '../../services/services';

export function listPhotos(services: Services, animalId: string): Promise<AnimalPhoto[]> {
  return services.database.runQuery((session) => selectAnimalPhotos(session, animalId));
}
