import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/query-content';
import { PHOTO_SOURCES } from '../../domain/photos/photo';
import { useLocalizer } from '../../hooks/use-localizer';
import { type PhotoImport, usePhotoImport } from '../../hooks/use-photo-import';
import { usePhotos } from '../../hooks/use-photos';
import { useServices } from '../../hooks/use-services';
import { addPhotos } from '../../operations/photos/add-photos';
import { Button } from '../../ui/button';
import { EmptyCard } from '../../ui/empty-card';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';
import { PhotoGrid } from './photo-grid';
import { PhotoImportProgress } from './photo-import-progress';

const SOURCE_ICONS = { camera: Camera, library: Images };

function PhotoSourceButtons({ photoImport }: { photoImport: PhotoImport }): ReactElement {
  const { t } = useLocalizer();
  if (photoImport.progress !== null) return <PhotoImportProgress photoImport={photoImport} />;
  return (
    <View style={styles.buttons}>
      {PHOTO_SOURCES.map((source) => (
        <View key={source} style={styles.button}>
          <Button
            variant="secondary"
            icon={SOURCE_ICONS[source]}
            label={t(`photos.sources.${source}`)}
            isDisabled={photoImport.isPending}
            onPress={() => photoImport.openPicker(source)}
          />
        </View>
      ))}
    </View>
  );
}

function PhotosSection({ animalId }: { animalId: string }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const reorderAction = {
    label: t('photos.reorder.action'),
    onPress: (): void => router.navigate({ pathname: '/photo-order', params: { animalId } }),
  };
  return (
    <QueryContent query={usePhotos(animalId)}>
      {(photos) =>
        photos.length === 0 ? (
          <EmptyCard icon={Images} title={t('photos.emptyTitle')} message={t('photos.emptyMessage')} />
        ) : (
          <Section
            title={t('photos.count', { count: photos.length })}
            action={photos.length > 1 ? reorderAction : undefined}
          >
            <PhotoGrid photos={photos} />
          </Section>
        )
      }
    </QueryContent>
  );
}

/** Stays mounted while another tab is active, so that a running import keeps its progress and Cancel button. */
export function AnimalPhotosTab({ animalId, isActive }: { animalId: string; isActive: boolean }): ReactElement | null {
  const { haptics } = useServices();
  const photoImport = usePhotoImport({
    animalId,
    processPhotos: (services, monitor, pickedPhotos) => addPhotos(services, monitor, animalId, pickedPhotos),
    onSuccess: () => haptics.playFeedback('success'),
    // A photo from the camera has no other copy.
    continuesAfterClose: true,
  });
  if (!isActive) return null;
  return (
    <>
      <PhotoSourceButtons photoImport={photoImport} />
      <PhotosSection animalId={animalId} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
