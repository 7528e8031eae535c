import { selectAnimal } from '../../database/animal-queries';
import { ID_FIELD_BY_PARENT_ROLE, type ParentRole } from '../../domain/animals/animal';
import { findLinkIssues } from '../../domain/animals/parentage';
import { assertNoIssues, requireRecord, ValidationError } from '../../domain/failures/failure';
import type { Services } from '../../services/services';
import { linkParent } from '../animals/link-parent';
import type { AnimalInput } from '../animals/save-animal';
import { writeAnimalChanges, writeNewAnimal } from '../animals/write-animal';
import { writeCustomValues } from '../custom-fields/write-custom-values';

/** Creates an animal as the `role` parent of `childId`, in one transaction. Issues name fields of `parentFields`. */
export function createParent(
  services: Services,
  childId: string,
  role: ParentRole,
  parentFields: Omit<AnimalInput, 'stagedPhotos' | 'tagIds'>,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const child = requireRecord(await selectAnimal(transaction, childId));
    const parent = await writeNewAnimal(services, transaction, parentFields);
    assertNoIssues(findLinkIssues({ child, parent, role }, 'parent'));
    await writeCustomValues(services, transaction, parent, parentFields.customTexts);
    await writeAnimalChanges(services, transaction, childId, { [ID_FIELD_BY_PARENT_ROLE[role]]: parent.id });
  });
}

/** Makes `parentId` the `role` parent of `childId`. An issue names the field `name`, by which the parent was chosen. */
export async function linkSuggestedParent(
  services: Services,
  childId: string,
  role: ParentRole,
  parentId: string,
): Promise<void> {
  try {
    await linkParent(services, childId, role, parentId);
  } catch (error) {
    throw error instanceof ValidationError ? new ValidationError({ field: 'name', failure: error.failure }) : error;
  }
}
