import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { PlanRow } from '../../components/breeding/pair-rows';
import { GroupedList } from '../../components/grouped-list';
import { QueryContent } from '../../components/query-content';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePagedList } from '../../hooks/use-paged-list';
import { listFinishedPlans } from '../../operations/breeding/list-finished-plans';
import { EmptyState } from '../../ui/empty-state';

export function FinishedPlanList({ treeId }: { treeId: string }): ReactElement {
  const { t } = useLocalizer();
  const { query, loadNextPage } = usePagedList(['finishedPlans', treeId], (services, range) =>
    listFinishedPlans(services, treeId, range),
  );

  return (
    <QueryContent query={query}>
      {(plans) =>
        plans.length === 0 ? (
          <EmptyState
            icon={Archive}
            tone="neutral"
            title={t('breeding.finished.emptyTitle')}
            message={t('breeding.finished.emptyMessage')}
          />
        ) : (
          <GroupedList items={plans} onEndReached={loadNextPage} renderRow={(plan) => <PlanRow plan={plan} />} />
        )
      }
    </QueryContent>
  );
}
