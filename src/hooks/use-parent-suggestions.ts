import type { AnimalSummary, ParentRole } from '../domain/animals/animal';
import { type ChildReference, suggestParents } from '../operations/pedigree/suggest-parents';
import { useOperationQuery } from './use-operation-query';

/** Returns the few possible parents whose names best match the typed `name`. */
export function useParentSuggestions(
  { id, treeId, speciesId }: ChildReference,
  role: ParentRole,
  name: string,
): AnimalSummary[] {
  const child = { id, treeId, speciesId };
  const query = useOperationQuery(
    ['parentSuggestions', child, role, name],
    (services) => suggestParents(services, child, role, name),
    { keepsPreviousData: name !== '' },
  );
  return query.data ?? [];
}
