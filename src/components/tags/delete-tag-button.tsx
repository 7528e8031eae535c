import type { ReactElement } from 'react';

import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { deleteTag } from '../../operations/tags/delete-tag';
import { getTagUsage } from '../../operations/tags/list-tags';
import { Button } from '../../ui/button';

export function DeleteTagButton({ tagId, onDeleted }: { tagId: string; onDeleted: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { confirmDestruction } = useDialogs();
  const deletion = useOperation(deleteTag, { onSuccess: onDeleted });
  const impactCheck = useOperation(getTagUsage, {
    isReadOnly: true,
    onSuccess: ({ name, animalCount }) =>
      confirmDestruction({
        title: t('tags.deletion.title', { name }),
        message: animalCount === 0 ? undefined : t('tags.deletion.animals', { count: animalCount }),
        confirmLabel: t('common.delete'),
        onConfirm: () => deletion.run(tagId),
      }),
  });
  return <Button label={t('tags.deletion.action')} variant="danger" onPress={() => impactCheck.run(tagId)} />;
}
