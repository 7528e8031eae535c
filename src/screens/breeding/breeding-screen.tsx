import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlanCreation } from '../../components/breeding/use-plan-creation';
import { NoTreeScreen } from '../../components/no-tree-screen';
import { QueryContent } from '../../components/query-content';
import type { TreeSummary } from '../../domain/trees/tree';
import { useActiveTree } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useToday } from '../../hooks/use-today';
import { joinDetails } from '../../i18n/animal-text';
import { getAgenda } from '../../operations/breeding/get-agenda';
import { IconButton } from '../../ui/icon-button';
import { LargeHeader } from '../../ui/large-header';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/tokens';
import { AgendaList } from './agenda-list';
import { FinishedPlanList } from './finished-plan-list';
import { LitterList } from './litter-list';

const LIST_NAMES = ['active', 'litters', 'finished'] as const;

function TreeBreeding({ tree }: { tree: TreeSummary }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const today = useToday();
  const createPlan = usePlanCreation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('active');
  const agendaQuery = useOperationQuery(['agenda', tree.id, today], (services) => getAgenda(services, tree.id, today), {
    keepsPreviousData: true,
  });
  const activePlanCount = agendaQuery.data?.activePlanCount ?? 0;

  function createLitter(): void {
    router.navigate('/litter-edit');
  }

  const addButtonProps =
    listName === 'litters'
      ? { label: t('litters.action.record'), onPress: createLitter }
      : { label: t('breeding.action.add'), onPress: createPlan };
  const header = (
    <LargeHeader
      title={t('common.tabs.breeding')}
      subtitle={joinDetails([tree.name, activePlanCount > 0 && t('breeding.activeCount', { count: activePlanCount })])}
      trailing={<IconButton icon={Plus} variant="filled" {...addButtonProps} />}
    />
  );

  return (
    <Screen header={header}>
      <View style={styles.listControl}>
        <SegmentedControl
          label={t('common.tabs.breeding')}
          options={LIST_NAMES.map((value) => ({ value, label: t(`breeding.lists.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      </View>
      {listName === 'active' ? (
        <QueryContent query={agendaQuery}>
          {(agenda) => <AgendaList agenda={agenda} onCreatePlan={createPlan} />}
        </QueryContent>
      ) : null}
      {listName === 'litters' ? <LitterList tree={tree} onCreateLitter={createLitter} /> : null}
      {listName === 'finished' ? <FinishedPlanList treeId={tree.id} /> : null}
    </Screen>
  );
}

export function BreedingScreen(): ReactElement {
  const tree = useActiveTree();
  return tree ? <TreeBreeding key={tree.id} tree={tree} /> : <NoTreeScreen />;
}

const styles = StyleSheet.create({
  listControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
