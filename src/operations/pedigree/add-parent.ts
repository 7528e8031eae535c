import { ID_FIELD_BY_PARENT_ROLE, type AnimalFields, type ParentRole } from '../../domain/animals/animal';
import type { Services } from '../../services/services';
import { writeAnimalChanges, writeNewAnimal } from '../animals/write-animal';

/** An existing animal, or the fields of an animal to create. */
export type ParentSource = { readonly id: string } | { readonly fields: AnimalFields };

/** Makes `source` the `role` parent of `childId`. A new animal is stored only if its link is valid too. */
export function addParent(services: Services, childId: string, role: ParentRole, source: ParentSource): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const parent = 'id' in source ? source : await writeNewAnimal(services, transaction, source.fields);
    await writeAnimalChanges(services, transaction, childId, { [ID_FIELD_BY_PARENT_ROLE[role]]: parent.id });
  });
}
