import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalAvatar } from '../../components/animal-avatar';
import { AnimalName } from '../../components/animal-name';
import type { DraftAnimal } from '../../domain/import/draft-animal';
import { useAppState } from '../../hooks/use-app-state';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/tokens';

interface DraftRowProps {
  draft: DraftAnimal;
  details: string;
  children?: ReactNode;
}

/** An animal as the import would save it. */
export function DraftRow({ draft, details, children }: DraftRowProps): ReactElement {
  const speciesKey = useAppState().allSpecies.find(({ id }) => id === draft.speciesId)?.builtInKey ?? null;
  return (
    <View style={styles.row}>
      <AnimalAvatar animal={{ sex: draft.sex, speciesKey, photoFileName: null }} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <AnimalName animal={draft} />
        {details === '' ? null : (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
