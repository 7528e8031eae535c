import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordCounts } from '../../domain/backup/backup';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

const TABLE_NAMES = ['trees', 'animals', 'photos', 'breeding_plans', 'litters'] as const;
const ARROW_SIZE = 16;

export function RecordCountTable({ recordCounts }: { recordCounts: RecordCounts }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <RowGroup>
      {TABLE_NAMES.map((name) => (
        <ListRow key={name} title={t(`backup.tables.${name}`)} value={formatNumber(recordCounts[name] ?? 0)} />
      ))}
    </RowGroup>
  );
}

interface ComparisonRowProps {
  label: string;
  currentCount?: number;
  restoredCount?: number;
}

function ComparisonRow({ label, currentCount = 0, restoredCount = 0 }: ComparisonRowProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <View
      accessible
      aria-label={t('backup.restore.comparison', { label, currentCount, restoredCount })}
      style={[rowStyles.row, styles.row]}
    >
      <Text style={styles.label}>{label}</Text>
      <View style={styles.counts}>
        <Text color="textMuted">{formatNumber(currentCount)}</Text>
        <Icon icon={ArrowRight} size={ARROW_SIZE} color="textMuted" />
        <Text variant="bodyStrong" color={restoredCount < currentCount ? 'danger' : 'text'} style={styles.lastColumn}>
          {formatNumber(restoredCount)}
        </Text>
      </View>
    </View>
  );
}

interface RecordCountComparisonProps {
  currentCounts: RecordCounts;
  restoredCounts: RecordCounts;
}

export function RecordCountComparison({ currentCounts, restoredCounts }: RecordCountComparisonProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <RowGroup>
      <View aria-hidden style={[styles.counts, styles.header]}>
        <Text variant="label" color="textMuted">
          {t('backup.restore.now')}
        </Text>
        <View style={styles.arrowSpacer} />
        <Text variant="label" color="textMuted" style={styles.lastColumn}>
          {t('backup.restore.after')}
        </Text>
      </View>
      {TABLE_NAMES.map((name) => (
        <ComparisonRow
          key={name}
          label={t(`backup.tables.${name}`)}
          currentCount={currentCounts[name]}
          restoredCount={restoredCounts[name]}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexShrink: 1 },
  counts: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.md },
  arrowSpacer: { width: ARROW_SIZE },
  lastColumn: { minWidth: 56 },
});
