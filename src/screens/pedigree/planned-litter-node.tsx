import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Frame } from '../../domain/pedigree/geometry';
import { useLocalizer } from '../../hooks/use-localizer';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

/** The root of a trial pedigree. It has no record to open. */
export function PlannedLitterNode({ frame }: { frame: Frame }): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  return (
    <View accessible style={[frame, styles.node, { borderColor: colors.primary, backgroundColor: colors.surface }]}>
      <IconTile icon={CalendarHeart} size={42} />
      <Text variant="name" color="primary" numberOfLines={2} allowFontScaling={false} style={styles.label}>
        {t('genetics.plannedLitter')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  node: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 2 * sizes.border,
    borderStyle: 'dashed',
    borderRadius: radii.button,
  },
  label: { flex: 1, fontSize: 16, lineHeight: 20 },
});
