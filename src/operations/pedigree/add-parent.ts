import { selectAnimal } from '../../database/animal-queries';
import { ID_FIELD_BY_PARENT_ROLE, type AnimalFields, type ParentRole } from '../../domain/animals/animal';
import { findLinkIssues } from '../../domain/animals/parentage';
import { assertNoIssues, requireRecord, ValidationError } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { writeAnimalChanges, writeNewAnimal } from '../animals/write-animal';

/** Creates an animal as the `role` parent of `childId`, in one transaction. Issues name fields of `parentFields`. */
export function createParent(
  services: Services,
  childId: string,
  role: ParentRole,
  parentFields: AnimalFields,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const child = requireRecord(await selectAnimal(transaction, childId));
    const parent = await writeNewAnimal(services, transaction, parentFields);
    assertNoIssues(findLinkIssues({ child, parent, role }, 'parent'));
    await writeAnimalChanges(services, transaction, childId, { [ID_FIELD_BY_PARENT_ROLE[role]]: parent.id });
  });
}

/** Makes `parentId` the `role` parent of `childId`. An issue names the field `name`, by which the parent was chosen. */
export async function linkParent(
  services: Services,
  childId: string,
  role: ParentRole,
  parentId: string,
): Promise<void> {
  try {
    await services.database.runTransaction((transaction) =>
      writeAnimalChanges(services, transaction, childId, { [ID_FIELD_BY_PARENT_ROLE[role]]: parentId }),
    );
  } catch (error) {
    throw error instanceof ValidationError ? new ValidationError({ field: 'name', failure: error.failure }) : error;
  }
}
