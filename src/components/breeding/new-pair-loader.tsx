import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { PairFields } from '../../domain/breeding/pair';
import { useAnimalSummary } from '../../hooks/use-animal';
import { useActiveTree } from '../../hooks/use-app-state';
import { FormLoader } from '../forms/form-loader';
import { NoTreeScreen } from '../no-tree-screen';

interface NewPairLoaderProps {
  title: string;
  children: (fields: PairFields) => ReactElement;
}

/** Reads the route's optional `damId` and `sireId`. The new record goes into their tree, or else the active tree. */
export function NewPairLoader({ title, children }: NewPairLoaderProps): ReactElement {
  const { damId = null, sireId = null } = useLocalSearchParams<{ damId?: string; sireId?: string }>();
  const activeTree = useActiveTree();
  const query = useAnimalSummary(damId ?? sireId);
  if (!activeTree) return <NoTreeScreen />;

  return (
    <FormLoader title={title} query={query}>
      {(parent) => children({ treeId: parent?.treeId ?? activeTree.id, damId, sireId })}
    </FormLoader>
  );
}
