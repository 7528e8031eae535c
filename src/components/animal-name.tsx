import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnimalSummary } from '../domain/animals/animal';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { useIsLargeText } from '../ui/use-is-large-text';
import { SexIcon } from './sex-icon';

/** The name on at most two lines, followed by the sex icon. */
export function AnimalName({ animal }: { animal: Pick<AnimalSummary, 'name' | 'sex'> }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Text variant="name" numberOfLines={2} style={styles.name}>
        {animal.name}
      </Text>
      <SexIcon sex={animal.sex} size={isLargeText ? 22 : 15} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
