import { useRouter } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { getGestation } from '../../domain/breeding/gestation';
import type { Plan } from '../../domain/breeding/plan';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { changePlanStatus } from '../../operations/breeding/change-plan-status';
import { Button } from '../../ui/button';
import { usePlanRepetition } from './use-plan-repetition';

/** The step that follows the status of a plan that has a dam and no litter. */
export function PlanNextAction({ plan }: { plan: Plan }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { haptics } = useServices();
  const startRepetition = usePlanRepetition(plan.id);
  const statusChange = useOperation(changePlanStatus, { onSuccess: () => haptics.playFeedback('success') });
  const isDue = getGestation(plan, useToday())?.progress === 1;

  function openForm(pathname: string): void {
    router.navigate({ pathname, params: { planId: plan.id } });
  }

  const recordLitterButton = <Button label={t('litters.action.record')} onPress={() => openForm('/litter-edit')} />;
  switch (plan.status) {
    case 'planned':
      return <Button label={t('breeding.action.recordMating')} onPress={() => openForm('/plan-mating')} />;
    case 'mated':
      if (isDue) return recordLitterButton;
      return (
        <>
          <Button label={t('breeding.action.confirmPregnancy')} onPress={() => statusChange.run(plan.id, 'pregnant')} />
          <Button variant="plain" label={t('litters.action.record')} onPress={() => openForm('/litter-edit')} />
        </>
      );
    case 'pregnant':
    case 'delivered':
      return recordLitterButton;
    case 'failed':
    case 'cancelled':
      return <Button icon={Repeat} label={t('breeding.action.repeat')} onPress={startRepetition} />;
  }
}
