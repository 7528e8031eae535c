import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnimalSummary } from '../../domain/animals/animal';
import { canBreed } from '../../domain/genetics/mate-ranking';
import { useLocalizer } from '../../hooks/use-localizer';
import { ActionTile } from '../../ui/action-tile';
import { spacing } from '../../ui/tokens';

export function AnimalActionTiles({ animal }: { animal: AnimalSummary }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <View style={styles.tiles}>
      <ActionTile
        icon={Network}
        label={t('animals.detail.pedigree')}
        onPress={() => router.navigate(`/pedigree/${animal.id}`)}
      />
      {canBreed(animal) ? (
        <ActionTile
          icon={Heart}
          label={t('genetics.mates.action')}
          onPress={() => router.navigate(`/mates/${animal.id}`)}
        />
      ) : null}
      <ActionTile
        icon={FileText}
        label={t('animals.detail.exportPdf')}
        onPress={() => router.navigate({ pathname: '/export', params: { animalId: animal.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
