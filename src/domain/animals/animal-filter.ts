import { type ParentRole, type Sex,SEX_BY_PARENT_ROLE } from './animal';

/** An absent property does not restrict the result. */
export interface AnimalFilter {
  readonly treeId: string;
  readonly searchText?: string;
  readonly speciesId?: string;
  readonly sexes?: readonly Sex[];
  readonly excludedId?: string;
}

/** Selects the animals whose tree, species and sex allow them to be the `role` parent of `child`. */
export function getParentFilter(
  child: { readonly id?: string; readonly treeId: string; readonly speciesId?: string },
  role: ParentRole,
): AnimalFilter {
  return {
    treeId: child.treeId,
    speciesId: child.speciesId,
    sexes: [SEX_BY_PARENT_ROLE[role], 'unknown'],
    excludedId: child.id,
  };
}
