import { useRouter } from 'expo-router';

import type { AnimalSummary } from '../../domain/animals/animal';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import type { Translate } from '../../i18n/translator';
import { deleteAnimal, type DeletionImpact, getDeletionImpact } from '../../operations/animals/delete-animal';

function describeImpact(t: Translate, impact: DeletionImpact): string {
  const { photoCount, offspringCount, cancelledPlanCount, planCount, litterCount } = impact;
  const sentences = [
    photoCount > 0 && t('animals.deletion.photos', { count: photoCount }),
    offspringCount > 0 && t('animals.deletion.offspring', { count: offspringCount }),
    cancelledPlanCount > 0 && t('animals.deletion.cancelledPlans', { count: cancelledPlanCount }),
    planCount > 0 && t('animals.deletion.plans', { count: planCount }),
    litterCount > 0 && t('animals.deletion.litters', { count: litterCount }),
    t('animals.deletion.irreversible'),
  ];
  return sentences.filter(Boolean).join('\n');
}

/** Returns a handler that states what deleting `animal` affects, and on confirmation closes the screen and deletes it. */
export function useAnimalDeletion(animal: AnimalSummary): () => void {
  const { t } = useLocalizer();
  const router = useRouter();
  const { confirmDestruction } = useDialogs();
  const deletion = useOperation(deleteAnimal);
  const impactCheck = useOperation(getDeletionImpact, {
    isReadOnly: true,
    onSuccess: (impact) =>
      confirmDestruction({
        title: t('animals.deletion.title', { name: animal.name }),
        message: describeImpact(t, impact),
        confirmLabel: t('common.delete'),
        onConfirm: () => {
          router.back();
          deletion.run(animal.id);
        },
      }),
  });
  return () => impactCheck.run(animal.id);
}
