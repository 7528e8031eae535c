import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { PhotoImage } from '../../components/photos/photo-image';
import { QueryContent } from '../../components/query-content';
import { ReorderableList } from '../../components/reorderable-list';
import type { AnimalPhoto } from '../../domain/photos/photo';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePhotos } from '../../hooks/use-photos';
import { joinDetails } from '../../i18n/animal-text';
import { reorderPhotos } from '../../operations/photos/reorder-photos';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/tokens';
import { describeCaptureDate } from './describe-capture-date';

function PhotoOrderList({ photos }: { photos: readonly AnimalPhoto[] }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;

  function describePosition(index: number): string {
    return t('photos.position', { position: index + 1, total: photos.length });
  }

  return (
    <ReorderableList
      items={photos}
      getItemLabel={(_photo, index) => describePosition(index)}
      saveOrder={reorderPhotos}
      header={
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t('photos.reorder.hint')}
        </Text>
      }
      renderRow={(photo, index) => (
        <ListRow
          title={describePosition(index)}
          subtitle={joinDetails([photo.isPrimary && t('photos.primary'), describeCaptureDate(localizer, photo)])}
          leading={
            <View style={styles.thumbnail}>
              <PhotoImage fileName={photo.fileName} resolution="thumbnail" />
            </View>
          }
        />
      )}
    />
  );
}

export function PhotoOrderScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const { t } = useLocalizer();
  return (
    <Screen header={<BackHeader title={t('photos.reorder.title')} />}>
      <QueryContent query={usePhotos(animalId)}>{(photos) => <PhotoOrderList photos={photos} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  thumbnail: { width: 72, height: 72, marginLeft: -spacing.xs, overflow: 'hidden', borderRadius: radii.input },
});
