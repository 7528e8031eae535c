import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { PhotoImage } from '../../components/photos/photo-image';
import type { Photo } from '../../domain/photos/photo';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** The visible photo and one on each side. A decoded photo takes up to 16 MB. */
const MOUNTED_PHOTO_COUNT = 3;
const MAX_ZOOM_SCALE = 4;
const DISMISS_PULL_DISTANCE = 80;

interface PhotoGalleryProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  /** Called once, when the photo is pulled down and released. */
  onDismiss: () => void;
}

/** Pages by swipe, and zooms by pinch or double tap, on the UI thread. */
export function PhotoGallery({ photos, onDismiss, ...galleryProps }: PhotoGalleryProps): ReactElement {
  const { t } = useLocalizer();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const isDismissed = useSharedValue(false);

  // The gallery calls this on every frame while the released photo moves back.
  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (!released || translateY < DISMISS_PULL_DISTANCE || isDismissed.get()) return;
    isDismissed.set(true);
    scheduleOnRN(onDismiss);
  }

  const missingFileMessage = (
    <>
      <Icon icon={ImageOff} size={48} color="textMuted" />
      <Text color="textMuted" style={styles.message}>
        {t('photos.viewer.missing')}
      </Text>
    </>
  );

  return (
    <View style={styles.gallery} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Gallery
        {...galleryProps}
        data={photos}
        keyExtractor={(photo) => photo.id}
        gap={spacing.lg}
        windowSize={MOUNTED_PHOTO_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        onVerticalPull={handleVerticalPull}
        renderItem={({ fileName, width, height }) => (
          <View style={fitContainer(width / height, size)}>
            <PhotoImage fileName={fileName} resolution="full" placeholder={missingFileMessage} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  message: { maxWidth: 288, textAlign: 'center' },
});
