import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { LitterRow } from '../../components/breeding/pair-rows';
import { GroupedList } from '../../components/grouped-list';
import { QueryContent } from '../../components/query-content';
import type { TreeSummary } from '../../domain/trees/tree';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePagedList } from '../../hooks/use-paged-list';
import { listLitters } from '../../operations/litters/list-litters';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function LitterList({ tree, onCreateLitter }: { tree: TreeSummary; onCreateLitter: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { query, loadNextPage } = usePagedList(['litters', tree.id], (services, range) =>
    listLitters(services, tree.id, range),
  );

  return (
    <QueryContent query={query}>
      {(litters) =>
        litters.length === 0 ? (
          <EmptyState
            icon={getSpeciesIcon(tree.speciesKey)}
            title={t('litters.emptyTitle')}
            message={t('litters.emptyMessage')}
          >
            <Button icon={Plus} label={t('litters.action.record')} onPress={onCreateLitter} />
          </EmptyState>
        ) : (
          <GroupedList
            items={litters}
            onEndReached={loadNextPage}
            renderRow={(litter) => <LitterRow litter={litter} />}
          />
        )
      }
    </QueryContent>
  );
}
