import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../hooks/use-localizer';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { radii, spacing } from '../ui/tokens';
import { useColors } from '../ui/use-colors';

/** Opens the filter sheet. Its badge shows the number of active criteria. */
export function FilterButton({
  criterionCount,
  onPress,
}: {
  criterionCount: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const label = criterionCount === 0 ? t('list.filter.title') : t('list.filter.activeLabel', { count: criterionCount });
  return (
    <View>
      <IconButton icon={SlidersHorizontal} label={label} onPress={onPress} />
      {criterionCount === 0 ? null : (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
            {criterionCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    alignItems: 'center',
    width: spacing.lg,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
