import type { LitterFields } from '../../domain/breeding/litter';
import type { Plan } from '../../domain/breeding/plan';
import { useLocalizer } from '../../hooks/use-localizer';
import { type OperationHandle, useOperation } from '../../hooks/use-operation';
import { describePair } from '../../i18n/breeding-text';
import { findPlanOfLitter } from '../../operations/breeding/expecting-plans';
import type { Services } from '../../services/services';

interface PlanChoice {
  /** Null for a litter without a plan. */
  readonly plan: Plan | null;
}

/** For a litter that was not started from a plan: asks whether it delivers a plan in which its dam is expecting. */
export function usePlanChoice(
  onChosen: (plan: Plan | null) => void,
  onError: (error: Error) => void,
): OperationHandle<[LitterFields]> {
  const localizer = useLocalizer();
  const { t } = localizer;

  /** Resolves with null if the keeper cancels. */
  async function choosePlan(services: Services, litter: LitterFields): Promise<PlanChoice | null> {
    const plan = await findPlanOfLitter(services, litter);
    if (!plan) return { plan };

    return services.dialogs.showDialog<PlanChoice | null>({
      title: t('litters.planChoice.title', { pair: describePair(localizer, plan) }),
      message: t('litters.planChoice.message'),
      buttons: [
        { label: t('common.cancel'), choice: null, style: 'cancel' },
        { label: t('litters.planChoice.decline'), choice: { plan: null } },
        { label: t('litters.planChoice.accept'), choice: { plan } },
      ],
    });
  }

  return useOperation(choosePlan, {
    isReadOnly: true,
    onSuccess: (choice) => {
      if (choice) onChosen(choice.plan);
    },
    onError,
  });
}
