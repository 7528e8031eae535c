import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormRecentDateRow } from '../../components/forms/form-recent-date-row';
import { MAX_LITTER_SIZE } from '../../domain/breeding/litter';
import { useLocalizer } from '../../hooks/use-localizer';
import { RowGroup } from '../../ui/row-group';
import { FormCountRow } from './form-count-row';
import type { LitterFormValues } from './litter-form-values';

export function BirthFields({ form }: { form: UseFormReturn<LitterFormValues> }): ReactElement {
  const { t } = useLocalizer();
  // The number alive follows the number born until the keeper sets it.
  const [isAliveCountLinked, setIsAliveCountLinked] = useState(() => form.getValues('aliveCount') === null);

  function handleBornCountChange(bornCount: number | null): void {
    if (isAliveCountLinked) form.setValue('aliveCount', bornCount, { shouldDirty: true });
    form.clearErrors('aliveCount');
  }

  return (
    <RowGroup>
      <FormRecentDateRow form={form} name="birthDate" label={t('litters.field.birthDate')} />
      <FormCountRow
        form={form}
        name="bornCount"
        label={t('litters.field.bornCount')}
        maximum={MAX_LITTER_SIZE}
        onChange={handleBornCountChange}
      />
      <FormCountRow
        form={form}
        name="aliveCount"
        label={t('litters.field.aliveCount')}
        maximum={MAX_LITTER_SIZE}
        onChange={() => setIsAliveCountLinked(false)}
      />
    </RowGroup>
  );
}
