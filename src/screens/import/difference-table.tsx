import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Difference } from '../../domain/import/apply-stored-values';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeDifference } from '../../i18n/import-text';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

function ValueCell({ caption, value, isKept }: { caption: string; value: string; isKept: boolean }): ReactElement {
  return (
    <View style={styles.cell}>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
      <Text variant="label" color={isKept ? 'text' : 'warning'}>
        {value}
      </Text>
    </View>
  );
}

/** Shows the value that is kept beside that of the file. */
export function DifferenceTable({ differences }: { differences: readonly Difference[] }): ReactElement {
  const localizer = useLocalizer();
  const { background } = useColors();
  return (
    <View style={[styles.table, { backgroundColor: background }]}>
      {differences.map((difference) => {
        const texts = describeDifference(localizer, difference);
        const label = localizer.t('importing.matches.difference', texts);
        return (
          <View key={difference.customField?.id ?? difference.target} accessible aria-label={label} style={styles.row}>
            <ValueCell caption={texts.field} value={texts.storedValue} isKept />
            <ValueCell caption={localizer.t('importing.matches.inFile')} value={texts.fileValue} isKept={false} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
