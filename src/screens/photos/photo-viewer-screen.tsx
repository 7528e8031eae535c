import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { BackHeader } from '../../components/back-header';
import { QueryContent } from '../../components/query-content';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePhotos } from '../../hooks/use-photos';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { darkColors } from '../../ui/tokens';
import { ColorsOverrideContext } from '../../ui/use-colors';
import { PhotoViewer } from './photo-viewer';

/** Shows the photos of `animalId`, starting at `photoId`. It is dark in both colour schemes. */
export function PhotoViewerScreen(): ReactElement {
  const { animalId, photoId } = useLocalSearchParams<{ animalId: string; photoId?: string }>();
  const { t } = useLocalizer();
  const query = usePhotos(animalId);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const photos = query.data ?? [];
  const requestedIndex = selectedIndex ?? photos.findIndex(({ id }) => id === photoId);
  const index = Math.min(Math.max(requestedIndex, 0), photos.length - 1);
  const photo = photos[index];
  return (
    <ColorsOverrideContext value={darkColors}>
      <StatusBar style="light" />
      {photo ? (
        <PhotoViewer photos={photos} photo={photo} onIndexChange={setSelectedIndex} />
      ) : (
        <Screen header={<BackHeader />}>
          <QueryContent query={query}>{() => <EmptyState icon={Images} title={t('photos.emptyTitle')} />}</QueryContent>
        </Screen>
      )}
    </ColorsOverrideContext>
  );
}
