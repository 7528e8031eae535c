import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalAvatar } from '../../components/animal-avatar';
import { DueBadge } from '../../components/breeding/due-badge';
import { AnimalCoiBadge } from '../../components/genetics/animal-coi';
import { SaleBadge } from '../../components/sale-badge';
import { SexIcon } from '../../components/sex-icon';
import { TagLabels } from '../../components/tag-labels';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { describeAge, joinDetails, preventLineBreaks } from '../../i18n/animal-text';
import { getSpeciesName } from '../../i18n/species-name';
import type { AnimalDetail } from '../../operations/animals/get-animal-detail';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';

/** Longer names are set in the smaller title style. */
const MAX_DISPLAY_NAME_LENGTH = 12;
/** Longer names move below the avatar, where they have the full width. */
const MAX_INLINE_NAME_LENGTH = 36;

export function AnimalHeading({ animal }: { animal: AnimalDetail }): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const isStacked = useIsLargeText() || animal.name.length > MAX_INLINE_NAME_LENGTH;
  return (
    <View style={[styles.heading, !isStacked && styles.inlineHeading]}>
      {animal.photoFileName === null ? <AnimalAvatar animal={animal} size={96} /> : null}
      <View style={[styles.text, !isStacked && styles.inlineText]}>
        <View style={styles.nameRow}>
          <Text
            role="heading"
            variant={animal.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
            style={styles.name}
          >
            {animal.name}
          </Text>
          <SexIcon sex={animal.sex} size={22} />
        </View>
        <Text color="textMuted">
          {joinDetails([
            animal.breed ?? getSpeciesName(localizer, animal.species),
            preventLineBreaks(describeAge(localizer, animal, today)),
          ])}
        </Text>
        <TagLabels tags={animal.tags} />
        <View style={styles.badges}>
          <AnimalCoiBadge animal={animal} />
          <SaleBadge status={animal.saleStatus} />
          <DueBadge animalId={animal.id} />
          {animal.isExternal ? <Badge tone="neutral" label={localizer.t('animals.field.isExternal')} /> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg },
  inlineHeading: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: spacing.xs },
  inlineText: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
