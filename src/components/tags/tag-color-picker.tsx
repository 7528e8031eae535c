import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAG_COLORS } from '../../domain/tags/tag-colors';
import { useLocalizer } from '../../hooks/use-localizer';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface TagColorPickerProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export function TagColorPicker({ selectedColor, onSelect }: TagColorPickerProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Card role="radiogroup" aria-label={t('tags.color')} style={styles.grid}>
      {TAG_COLORS.map(({ name, value }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`tags.colors.${name}`)}
          aria-checked={value === selectedColor}
          onPress={() => onSelect(value)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: value }]}>
            {value === selectedColor ? <Icon icon={Check} color="surface" /> : null}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  cell: { width: '19.9%', alignItems: 'center', paddingVertical: spacing.sm },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
