import { type Animal, ID_FIELD_BY_PARENT_ROLE, type ParentRole } from '../../domain/animals/animal';
import type { Services } from '../../services/services';
import { writeAnimalChanges } from './write-animal';

export function linkParent(services: Services, childId: string, role: ParentRole, parentId: string): Promise<Animal> {
  return services.database.runTransaction((transaction) =>
    writeAnimalChanges(services, transaction, childId, { [ID_FIELD_BY_PARENT_ROLE[role]]: parentId }),
  );
}
