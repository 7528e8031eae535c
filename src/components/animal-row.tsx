import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AnimalSummary } from '../domain/animals/animal';
import type { Tag } from '../domain/tags/tag';
import { useLocalizer } from '../hooks/use-localizer';
import { useToday } from '../hooks/use-today';
import { describeAge, joinDetails } from '../i18n/animal-text';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { AnimalAvatar } from './animal-avatar';
import { AnimalName } from './animal-name';
import { TagLabels } from './tag-labels';

interface AnimalRowProps {
  animal: AnimalSummary;
  /** Defaults to the birth date and age. */
  subtitle?: string;
  tags?: readonly Tag[];
  trailing?: ReactNode;
  avatarSize?: number;
  onPress: () => void;
}

export function AnimalRow({
  animal,
  subtitle,
  tags = [],
  trailing,
  avatarSize = 52,
  onPress,
}: AnimalRowProps): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const details =
    subtitle ??
    joinDetails([animal.birthDate && localizer.formatDate(animal.birthDate), describeAge(localizer, animal, today)]);
  const sexLabel = animal.sex !== 'unknown' && localizer.t(`animals.sex.${animal.sex}`);
  const label = [animal.name, sexLabel, details, ...tags.map((tag) => tag.name)].filter(Boolean).join(', ');

  return (
    <Touchable feedback="highlight" aria-label={label} onPress={onPress} style={styles.row}>
      <AnimalAvatar animal={animal} size={avatarSize} />
      <View style={styles.text}>
        <AnimalName animal={animal} />
        {details === '' ? null : (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
        <TagLabels tags={tags} />
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
