import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/use-services';
import { getPhotoPath, getThumbnailPath } from '../../operations/photos/photo-paths';
import { Icon } from '../../ui/icon';
import { spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

interface PhotoImageProps {
  fileName: string;
  resolution: 'thumbnail' | 'full';
  /** Shown if the file is missing. */
  placeholder?: ReactNode;
}

/** Fills its parent with a stored photo. */
export function PhotoImage({ fileName, resolution, placeholder }: PhotoImageProps): ReactElement {
  const { database, fileStore } = useServices();
  const colors = useColors();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const getPath = resolution === 'full' ? getPhotoPath : getThumbnailPath;
  const uri = fileStore.getUri(getPath(database.getDataDirectory(), fileName));
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      {uri === failedUri ? (
        (placeholder ?? <Icon icon={ImageOff} size={28} color="textMuted" />)
      ) : (
        <Image
          testID={`${resolution}-photo`}
          source={{ uri }}
          contentFit="cover"
          // Downscaling to the view's size would blur a zoomed photo.
          allowDownscaling={false}
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
});
