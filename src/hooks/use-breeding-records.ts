import type { UseQueryResult } from '@tanstack/react-query';

import { getPlanDetail, type PlanDetail } from '../operations/breeding/get-plan-detail';
import { getLitterDetail, type LitterDetail } from '../operations/litters/get-litter-detail';
import { useOperationQuery } from './use-operation-query';

export function usePlanDetail(planId: string): UseQueryResult<PlanDetail> {
  return useOperationQuery(['planDetail', planId], (services) => getPlanDetail(services, planId));
}

export function useLitterDetail(litterId: string): UseQueryResult<LitterDetail> {
  return useOperationQuery(['litterDetail', litterId], (services) => getLitterDetail(services, litterId));
}
