import { useRouter } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/action-sheet';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useSheet } from '../../hooks/use-sheet';
import { describePair } from '../../i18n/breeding-text';
import { deleteLitter } from '../../operations/litters/delete-litter';
import type { LitterDetail } from '../../operations/litters/get-litter-detail';
import { IconButton } from '../../ui/icon-button';

export function LitterMenuButton({ litter }: { litter: LitterDetail }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const { openSheet } = useSheet();
  const { confirmDestruction } = useDialogs();
  const deletion = useOperation(deleteLitter);
  const { id: litterId, planId, dam } = litter;

  function confirmDeletion(): void {
    confirmDestruction({
      title: t('litters.deletion.title'),
      message: t('litters.deletion.message'),
      confirmLabel: t('common.delete'),
      onConfirm: () => {
        router.back();
        deletion.run(litterId);
      },
    });
  }

  function openMenu(): void {
    const actions: (SheetAction | false)[] = [
      {
        label: t('litters.action.edit'),
        icon: Pencil,
        onPress: () => router.navigate({ pathname: '/litter-edit', params: { litterId } }),
      },
      planId !== null && {
        label: t('litters.action.openPlan'),
        icon: CalendarHeart,
        onPress: () => router.navigate(`/plan/${planId}`),
      },
      dam !== null && {
        label: t('breeding.milestones.manage'),
        icon: ListChecks,
        onPress: () => router.navigate(`/milestones/${dam.speciesId}`),
      },
      { label: t('litters.deletion.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
    ];
    openSheet(
      <ActionSheet title={describePair(localizer, litter)} actions={actions.filter((action) => action !== false)} />,
      'fitted',
    );
  }

  return <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />;
}
