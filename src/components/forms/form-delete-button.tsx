import type { ReactElement } from 'react';

import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import type { Services } from '../../services/services';
import { Button } from '../../ui/button';

interface FormDeleteButtonProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  deleteRecord: (services: Services) => Promise<void>;
  /** Closes the form. */
  onDeleted: () => void;
}

/** Deletes the record that a form edits, after a confirmation. */
export function FormDeleteButton({
  label,
  confirmationTitle,
  confirmationMessage,
  deleteRecord,
  onDeleted,
}: FormDeleteButtonProps): ReactElement {
  const { t } = useLocalizer();

  const { confirmDestruction } = useDialogs();
  const deletion = useOperation(deleteRecord, { onSuccess: onDeleted });

  function confirmDeletion(): void {
    confirmDestruction({
      title: confirmationTitle,
      message: confirmationMessage,
      confirmLabel: t('common.delete'),
      onConfirm: deletion.run,
    });
  }

  return <Button variant="danger" label={label} onPress={confirmDeletion} />;
}
