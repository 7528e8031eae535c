import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { FormIntegerRow } from '../../components/forms/form-integer-row';
import { FormLoader } from '../../components/forms/form-loader';
import { FormScreen } from '../../components/forms/form-screen';
import { FormTextField, nextFieldProps } from '../../components/forms/form-text-input';
import type { SpeciesUsage } from '../../domain/species/species';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { getSpeciesName } from '../../i18n/species-name';
import { saveSpecies } from '../../operations/species/save-species';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { DeleteSpeciesButton } from './delete-species-button';
import { SpeciesLinks } from './species-links';
import { useSpeciesUsage } from './use-species-usage';

interface SpeciesFormProps {
  title: string;
  /** Absent for a new species. */
  initialSpecies?: SpeciesUsage;
}

function SpeciesForm({ title, initialSpecies }: SpeciesFormProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const [species] = useState(initialSpecies);
  const { form, submitForm, isSaving, discardForm } = useEditForm({
    defaultValues: {
      name: species ? getSpeciesName(localizer, species) : '',
      gestationDays: species?.gestationDays ?? null,
    },
    save: (services, fields) => saveSpecies(services, localizer, species?.id ?? null, fields),
    onSaved: () => router.back(),
  });

  return (
    <FormScreen title={title} onSave={submitForm} isSaving={isSaving}>
      <FormTextField
        {...nextFieldProps}
        form={form}
        name="name"
        label={t('species.name')}
        variant="name"
        autoFocus={!species}
      />
      <Section title={t('species.gestation')} footnote={t('species.gestationHint')}>
        <RowGroup>
          <FormIntegerRow
            form={form}
            name="gestationDays"
            label={t('species.gestationDays')}
            placeholder={t('customFields.notRecorded')}
          />
        </RowGroup>
      </Section>
      {species ? (
        <>
          <SpeciesLinks speciesId={species.id} />
          <DeleteSpeciesButton species={species} onDeleted={discardForm} />
        </>
      ) : null}
    </FormScreen>
  );
}

/** Edits the species `speciesId`, or without that parameter creates one. */
export function SpeciesEditScreen(): ReactElement {
  const { t } = useLocalizer();
  const { speciesId } = useLocalSearchParams<{ speciesId?: string }>();
  const query = useSpeciesUsage();
  const title = t(speciesId ? 'species.editTitle' : 'species.newTitle');
  return (
    <FormLoader title={title} query={query}>
      {(allSpecies) => <SpeciesForm title={title} initialSpecies={allSpecies.find(({ id }) => id === speciesId)} />}
    </FormLoader>
  );
}
