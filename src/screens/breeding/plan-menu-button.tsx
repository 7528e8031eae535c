import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/action-sheet';
import { ACTIVE_PLAN_STATUSES } from '../../domain/breeding/plan-status';
import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useSheet } from '../../hooks/use-sheet';
import { describePair } from '../../i18n/breeding-text';
import { changePlanStatus } from '../../operations/breeding/change-plan-status';
import { deletePlan } from '../../operations/breeding/delete-plan';
import type { PlanDetail } from '../../operations/breeding/get-plan-detail';
import { IconButton } from '../../ui/icon-button';
import { usePlanRepetition } from './use-plan-repetition';

function usePlanActions(plan: PlanDetail): SheetAction[] {
  const { t } = useLocalizer();
  const router = useRouter();
  const { confirmDestruction } = useDialogs();
  const startRepetition = usePlanRepetition(plan.id);
  const statusChange = useOperation(changePlanStatus);
  const deletion = useOperation(deletePlan);
  const { dam } = plan;
  const isActive = ACTIVE_PLAN_STATUSES.includes(plan.status);

  function confirmFinalStatus(status: 'failed' | 'cancelled'): void {
    confirmDestruction({
      title: t(`breeding.finish.${status}.title`),
      message: t('breeding.finish.message'),
      confirmLabel: t(`breeding.finish.${status}.action`),
      cancelLabel: t('breeding.finish.keep'),
      onConfirm: () => statusChange.run(plan.id, status),
    });
  }

  function confirmDeletion(): void {
    const sentences = [
      plan.notes.length > 0 && t('breeding.deletion.notes', { count: plan.notes.length }),
      plan.litter && t('breeding.deletion.litter'),
      t('animals.deletion.irreversible'),
    ];
    confirmDestruction({
      title: t('breeding.deletion.title'),
      message: sentences.filter(Boolean).join('\n'),
      confirmLabel: t('common.delete'),
      onConfirm: () => {
        router.back();
        deletion.run(plan.id);
      },
    });
  }

  const actions: (SheetAction | false)[] = [
    {
      label: t('breeding.form.editTitle'),
      icon: Pencil,
      onPress: () => router.navigate({ pathname: '/plan-edit', params: { planId: plan.id } }),
    },
    dam !== null && {
      label: t('breeding.milestones.manage'),
      icon: ListChecks,
      onPress: () => router.navigate(`/milestones/${dam.speciesId}`),
    },
    dam !== null && !isActive && { label: t('breeding.action.repeat'), icon: Repeat, onPress: startRepetition },
    isActive && {
      label: t('breeding.finish.failed.action'),
      icon: CircleX,
      onPress: () => confirmFinalStatus('failed'),
    },
    isActive && {
      label: t('breeding.finish.cancelled.action'),
      icon: Ban,
      onPress: () => confirmFinalStatus('cancelled'),
    },
    { label: t('breeding.deletion.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  return actions.filter((action) => action !== false);
}

export function PlanMenuButton({ plan }: { plan: PlanDetail }): ReactElement {
  const localizer = useLocalizer();
  const { openSheet } = useSheet();
  const actions = usePlanActions(plan);

  return (
    <IconButton
      icon={Ellipsis}
      label={localizer.t('common.moreActions')}
      onPress={() => openSheet(<ActionSheet title={describePair(localizer, plan)} actions={actions} />, 'fitted')}
    />
  );
}
