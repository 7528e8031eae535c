import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { TreeSummary } from '../../domain/trees/tree';
import { useAppState } from '../../hooks/use-app-state';

/** Returns the tree of the `treeId` parameter as it was at mount, so that it stays on screen during its deletion. */
export function useRouteTree(): TreeSummary | undefined {
  const { treeId } = useLocalSearchParams<{ treeId?: string }>();
  const { trees } = useAppState();
  const [tree] = useState(() => trees.find(({ id }) => id === treeId));
  return tree;
}
