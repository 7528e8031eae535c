import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AnimalFilter, isRestricted } from '../../domain/animals/animal-filter';
import { useFilterOptions, useMatchCount } from '../../hooks/use-animal-filter';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { describeFilter } from '../../i18n/filter-text';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';

interface ResultBarProps {
  filter: AnimalFilter;
  totalCount: number;
  onReset: () => void;
}

/** States the number of matches and what selects and orders them. */
export const ResultBar = memo(function ResultBar({ filter, totalCount, onReset }: ResultBarProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const matchCount = useMatchCount(filter);
  const { data: options } = useFilterOptions(filter.treeId);
  const { sortOrder = 'name' } = filter;
  const summary = joinDetails([
    isRestricted(filter) && matchCount !== undefined && t('list.results.count', { matchCount, totalCount }),
    options && describeFilter(localizer, { ...filter, searchText: '' }, options),
    sortOrder !== 'name' && t(`list.sortHint.${sortOrder}`),
  ]);
  useAnnouncement(summary);

  return (
    <View style={styles.bar}>
      <Text
        variant="captionMedium"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.summary}
      >
        {summary}
      </Text>
      <Touchable onPress={onReset} style={styles.reset}>
        <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('list.results.reset')}
        </Text>
      </Touchable>
    </View>
  );
});

const TEXT_INSET = spacing.lg + spacing.xs;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm, paddingStart: TEXT_INSET },
  summary: { flex: 1 },
  reset: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingStart: spacing.md, paddingEnd: TEXT_INSET },
});
