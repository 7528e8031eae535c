import { type ReactElement, useState } from 'react';

import { AnimalFilterSheet } from '../../components/animal-filter-sheet';
import { FilterButton } from '../../components/filter-button';
import { QueryContent } from '../../components/query-content';
import { SearchBar } from '../../components/search-bar';
import type { AnimalSummary } from '../../domain/animals/animal';
import { type AnimalFilter, countCriteria, type CriterionName } from '../../domain/animals/animal-filter';
import { useMatchCount } from '../../hooks/use-animal-filter';
import { useDebouncedSearch } from '../../hooks/use-debounced-search';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useSheet } from '../../hooks/use-sheet';
import { rankMates } from '../../operations/genetics/rank-mates';
import { AgeLimitChips } from './age-limit-chips';
import { NoMatchingMateState, NoMateState } from './mate-empty-states';
import { MateListHeader } from './mate-list-header';
import { MateRow } from './mate-row';
import { SectionedList } from './sectioned-list';
import { useSectionLimits } from './use-section-limits';

/** The other criteria define who can be a mate, so the keeper cannot change them. */
const EDITABLE_CRITERIA: readonly CriterionName[] = ['isExternal', 'saleStatuses', 'tagIds'];
/** A list this short needs no age limit. */
const MAX_SHORT_LIST_LENGTH = 5;

interface MateSearchProps {
  animal: AnimalSummary;
  /** Selects all possible mates of `animal`. */
  mateFilter: AnimalFilter;
}

export function MateSearch({ animal, mateFilter }: MateSearchProps): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheet();
  const { limits, raiseLimit } = useSectionLimits();
  const [baseFilter, setBaseFilter] = useState(mateFilter);
  const { typedText, searchText, setTypedText, clearSearch } = useDebouncedSearch();
  const filter = { ...baseFilter, searchText };
  const candidateCount = useMatchCount(mateFilter);
  const query = useOperationQuery(
    ['mates', animal.id, filter, limits],
    (services) => rankMates(services, animal.id, filter, limits),
    { keepsPreviousData: true },
  );

  function openFilterSheet(): void {
    openSheet(
      <AnimalFilterSheet initialFilter={filter} criterionNames={EDITABLE_CRITERIA} onChange={setBaseFilter} />,
      'tall',
    );
  }

  function resetFilter(): void {
    setBaseFilter(mateFilter);
    clearSearch();
  }

  if (candidateCount === 0) return <NoMateState />;
  return (
    <>
      <SearchBar
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t('animals.list.searchPlaceholder')}
        trailing={<FilterButton criterionCount={countCriteria(filter, EDITABLE_CRITERIA)} onPress={openFilterSheet} />}
      />
      {(candidateCount ?? 0) > MAX_SHORT_LIST_LENGTH ? (
        <AgeLimitChips
          minBirthDate={filter.minBirthDate}
          onChange={(minBirthDate) => setBaseFilter({ ...baseFilter, minBirthDate })}
        />
      ) : null}
      <QueryContent query={query}>
        {(sections) =>
          sections.length === 0 ? (
            <NoMatchingMateState onReset={resetFilter} />
          ) : (
            <SectionedList
              sections={sections}
              header={searchText ? null : <MateListHeader animal={animal} bestMate={sections[0]?.rows[0]} />}
              getTitle={({ key }) => t(`genetics.mates.group.${key}`)}
              renderRow={(mate) => <MateRow animal={animal} mate={mate} />}
              onShowMore={raiseLimit}
            />
          )
        }
      </QueryContent>
    </>
  );
}
