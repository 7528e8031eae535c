import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimalAvatar } from '../../components/animal-avatar';
import { FREE_TIER_LIMITS } from '../../domain/premium/limits';
import { useAnimalList } from '../../hooks/use-animal-list';
import { useActiveTree } from '../../hooks/use-app-state';
import { Icon } from '../../ui/icon';
import { sizes, spacing, TILE_RADIUS_RATIO } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const TILE_COUNT = FREE_TIER_LIMITS.animals + 1;

/** One tile for each free animal, showing the keeper's own where they exist, followed by an infinity sign. */
export function UnlimitedIllustration(): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const tree = useActiveTree();
  const { data: animals = [] } = useAnimalList({ treeId: tree?.id ?? '' }).query;
  const placeholder = { speciesKey: tree?.speciesKey ?? null, photoFileName: null };
  const size = Math.min(sizes.touchTarget, Math.floor((width - 2 * spacing.lg) / TILE_COUNT) - spacing.xs);
  const lastTileStyle = { width: size, borderRadius: size * TILE_RADIUS_RATIO, backgroundColor: colors.primary };

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: FREE_TIER_LIMITS.animals }, (_, index) => (
        <AnimalAvatar
          key={index}
          animal={animals[index] ?? { ...placeholder, sex: index % 2 === 0 ? 'female' : 'male' }}
          size={size}
        />
      ))}
      <View style={[styles.lastTile, lastTileStyle]}>
        <Icon icon={InfinityIcon} size={24} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  lastTile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
