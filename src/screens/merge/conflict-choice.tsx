import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Comparison, type MergePair, type MergeSide } from '../../domain/merge/merge-values';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeAttribute, formatAttributeValue, getAttributeLabel } from '../../i18n/merge-text';
import type { MergeCandidate } from '../../operations/merge/compare-animals';
import { SelectionIndicator } from '../../ui/selection-indicator';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { useSurfaceStyle } from '../../ui/use-surface-style';
import { MergeColumns } from './merge-columns';

interface ConflictChoiceProps {
  conflict: Comparison;
  candidates: MergePair<MergeCandidate>;
  onChange: (side: MergeSide) => void;
}

/** The two values of one attribute, each in its animal's column. */
export function ConflictChoice({ conflict, candidates, onChange }: ConflictChoiceProps): ReactElement {
  const localizer = useLocalizer();
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const label = getAttributeLabel(localizer, conflict);
  const selectedStyle = { backgroundColor: colors.primaryMuted, borderColor: colors.primary };

  return (
    <MergeColumns role="radiogroup" aria-label={label}>
      {(side) => {
        const isSelected = side === conflict.keptSide;
        return (
          <Touchable
            key={side}
            role="radio"
            aria-checked={isSelected}
            aria-label={describeAttribute(localizer, conflict, candidates[side])}
            onPress={() => onChange(side)}
            style={[surfaceStyle, styles.option, isSelected && selectedStyle]}
          >
            <View style={styles.header}>
              <Text variant="caption" color="textMuted" style={styles.label}>
                {label}
              </Text>
              <SelectionIndicator role="radio" isSelected={isSelected} />
            </View>
            <Text variant="bodyMedium">{formatAttributeValue(localizer, conflict, candidates[side])}</Text>
          </Touchable>
        );
      }}
    </MergeColumns>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
