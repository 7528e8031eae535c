import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ANIMAL_SORT_ORDERS,
  type AnimalFilter,
  clearCriteria,
  countCriteria,
  CRITERION_NAMES,
  type CriterionName,
} from '../domain/animals/animal-filter';
import { useFilterOptions, useMatchCount } from '../hooks/use-animal-filter';
import { useLocalizer } from '../hooks/use-localizer';
import { useSheet } from '../hooks/use-sheet';
import { joinDetails } from '../i18n/animal-text';
import { listFilterChoices } from '../i18n/filter-text';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { ScrollContent } from '../ui/scroll-content';
import { Section } from '../ui/section';
import { SegmentedControl } from '../ui/segmented-control';
import { spacing } from '../ui/tokens';
import { QueryContent } from './query-content';
import { Sheet } from './sheet';

interface AnimalFilterSheetProps {
  initialFilter: AnimalFilter;
  /** The criteria that the keeper can change or reset. The others keep their value from `initialFilter`. */
  criterionNames?: readonly CriterionName[];
  hasSortOrder?: boolean;
  /** Called at each change, so dismissing the sheet by a swipe loses nothing. */
  onChange: (filter: AnimalFilter) => void;
}

/** Content for a tall sheet. */
export function AnimalFilterSheet({
  initialFilter,
  criterionNames = CRITERION_NAMES,
  hasSortOrder = false,
  onChange,
}: AnimalFilterSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { closeSheet } = useSheet();
  const [filter, setFilter] = useState(initialFilter);
  const optionsQuery = useFilterOptions(filter.treeId);
  const { sortOrder = 'name' } = filter;
  const matchCount = useMatchCount(filter);

  function changeFilter(changedFilter: AnimalFilter): void {
    setFilter(changedFilter);
    onChange(changedFilter);
  }

  function getCloseLabel(): string {
    if (matchCount === undefined) return t('common.done');
    return matchCount === 0 ? t('common.noMatches') : t('list.filter.showAnimals', { count: matchCount });
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="plain"
        label={t('list.results.reset')}
        isDisabled={countCriteria(filter, criterionNames) === 0}
        onPress={() => changeFilter(clearCriteria(filter, criterionNames))}
      />
      <View style={styles.closeButton}>
        <Button label={getCloseLabel()} onPress={closeSheet} />
      </View>
    </View>
  );

  return (
    <Sheet title={t(hasSortOrder ? 'list.filter.titleWithSort' : 'list.filter.title')} footer={footer}>
      <QueryContent query={optionsQuery}>
        {(options) => {
          const choices = listFilterChoices(localizer, filter, options);
          return (
            <ScrollContent contentContainerStyle={styles.sections}>
              {hasSortOrder ? (
                <Section title={joinDetails([t('list.sort.title'), t(`list.sortHint.${sortOrder}`)])}>
                  <SegmentedControl
                    label={t('list.sort.title')}
                    options={ANIMAL_SORT_ORDERS.map((value) => ({ value, label: t(`list.sort.${value}`) }))}
                    value={sortOrder}
                    onChange={(value) => changeFilter({ ...filter, sortOrder: value })}
                  />
                </Section>
              ) : null}
              {criterionNames.map((name) =>
                choices[name].length === 0 ? null : (
                  <Section key={name} title={t(`list.criteria.${name}`)}>
                    <View style={styles.chips}>
                      {choices[name].map(({ key, toggledCriteria, ...chipProps }) => (
                        <Chip
                          key={key}
                          {...chipProps}
                          onPress={() => changeFilter({ ...filter, ...toggledCriteria })}
                        />
                      ))}
                    </View>
                  </Section>
                ),
              )}
            </ScrollContent>
          );
        }}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
  closeButton: { flexGrow: 1, maxWidth: '100%' },
  sections: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});
