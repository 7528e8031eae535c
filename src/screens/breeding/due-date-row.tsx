import type { ReactElement } from 'react';

import { getDueDate } from '../../domain/breeding/gestation';
import type { PlanFields } from '../../domain/breeding/plan';
import { isIsoDate } from '../../domain/dates/partial-date';
import { MAX_GESTATION_DAYS } from '../../domain/species/species-input';
import { useLocalizer } from '../../hooks/use-localizer';
import { ListRow } from '../../ui/list-row';

/** Shows the due date that a form's values give, or a dash while they are incomplete or invalid. */
export function DueDateRow({
  matingDate,
  gestationDays,
}: Pick<PlanFields, 'matingDate' | 'gestationDays'>): ReactElement {
  const { t, formatDate } = useLocalizer();
  const isValid =
    matingDate !== null &&
    isIsoDate(matingDate) &&
    gestationDays !== null &&
    gestationDays >= 1 &&
    gestationDays <= MAX_GESTATION_DAYS;

  return (
    <ListRow
      title={t('breeding.field.dueDate')}
      value={isValid ? formatDate(getDueDate(matingDate, gestationDays)) : '–'}
    />
  );
}
