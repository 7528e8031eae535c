import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { isSpeciesInUse, type SpeciesUsage } from '../../domain/species/species';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { getSpeciesName } from '../../i18n/species-name';
import { deleteSpecies } from '../../operations/species/delete-species';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

interface DeleteSpeciesButtonProps {
  species: SpeciesUsage;
  onDeleted: () => void;
}

/** For a species in use, an explanation replaces the button. */
export function DeleteSpeciesButton({ species, onDeleted }: DeleteSpeciesButtonProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { confirmDestruction } = useDialogs();
  const deletion = useOperation(deleteSpecies, { onSuccess: onDeleted });

  function confirmDeletion(): void {
    confirmDestruction({
      title: t('species.deletion.title', { name: getSpeciesName(localizer, species) }),
      message: t('species.deletion.message'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.run(species.id),
    });
  }

  if (isSpeciesInUse(species)) return <Notice icon={Info} message={t('failures.speciesInUse')} />;
  return <Button label={t('species.deletion.action')} variant="danger" onPress={confirmDeletion} />;
}
