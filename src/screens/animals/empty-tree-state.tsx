import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { ImportButton } from '../../components/import-button';
import type { TreeSummary } from '../../domain/trees/tree';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function EmptyTreeState({ tree, onAddAnimal }: { tree: TreeSummary; onAddAnimal: () => void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon={getSpeciesIcon(tree.speciesKey)}
      title={t('animals.list.emptyTitle')}
      message={t('animals.list.emptyMessage')}
    >
      <Button icon={Plus} label={t('animals.list.add')} onPress={onAddAnimal} />
      <ImportButton />
    </EmptyState>
  );
}
