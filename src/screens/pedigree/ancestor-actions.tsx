import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { isLastEmptySlot, PAPER_GENERATION_COUNT } from '../../domain/pedigree/pedigree';
import { getGeneration } from '../../domain/pedigree/pedigree-positions';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import type { AncestorForm } from './use-ancestor-form';

/** Skip and Done are offered only while the form is unchanged, so they never discard text. */
export function AncestorActions({ step, form, saveAncestor, skipSlot }: AncestorForm): ReactElement {
  const { t } = useLocalizer();
  const { closeSheet } = useSheet();
  const isStacked = useIsLargeText();
  const { isDirty } = useFormState({ control: form.control });
  const isBeyondPaper = getGeneration(step.slot.position) > PAPER_GENERATION_COUNT;

  function saveAndClose(): void {
    saveAncestor({ shouldAdvance: false });
  }

  if (isLastEmptySlot(step.pedigree, step.slot.position)) {
    return <Button label={t('common.save')} onPress={saveAndClose} />;
  }
  return (
    <View style={[styles.actions, !isStacked && styles.row]}>
      {isDirty ? (
        <Button label={t('common.save')} variant="secondary" onPress={saveAndClose} />
      ) : (
        <Button label={t('pedigree.ancestor.skip')} variant="secondary" onPress={skipSlot} />
      )}
      <View style={!isStacked && styles.primaryAction}>
        {isBeyondPaper && !isDirty ? (
          <Button label={t('common.done')} onPress={closeSheet} />
        ) : (
          <Button label={t('pedigree.ancestor.saveAndNext')} onPress={() => saveAncestor({ shouldAdvance: true })} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  primaryAction: { flex: 1 },
});
