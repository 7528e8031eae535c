import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { PhotoImage } from '../../components/photos/photo-image';
import type { Photo } from '../../domain/photos/photo';
import { useLocalizer } from '../../hooks/use-localizer';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** The visible photo and one on each side. A decoded photo takes up to 16 MB. */
const MOUNTED_PHOTO_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

interface PhotoGalleryProps {
  ref: Ref<GalleryRefType>;
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onSwipeDown: () => void;
}

/** Pages by swipe, and zooms by pinch or double tap, on the UI thread. */
export function PhotoGallery({ photos, onSwipeDown, ...galleryProps }: PhotoGalleryProps): ReactElement {
  const { t } = useLocalizer();
  const [size, setSize] = useState({ width: 0, height: 0 });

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
        onSwipe={(direction) => {
          if (direction === 'down') onSwipeDown();
        }}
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
