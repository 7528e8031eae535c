import { getParents, listKnownParents, type ParentIndexes } from './pedigree-graph';

export type CloseRelation =
  | 'parent'
  | 'offspring'
  | 'fullSibling'
  | 'halfSibling'
  | 'grandparent'
  | 'grandchild'
  | 'parentSibling'
  | 'siblingOffspring'
  | 'firstCousin';

function listParents(graph: ParentIndexes, index: number): number[] {
  return listKnownParents(getParents(graph, index));
}

function countSharedParents(graph: ParentIndexes, firstIndex: number, secondIndex: number): number {
  const secondParents = listParents(graph, secondIndex);
  return listParents(graph, firstIndex).filter((parent) => secondParents.includes(parent)).length;
}

function isGrandparent(graph: ParentIndexes, olderIndex: number, youngerIndex: number): boolean {
  return listParents(graph, youngerIndex).some((parent) => listParents(graph, parent).includes(olderIndex));
}

function isParentSibling(graph: ParentIndexes, olderIndex: number, youngerIndex: number): boolean {
  return listParents(graph, youngerIndex).some((parent) => countSharedParents(graph, parent, olderIndex) === 2);
}

/** Returns what `otherIndex` is to `animalIndex`: the closest relation if several apply, or null if none does. */
export function findCloseRelation(graph: ParentIndexes, animalIndex: number, otherIndex: number): CloseRelation | null {
  if (listParents(graph, animalIndex).includes(otherIndex)) return 'parent';
  if (listParents(graph, otherIndex).includes(animalIndex)) return 'offspring';
  const sharedParentCount = countSharedParents(graph, animalIndex, otherIndex);
  if (sharedParentCount > 0) return sharedParentCount === 2 ? 'fullSibling' : 'halfSibling';
  if (isGrandparent(graph, otherIndex, animalIndex)) return 'grandparent';
  if (isGrandparent(graph, animalIndex, otherIndex)) return 'grandchild';
  if (isParentSibling(graph, otherIndex, animalIndex)) return 'parentSibling';
  if (isParentSibling(graph, animalIndex, otherIndex)) return 'siblingOffspring';
  const isCousin = listParents(graph, otherIndex).some((parent) => isParentSibling(graph, parent, animalIndex));
  return isCousin ? 'firstCousin' : null;
}
