import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';

import { IconTile, type IconTileProps } from './icon-tile';
import { getToneColors, sizes, TILE_RADIUS_RATIO } from './tokens';
import { useColors } from './use-colors';

interface AvatarProps extends IconTileProps {
  imageUri?: string | null;
}

/** Shows the image, or the icon tile when `imageUri` is absent or fails to load. */
export function Avatar({ imageUri, icon, tone = 'primary', size = sizes.touchTarget }: AvatarProps): ReactElement {
  const colors = useColors();
  // The state is a URI, not a flag, because a recycled list item keeps its state for the next `imageUri`.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (!imageUri || imageUri === failedUri) return <IconTile icon={icon} tone={tone} size={size} />;
  return (
    <Image
      testID="avatar-image"
      source={{ uri: imageUri }}
      recyclingKey={imageUri}
      contentFit="cover"
      accessibilityIgnoresInvertColors
      onError={() => setFailedUri(imageUri)}
      style={{
        width: size,
        height: size,
        borderRadius: size * TILE_RADIUS_RATIO,
        backgroundColor: getToneColors(colors, tone).background,
      }}
    />
  );
}
