import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { PairSummary } from '../../components/breeding/pair-summary';
import { FormLoader } from '../../components/forms/form-loader';
import { FormScreen } from '../../components/forms/form-screen';
import { useLitterDetail } from '../../hooks/use-breeding-records';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeLitterCounts } from '../../i18n/breeding-text';
import { addOffspring } from '../../operations/litters/add-offspring';
import type { LitterDetail } from '../../operations/litters/get-litter-detail';
import { Card } from '../../ui/card';
import { FormCountRow } from './form-count-row';
import { clampRowCount, createBlankOffspring, type OffspringValues } from './litter-form-values';
import { OffspringRows } from './offspring-rows';
import { useOffspringSuggestion } from './use-offspring-suggestion';

interface AdditionValues extends OffspringValues {
  readonly offspringCount: number | null;
}

interface AddedOffspringSectionProps {
  form: UseFormReturn<AdditionValues>;
  litter: LitterDetail;
  maximum: number;
}

function AddedOffspringSection({ form, litter, maximum }: AddedOffspringSectionProps): ReactElement {
  const { t } = useLocalizer();
  const suggestion = useOffspringSuggestion(litter);
  const offspringCount = useWatch({ control: form.control, name: 'offspringCount' });

  return (
    <OffspringRows form={form} rowCount={clampRowCount(offspringCount, maximum)} suggestion={suggestion}>
      <FormCountRow form={form} name="offspringCount" label={t('litters.form.offspringCount')} maximum={maximum} />
    </OffspringRows>
  );
}

function OffspringForm({ litter }: { litter: LitterDetail }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const maximum = litter.bornCount - litter.animals.length;
  const defaultValues: AdditionValues = {
    offspringCount: Math.max(litter.aliveCount - litter.animals.length, 1),
    offspring: createBlankOffspring(),
  };
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues,
    save: (services, { offspring, offspringCount }) =>
      addOffspring(services, litter.id, offspring.slice(0, clampRowCount(offspringCount, maximum))),
    onSaved: () => router.back(),
  });

  return (
    <FormScreen title={t('litters.action.addOffspring')} onSave={submitForm} isSaving={isSaving}>
      <Card>
        <PairSummary pair={litter} subtitle={describeLitterCounts(localizer, litter)} />
      </Card>
      <AddedOffspringSection form={form} litter={litter} maximum={maximum} />
    </FormScreen>
  );
}

/** Adds animals to the stored litter `litterId`. */
export function LitterOffspringScreen(): ReactElement {
  const { litterId } = useLocalSearchParams<{ litterId: string }>();
  const { t } = useLocalizer();
  const query = useLitterDetail(litterId);

  return (
    <FormLoader title={t('litters.action.addOffspring')} query={query}>
      {(litter) => <OffspringForm litter={litter} />}
    </FormLoader>
  );
}
