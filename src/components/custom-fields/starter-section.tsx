import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPrintedByDefault, listStarterFields } from '../../domain/custom-fields/starter-fields';
import { toNameKey } from '../../domain/text/name-key';
import { useAppState } from '../../hooks/use-app-state';
import { useCustomFields } from '../../hooks/use-custom-fields';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { createStarterField } from '../../operations/custom-fields/create-custom-field';
import { Chip } from '../../ui/chip';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';

interface StarterSectionProps {
  speciesId: string;
  /** Omits the fields that certificates would not print. */
  isCertificateOnly?: boolean;
  onCreated?: () => void;
}

/** Offers the starter fields that the species does not have yet. */
export function StarterSection({
  speciesId,
  isCertificateOnly = false,
  onCreated,
}: StarterSectionProps): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { haptics } = useServices();
  const speciesKey = useAppState().allSpecies.find(({ id }) => id === speciesId)?.builtInKey ?? null;
  const labelKeys = useCustomFields(speciesId).map(({ label }) => toNameKey(label));
  const starters = listStarterFields(speciesKey)
    .filter((starter) => !isCertificateOnly || isPrintedByDefault(starter, speciesKey))
    .filter(({ key }) => !labelKeys.includes(toNameKey(t(`customFields.starters.${key}`))));
  const creation = useOperation(createStarterField, {
    onSuccess: () => {
      haptics.playFeedback('success');
      onCreated?.();
    },
  });

  if (starters.length === 0) return null;
  return (
    <Section title={t('customFields.startersTitle')}>
      <View style={styles.chips}>
        {starters.map((starter) => (
          <Chip
            key={starter.key}
            icon={Plus}
            label={t(`customFields.starters.${starter.key}`)}
            onPress={() => creation.run(localizer, speciesId, starter)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
