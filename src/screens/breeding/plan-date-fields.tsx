import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FormIntegerRow } from '../../components/forms/form-integer-row';
import { FormRecentDateRow } from '../../components/forms/form-recent-date-row';
import type { PlanFields } from '../../domain/breeding/plan';
import type { Species } from '../../domain/species/species';
import { MAX_GESTATION_DAYS } from '../../domain/species/species-input';
import { useAnimalSummary } from '../../hooks/use-animal';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import type { Localizer } from '../../i18n/localizer';
import { getSpeciesName } from '../../i18n/species-name';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { DueDateRow } from './due-date-row';

interface PlanDateFieldsProps {
  form: UseFormReturn<PlanFields>;
  /** True until the plan is mated, while its mating date can be in the future. */
  isPlanned: boolean;
}

function describeGestationDefault(localizer: Localizer, species: Species): string {
  const speciesName = getSpeciesName(localizer, species);
  return species.gestationDays === null
    ? localizer.t('breeding.form.firstGestationHint', { speciesName })
    : localizer.t('breeding.form.gestationHint', { speciesName, gestationDays: species.gestationDays });
}

export function PlanDateFields({ form, isPlanned }: PlanDateFieldsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [damId, matingDate, gestationDays] = useWatch({
    control: form.control,
    name: ['damId', 'matingDate', 'gestationDays'],
  });
  const { data: dam } = useAnimalSummary(damId);
  const species = useAppState().allSpecies.find(({ id }) => id === dam?.speciesId);
  const defaultGestationDays = species?.gestationDays ?? null;

  return (
    <Section title={t('breeding.form.dates')} footnote={species && describeGestationDefault(localizer, species)}>
      <RowGroup>
        <FormRecentDateRow
          form={form}
          name="matingDate"
          label={t('breeding.field.matingDate')}
          allowsFuture={isPlanned}
        />
        <FormIntegerRow
          form={form}
          name="gestationDays"
          label={t('breeding.field.gestationDays')}
          placeholder={String(defaultGestationDays ?? `1–${MAX_GESTATION_DAYS}`)}
        />
        <DueDateRow matingDate={matingDate} gestationDays={gestationDays ?? defaultGestationDays} />
      </RowGroup>
    </Section>
  );
}
