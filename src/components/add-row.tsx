import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { sizes, spacing, TILE_RADIUS_RATIO } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useColors } from '../ui/use-colors';

const TILE_SIZE = 40;

interface AddRowProps {
  label: string;
  subtitle?: string;
  onPress: () => void;
}

/** The counterpart of a compact `AnimalRow` for an animal that is not recorded yet. */
export function AddRow({ label, subtitle, onPress }: AddRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <View style={[styles.tile, { borderColor: colors.chartEdge }]}>
        <Icon icon={Plus} size={18} color="textMuted" />
      </View>
      <View style={styles.text}>
        <Text variant="bodyMedium" color="primary">
          {label}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE_SIZE * TILE_RADIUS_RATIO,
    borderStyle: 'dashed',
    borderWidth: sizes.border,
  },
  text: { flexShrink: 1 },
});
