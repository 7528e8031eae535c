import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { IconComponent, IconComponentProps } from '../icon';

/** Creates an icon in Lucide's stroke style from SVG path data on a 24 by 24 grid. */
export function createPathIcon(paths: readonly string[]): IconComponent {
  return function PathIcon({ size = 24, color, strokeWidth = 2 }: IconComponentProps): ReactElement {
    return (
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {paths.map((path) => (
          <Path key={path} d={path} />
        ))}
      </Svg>
    );
  };
}
