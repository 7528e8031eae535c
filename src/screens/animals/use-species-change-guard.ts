import type { UseFormReturn } from 'react-hook-form';

import { findDiscardedFields } from '../../domain/custom-fields/custom-texts';
import { useAppState } from '../../hooks/use-app-state';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalInput } from '../../operations/animals/save-animal';

/** Returns a handler that calls `submitForm`, after a confirmation if a change of species discards custom values. */
export function useSpeciesChangeGuard(form: UseFormReturn<AnimalInput>, submitForm: () => void): () => void {
  const { t } = useLocalizer();
  const { customFields } = useAppState();
  const { confirmDestruction } = useDialogs();

  return () => {
    const { speciesId, customTexts = {} } = form.getValues();
    const labels = findDiscardedFields(customFields, customTexts, speciesId).map((field) => field.label);
    if (labels.length === 0) {
      submitForm();
      return;
    }
    confirmDestruction({
      title: t('customFields.discard.title', { count: labels.length }),
      message: t('customFields.discard.speciesChange', { labels: labels.join(', ') }),
      confirmLabel: t('customFields.discard.confirm'),
      onConfirm: submitForm,
    });
  };
}
