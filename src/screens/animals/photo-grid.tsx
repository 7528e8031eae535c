import { useRouter } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../../components/photos/photo-image';
import type { AnimalPhoto } from '../../domain/photos/photo';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { Button } from '../../ui/button';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useColors } from '../../ui/use-colors';

/** The grid is inside the screen's scroll view and is not virtualized, so it mounts one page at a time. */
const PAGE_SIZE = 30;

export function PhotoGrid({ photos }: { photos: readonly AnimalPhoto[] }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const colors = useColors();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <View style={styles.grid}>
        {photos.slice(0, visibleCount).map(({ id, animalId, fileName, isPrimary }, index) => (
          <View key={id} style={styles.cell}>
            <Touchable
              aria-label={joinDetails([
                t('photos.position', { position: index + 1, total: photos.length }),
                isPrimary && t('photos.primary'),
              ])}
              onPress={() => router.navigate({ pathname: '/photo-viewer', params: { animalId, photoId: id } })}
              style={styles.photo}
            >
              <PhotoImage fileName={fileName} resolution="thumbnail" />
              {isPrimary ? (
                <View style={[styles.primaryBadge, { backgroundColor: colors.primary }]}>
                  <Star size={14} color={colors.onPrimary} fill={colors.onPrimary} />
                </View>
              ) : null}
            </Touchable>
          </View>
        ))}
      </View>
      {photos.length > visibleCount ? (
        <Button
          variant="plain"
          label={t('photos.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.button, borderCurve: 'continuous' },
  primaryBadge: {
    position: 'absolute',
    left: spacing.sm,
    top: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
});
