import type { ReactElement } from 'react';

import { getGestation } from '../../domain/breeding/gestation';
import type { Plan } from '../../domain/breeding/plan';
import type { PlanStatus } from '../../domain/breeding/plan-status';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { describePlanStatus } from '../../i18n/breeding-text';
import { Badge } from '../../ui/badge';
import type { Tone } from '../../ui/tokens';

const TONE_BY_STATUS: Readonly<Record<PlanStatus, Tone>> = {
  planned: 'neutral',
  mated: 'male',
  pregnant: 'primary',
  delivered: 'primary',
  failed: 'warning',
  cancelled: 'neutral',
};

export function PlanStatusBadge({ plan }: { plan: Plan }): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  const tone = getGestation(plan, today)?.isOverdue ? 'danger' : TONE_BY_STATUS[plan.status];
  return <Badge label={describePlanStatus(localizer, plan, today)} tone={tone} />;
}
