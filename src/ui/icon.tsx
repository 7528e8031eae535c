import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from './tokens';
import { useColors } from './use-colors';

export interface IconComponentProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Lucide icon (`import Plus from 'lucide-react-native/icons/plus'`) or a species icon. */
export type IconComponent = ComponentType<IconComponentProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** Strokes scale with the icon, so icons above this size get a thinner one. */
const LARGE_ICON_SIZE = 40;

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size > LARGE_ICON_SIZE ? 1.5 : 1.8} />
    </View>
  );
}
