import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { sizes, TILE_RADIUS_RATIO, type Tone, toneColorNames } from './tokens';
import { useColors } from './use-colors';

const ICON_SIZE_RATIO = 0.55;

export interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.touchTarget }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColorNames[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
