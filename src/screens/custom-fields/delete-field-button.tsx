import type { ReactElement } from 'react';

import type { CustomField } from '../../domain/custom-fields/custom-field';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { countCustomValues, deleteCustomField } from '../../operations/custom-fields/delete-custom-field';
import { Button } from '../../ui/button';

export function DeleteFieldButton({ field, onDeleted }: { field: CustomField; onDeleted: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { confirmDestruction } = useDialogs();
  const deletion = useOperation(deleteCustomField, { onSuccess: onDeleted });
  const impactCheck = useOperation(countCustomValues, {
    isReadOnly: true,
    onSuccess: (count) =>
      confirmDestruction({
        title: t('customFields.deletion.title', { label: field.label }),
        message: t(count === 0 ? 'customFields.deletion.noValues' : 'customFields.deletion.values', { count }),
        confirmLabel: t('common.delete'),
        onConfirm: () => deletion.run(field.id),
      }),
  });
  return (
    <Button
      label={t('customFields.deletion.action')}
      variant="danger"
      isBusy={deletion.isPending}
      onPress={() => impactCheck.run(field.id)}
    />
  );
}
