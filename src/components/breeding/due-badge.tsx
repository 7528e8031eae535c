import type { ReactElement } from 'react';

import { countDaysBetween } from '../../domain/dates/iso-date';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useToday } from '../../hooks/use-today';
import { getNextDueDate } from '../../operations/breeding/get-next-due-date';
import { Badge } from '../../ui/badge';

/** Counts down to the due date of an expecting dam. Renders nothing for any other animal. */
export function DueBadge({ animalId }: { animalId: string }): ReactElement | null {
  const { t } = useLocalizer();
  const today = useToday();
  const { data: dueDate } = useOperationQuery(['nextDueDate', animalId], (services) =>
    getNextDueDate(services, animalId),
  );
  if (!dueDate) return null;

  const count = countDaysBetween(today, dueDate);
  if (count < 0) return <Badge tone="danger" label={t('breeding.due.overdueDays', { count: -count })} />;
  return <Badge tone="primary" label={count === 0 ? t('breeding.due.today') : t('breeding.due.inDays', { count })} />;
}
