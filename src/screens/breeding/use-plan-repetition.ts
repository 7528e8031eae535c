import { useRouter } from 'expo-router';

import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { repeatPlan } from '../../operations/breeding/save-plan';

/** Returns a handler that creates a new plan for the pair of `planId` and shows it in place of the current screen. */
export function usePlanRepetition(planId: string): () => void {
  const router = useRouter();
  const { haptics } = useServices();
  const repetition = useOperation(repeatPlan, {
    onSuccess: ({ id }) => {
      haptics.playFeedback('success');
      router.replace(`/plan/${id}`);
    },
  });
  return () => repetition.run(planId);
}
