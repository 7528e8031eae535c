import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { PHOTO_SOURCES, type PhotoSource, type StagedPhoto } from '../../domain/photos/photo';
import { useLocalizer } from '../../hooks/use-localizer';
import { useServices } from '../../hooks/use-services';
import { useThumbnailUri } from '../../hooks/use-thumbnail-uri';
import { getThumbnailPath, PHOTO_STAGING_DIRECTORY } from '../../operations/photos/photo-paths';
import { Avatar } from '../../ui/avatar';
import { Icon, type IconComponent } from '../../ui/icon';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';
import { PhotoImportProgress } from './photo-import-progress';
import type { FormPhotos } from './use-form-photos';

/** The height of the name field. */
const BUTTON_SIZE = 72;
const THUMBNAIL_SIZE = 56;

interface PhotoFieldProps {
  photos: FormPhotos;
  /** The stored primary photo, which the button shows until a new one is picked. */
  storedFileName: string | null;
  /** The field beside the button. */
  children: ReactNode;
}

function CornerBadge({ icon }: { icon: IconComponent }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]}>
      <Icon icon={icon} size={14} color="onPrimary" />
    </View>
  );
}

export function PhotoField({ photos, storedFileName, children }: PhotoFieldProps): ReactElement {
  const { t } = useLocalizer();
  const { dialogs, fileStore } = useServices();
  const storedUri = useThumbnailUri(storedFileName);
  const [firstPhoto] = photos.stagedPhotos;
  const imageUri = firstPhoto ? getStagedUri(firstPhoto) : storedUri;

  function getStagedUri({ fileName }: StagedPhoto): string {
    return fileStore.getUri(getThumbnailPath(PHOTO_STAGING_DIRECTORY, fileName));
  }

  // An alert, because iOS cannot present the picker while a sheet is still closing.
  async function chooseSource(): Promise<void> {
    Keyboard.dismiss();
    const source = await dialogs.showDialog<PhotoSource | null>({
      title: t('photos.add'),
      buttons: [
        { label: t('common.cancel'), choice: null, style: 'cancel' },
        ...PHOTO_SOURCES.map((choice) => ({ label: t(`photos.sources.${choice}`), choice })),
      ],
    });
    if (source) photos.openPicker(source);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Touchable aria-label={t('photos.add')} isDisabled={photos.isPending} onPress={() => void chooseSource()}>
          <Avatar imageUri={imageUri} icon={Camera} size={BUTTON_SIZE} />
          {imageUri ? <CornerBadge icon={Camera} /> : null}
        </Touchable>
        <View style={styles.sibling}>{children}</View>
      </View>
      <PhotoImportProgress photoImport={photos} />
      {firstPhoto ? (
        <FlatList
          horizontal
          data={photos.stagedPhotos}
          keyExtractor={(photo) => photo.fileName}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.thumbnails}
          contentContainerStyle={styles.thumbnailsContent}
          renderItem={({ item, index }) => (
            <Touchable
              aria-label={t('photos.remove', { position: index + 1 })}
              onPress={() => photos.removePhoto(item.fileName)}
            >
              <Avatar imageUri={getStagedUri(item)} icon={Camera} size={THUMBNAIL_SIZE} />
              <CornerBadge icon={X} />
            </Touchable>
          )}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  sibling: { flex: 1 },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  thumbnails: { marginHorizontal: -spacing.lg },
  thumbnailsContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
