import { useRouter } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ImportButton } from '../../components/import-button';
import { countAllAnimals } from '../../domain/trees/animal-total';
import { useAppState } from '../../hooks/use-app-state';
import { useLimitCheck } from '../../hooks/use-limit-check';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { LargeHeader } from '../../ui/large-header';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { LockedTreeCard } from './locked-tree-card';
import { PremiumFootnote } from './premium-footnote';
import { TreeCard } from './tree-card';

export function TreeListScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { trees, settings, isPremium } = useAppState();
  const addTree = useLimitCheck('trees', () => router.navigate('/tree-new'));
  const totals = joinDetails([
    t('trees.treeCount', { count: trees.length }),
    t('animals.count', { count: countAllAnimals(trees) }),
  ]);

  const header = (
    <LargeHeader
      title={t('common.tabs.trees')}
      subtitle={trees.length > 0 ? totals : undefined}
      trailing={<IconButton icon={Plus} variant="filled" label={t('trees.add')} onPress={addTree} />}
    />
  );

  return (
    <Screen header={header}>
      {trees.length === 0 ? (
        <EmptyState icon={Network} title={t('trees.empty.title')} message={t('trees.empty.message')}>
          <Button label={t('trees.empty.action')} icon={Plus} onPress={addTree} />
          <ImportButton />
        </EmptyState>
      ) : (
        <ScrollContent>
          {trees.map((tree) => (
            <TreeCard key={tree.id} tree={tree} isActive={tree.id === settings.activeTreeId} />
          ))}
          <ImportButton />
          {isPremium ? <PremiumFootnote /> : <LockedTreeCard onPress={addTree} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
