import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColumnTarget } from '../../domain/import/column-headers';
import type { ColumnSummary } from '../../domain/import/column-mapping';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { abbreviateText, TARGET_MESSAGE_KEYS } from '../../i18n/import-text';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { spacing, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ColumnRowProps {
  column: ColumnSummary;
  target: ColumnTarget;
  /** The stored custom field that takes the values. */
  fieldLabel?: string;
  onPress: () => void;
}

function getTargetTone(target: ColumnTarget): Tone {
  if (target.startsWith('sire')) return 'male';
  if (target.startsWith('dam')) return 'female';
  return target === 'omitted' ? 'neutral' : 'primary';
}

export function ColumnRow({ column, target, fieldLabel, onPress }: ColumnRowProps): ReactElement {
  const { t } = useLocalizer();
  const targetName = fieldLabel ?? t(TARGET_MESSAGE_KEYS[target]);
  const samples = joinDetails(column.samples.map(abbreviateText));
  return (
    <Touchable
      feedback="highlight"
      aria-label={t('common.labelledValue', { label: column.label, value: targetName })}
      accessibilityHint={samples}
      onPress={onPress}
      style={rowStyles.row}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyMedium" color={target === 'omitted' ? 'textMuted' : 'text'} numberOfLines={2}>
            {column.label}
          </Text>
          <Badge label={targetName} tone={getTargetTone(target)} />
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {samples}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
