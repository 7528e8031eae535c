import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarterSection } from '../../components/custom-fields/starter-section';
import { FormTextField, nextFieldProps } from '../../components/forms/form-text-input';
import { Sheet } from '../../components/sheet';
import { countAncestorPositions } from '../../domain/pedigree/pedigree';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { ScrollContent } from '../../ui/scroll-content';
import { spacing } from '../../ui/tokens';
import { AncestorActions } from './ancestor-actions';
import { AncestorDetailFields } from './ancestor-detail-fields';
import { AncestorSuggestions } from './ancestor-suggestions';
import { describeRelation, describeSlot } from './describe-relation';
import { PedigreeMinimap } from './pedigree-minimap';
import { useAncestorForm, type AncestorStep } from './use-ancestor-form';

/** Content for a tall sheet: fills the empty slots of a pedigree one after another, starting at `initialStep`. */
export function AncestorSheet({ initialStep }: { initialStep: AncestorStep }): ReactElement {
  const { t } = useLocalizer();
  const ancestorForm = useAncestorForm(initialStep);
  const { step, form, saveAncestor } = ancestorForm;
  const { pedigree, slot } = step;
  const progress = t('pedigree.knownCount', countAncestorPositions(pedigree));

  return (
    <Sheet
      title={describeSlot(t, slot)}
      subtitle={joinDetails([describeRelation(t, slot.position), progress])}
      footer={<AncestorActions {...ancestorForm} />}
    >
      <ScrollContent>
        <View style={styles.nameRow}>
          <PedigreeMinimap pedigree={pedigree} currentPosition={slot.position} />
          <View style={styles.fill}>
            <FormTextField
              {...nextFieldProps}
              form={form}
              name="name"
              label={t('animals.field.name')}
              variant="name"
              autoFocus
              autoCapitalize="words"
              autoCorrect={false}
            />
          </View>
        </View>
        <AncestorSuggestions
          form={form}
          slot={slot}
          onSelect={(existingId) => saveAncestor({ existingId, shouldAdvance: true })}
        />
        <AncestorDetailFields form={form} slot={slot} />
        <StarterSection speciesId={slot.child.speciesId} isCertificateOnly />
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nameRow: { flexDirection: 'row', gap: spacing.md },
});
