import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { CustomValueRow } from '../../components/custom-fields/custom-value-row';
import { FormDateRow } from '../../components/forms/form-date-row';
import { FormSwitchRow } from '../../components/forms/form-switch-row';
import { FormTextRow } from '../../components/forms/form-text-input';
import { SEX_BY_PARENT_ROLE } from '../../domain/animals/animal';
import type { EmptySlot } from '../../domain/pedigree/pedigree';
import { getParentRole } from '../../domain/pedigree/pedigree-positions';
import { useAppState } from '../../hooks/use-app-state';
import { useCustomFields } from '../../hooks/use-custom-fields';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { getSpeciesName } from '../../i18n/species-name';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

interface AncestorDetailFieldsProps {
  form: UseFormReturn<AnimalInput>;
  slot: EmptySlot;
}

/** The optional fields, under a heading with the sex and species that `slot` determines. */
export function AncestorDetailFields({ form, slot }: AncestorDetailFieldsProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const species = useAppState().allSpecies.find(({ id }) => id === slot.child.speciesId);
  const certificateFields = useCustomFields(slot.child.speciesId).filter((field) => field.showOnCertificate);
  const sex = SEX_BY_PARENT_ROLE[getParentRole(slot.position)];
  return (
    <Section title={joinDetails([t(`animals.sex.${sex}`), species && getSpeciesName(localizer, species)])}>
      <RowGroup>
        {certificateFields.map((field) => (
          <CustomValueRow key={field.id} form={form} field={field} />
        ))}
        <FormTextRow
          form={form}
          name="registrationNo"
          label={t('animals.field.registrationNo')}
          autoCapitalize="characters"
        />
        <FormTextRow form={form} name="color" label={t('animals.field.color')} />
        <FormDateRow form={form} name="birthDate" label={t('animals.field.birthDate')} />
        <FormTextRow form={form} name="breed" label={t('animals.field.breed')} autoCapitalize="words" />
        <FormSwitchRow form={form} name="isExternal" title={t('animals.field.isExternal')} />
      </RowGroup>
    </Section>
  );
}
