import { useRouter } from 'expo-router';

import type { AnimalSummary } from '../../domain/animals/animal';
import { useLimitCheck } from '../../hooks/use-limit-check';

/** Returns the route parameter that makes `animal` a parent. An animal of unknown sex is taken as the dam. */
export function toParentParameters({ id, sex }: Pick<AnimalSummary, 'id' | 'sex'>): Record<string, string> {
  return sex === 'male' ? { sireId: id } : { damId: id };
}

/** Returns a handler that opens the form of a new plan, or the paywall at the free limit. */
export function usePlanCreation(parent?: Pick<AnimalSummary, 'id' | 'sex'>): () => void {
  const router = useRouter();
  return useLimitCheck('activePlans', () =>
    router.navigate({ pathname: '/plan-edit', params: parent && toParentParameters(parent) }),
  );
}
