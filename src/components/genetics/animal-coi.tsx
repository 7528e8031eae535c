import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AnimalSummary } from '../../domain/animals/animal';
import { useInbreeding } from '../../hooks/use-inbreeding';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { CoiBadge } from './coi-badge';
import { CoiRow } from './coi-row';

/** A shortcut to the inbreeding detail, for a row of badges. It is absent if too little is known. */
export function AnimalCoiBadge({ animal }: { animal: AnimalSummary }): ReactElement | null {
  const router = useRouter();
  const coefficient = useInbreeding(animal).data?.coefficient ?? null;
  if (coefficient === null) return null;
  return (
    <Touchable onPress={() => router.navigate(`/inbreeding/${animal.id}`)} style={styles.touchTarget}>
      <CoiBadge coefficient={coefficient} subject="animal" />
    </Touchable>
  );
}

/** The `CoiRow` of `animal`. It opens the inbreeding detail. */
export function AnimalCoiRow({ animal, isCompact }: { animal: AnimalSummary; isCompact?: boolean }): ReactElement {
  const router = useRouter();
  return (
    <CoiRow
      pairing={animal}
      subject="animal"
      isCompact={isCompact}
      onPress={() => router.navigate(`/inbreeding/${animal.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.md, marginVertical: -spacing.md },
});
