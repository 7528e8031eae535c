import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SALE_APPEARANCES } from '../../components/sale-appearance';
import { SALE_STATUSES, type SaleStatus } from '../../domain/sales/sale';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radii, sizes, spacing, toneColorNames } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useSurfaceStyle } from '../../ui/use-surface-style';

interface SaleStatusPickerProps {
  selectedStatus: SaleStatus;
  onSelect: (status: SaleStatus) => void;
}

export function SaleStatusPicker({ selectedStatus, onSelect }: SaleStatusPickerProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const isLargeText = useIsLargeText();
  const { foreground, background } = toneColorNames[SALE_APPEARANCES[selectedStatus].tone];
  const selectedStyle = {
    backgroundColor: colors[background],
    borderColor: colors[foreground],
    boxShadow: `inset 0 0 0 ${sizes.border}px ${colors[foreground]}`,
  };

  return (
    <View role="radiogroup" aria-label={t('sales.statusTitle')} style={styles.grid}>
      {SALE_STATUSES.map((status) => {
        const isSelected = status === selectedStatus;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(status)}
            style={[surfaceStyle, styles.option, isLargeText && styles.fullWidth, isSelected && selectedStyle]}
          >
            <Icon icon={SALE_APPEARANCES[status].icon} size={18} color={isSelected ? foreground : 'textMuted'} />
            <Text variant="control" style={styles.label}>
              {t(`sales.status.${status}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.button,
  },
  fullWidth: { flexBasis: '100%' },
  label: { flexShrink: 1 },
});
