import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';

import { AnimalRow } from '../../components/animal-row';
import { BackupReminderCard } from '../../components/backup/backup-reminder-card';
import { GroupedList } from '../../components/grouped-list';
import { QueryContent } from '../../components/query-content';
import type { TaggedAnimalSummary } from '../../domain/animals/animal';
import { type AnimalFilter, countCriteria, isRestricted } from '../../domain/animals/animal-filter';
import { useAnimalList } from '../../hooks/use-animal-list';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { AnimalSelection } from './use-animal-selection';

interface ResultRowProps {
  animal: TaggedAnimalSummary;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (animalId: string) => void;
}

const ResultRow = memo(function ResultRow({ animal, isSelected, onToggle }: ResultRowProps): ReactElement {
  const router = useRouter();
  return (
    <AnimalRow
      animal={animal}
      tags={animal.tags}
      hasSaleBadge
      isSelected={isSelected}
      onPress={() => (isSelected === undefined ? router.navigate(`/animal/${animal.id}`) : onToggle(animal.id))}
      onLongPress={() => onToggle(animal.id)}
    />
  );
});

interface AnimalResultsProps {
  filter: AnimalFilter;
  selection: AnimalSelection;
  onReset: () => void;
}

export const AnimalResults = memo(function AnimalResults({
  filter,
  selection: { selectedIds, toggleAnimal },
  onReset,
}: AnimalResultsProps): ReactElement {
  const { t } = useLocalizer();
  const { query, loadNextPage } = useAnimalList(filter);
  return (
    <QueryContent query={query}>
      {(animals) =>
        animals.length === 0 ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('common.noMatches')}
            message={t(countCriteria(filter) > 0 ? 'list.results.noMatchesMessage' : 'animals.list.noMatchesMessage')}
          >
            <Button variant="secondary" label={t('list.results.showAll')} onPress={onReset} />
          </EmptyState>
        ) : (
          <GroupedList
            items={animals}
            scrollResetKey={filter}
            ListHeaderComponent={isRestricted(filter) ? null : BackupReminderCard}
            onEndReached={loadNextPage}
            renderRow={(animal) => (
              <ResultRow animal={animal} isSelected={selectedIds?.has(animal.id)} onToggle={toggleAnimal} />
            )}
          />
        )
      }
    </QueryContent>
  );
});
