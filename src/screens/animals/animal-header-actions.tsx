import { useRouter } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/action-sheet';
import { usePlanCreation } from '../../components/breeding/use-plan-creation';
import type { AnimalSummary } from '../../domain/animals/animal';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { HeaderButton } from '../../ui/header-button';
import { IconButton } from '../../ui/icon-button';
import { DuplicatePicker } from './duplicate-picker';
import { useAnimalDeletion } from './use-animal-deletion';

export function AnimalHeaderActions({ animal }: { animal: AnimalSummary }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { openSheet } = useSheet();
  const requestDeletion = useAnimalDeletion(animal);
  const createPlan = usePlanCreation(animal);

  const menuActions: SheetAction[] = [
    { label: t('breeding.action.add'), icon: CalendarHeart, onPress: createPlan },
    {
      label: t('transfer.pedigreeFile.action'),
      icon: Send,
      onPress: () => router.navigate({ pathname: '/pedigree-file', params: { animalId: animal.id } }),
    },
    {
      label: t('merge.menuAction'),
      icon: Merge,
      onPress: () => openSheet(<DuplicatePicker animal={animal} />, 'tall'),
    },
    { label: t('animals.deletion.action'), icon: Trash, isDestructive: true, onPress: requestDeletion },
  ];

  return (
    <>
      <HeaderButton
        label={t('common.edit')}
        isProminent
        onPress={() => router.navigate({ pathname: '/animal-edit', params: { animalId: animal.id } })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => openSheet(<ActionSheet title={animal.name} actions={menuActions} />, 'fitted')}
      />
    </>
  );
}
