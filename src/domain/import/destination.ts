import type { TreeSummary } from '../trees/tree';
import { MAX_TREE_NAME_LENGTH } from '../trees/tree-input';
import { truncateText } from './cell-text';

export interface ImportDestination {
  /** Null imports into a new tree named `newTreeName`. */
  readonly treeId: string | null;
  readonly newTreeName: string;
}

interface DestinationOptions {
  readonly fileName: string;
  readonly isOwnFormat: boolean;
  readonly trees: readonly TreeSummary[];
  readonly activeTree: TreeSummary | null;
  readonly isPremium: boolean;
}

/**
 * Proposes a new tree, which is easy to delete again, unless the file was imported before, comes from this app, or the
 * active tree is empty or the only one allowed.
 */
export function proposeDestination({
  fileName,
  isOwnFormat,
  trees,
  activeTree,
  isPremium,
}: DestinationOptions): ImportDestination {
  const newTreeName = truncateText(fileName.replace(/\.\w{1,4}$/, '').replaceAll('_', ' '), MAX_TREE_NAME_LENGTH);
  const prefersActiveTree = isOwnFormat || !isPremium || activeTree?.animalCount === 0;
  const tree = trees.find(({ name }) => name === newTreeName) ?? (prefersActiveTree ? activeTree : null);
  return { treeId: tree?.id ?? null, newTreeName };
}
