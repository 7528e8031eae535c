import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import type { AnimalPhoto } from '../../domain/photos/photo';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { deletePhoto } from '../../operations/photos/delete-photo';
import { setPrimaryPhoto } from '../../operations/photos/set-primary-photo';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { describeCaptureDate } from './describe-capture-date';
import { PhotoGallery } from './photo-gallery';

/** Keeps the caption's height for a photo without a date, so that the gallery does not resize during a swipe. */
const BLANK_CAPTION = '\u00A0';

interface PhotoViewerProps {
  photos: AnimalPhoto[];
  /** The visible element of `photos`. */
  photo: AnimalPhoto;
  onIndexChange: (index: number) => void;
}

export function PhotoViewer({ photos, photo, onIndexChange }: PhotoViewerProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const { haptics } = useServices();
  const { confirmDestruction } = useDialogs();
  const galleryRef = useRef<GalleryRefType>(null);
  const primarySelection = useOperation(setPrimaryPhoto, { onSuccess: () => haptics.playFeedback('success') });
  const deletion = useOperation(deletePhoto);
  const index = photos.indexOf(photo);

  function requestDeletion(): void {
    confirmDestruction({
      title: t('photos.deletion.title'),
      message: t('photos.deletion.message'),
      confirmLabel: t('common.delete'),
      onConfirm: () => {
        deletion.run(photo.id);
        if (photos.length === 1) router.back();
      },
    });
  }

  const header = (
    <ScreenHeader
      title={t('photos.position', { position: index + 1, total: photos.length })}
      leading={<IconButton icon={X} color="text" label={t('common.close')} onPress={() => router.back()} />}
      trailing={<IconButton icon={Trash} color="text" label={t('photos.deletion.action')} onPress={requestDeletion} />}
    />
  );

  const footer = (
    <>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
        {describeCaptureDate(localizer, photo) ?? BLANK_CAPTION}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon={ChevronLeft}
          color="text"
          label={t('photos.viewer.previous')}
          isDisabled={index === 0}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
        />
        <View style={styles.primaryButton}>
          <Button
            variant="secondary"
            icon={photo.isPrimary ? Check : Star}
            label={t(photo.isPrimary ? 'photos.primary' : 'photos.setPrimary')}
            isDisabled={photo.isPrimary}
            onPress={() => primarySelection.run(photo.id)}
          />
        </View>
        <IconButton
          icon={ChevronRight}
          color="text"
          label={t('photos.viewer.next')}
          isDisabled={index === photos.length - 1}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
        />
      </View>
    </>
  );

  return (
    <Screen isFullWidth header={header} footer={footer}>
      <PhotoGallery
        // The gallery does not clamp its index when a photo is deleted, so it is mounted again.
        key={photos.length}
        ref={galleryRef}
        photos={photos}
        initialIndex={index}
        onIndexChange={onIndexChange}
        onDismiss={() => router.back()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center', paddingBottom: spacing.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
  primaryButton: { flexShrink: 1 },
});
