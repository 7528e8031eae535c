import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FormParentRow } from '../../components/forms/form-parent-row';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

interface ParentFieldsProps {
  form: UseFormReturn<AnimalInput>;
  animalId: string | null;
}

export function ParentFields({ form, animalId }: ParentFieldsProps): ReactElement {
  const { t } = useLocalizer();
  const [treeId, speciesId] = useWatch({ control: form.control, name: ['treeId', 'speciesId'] });
  const child = { id: animalId ?? undefined, treeId, speciesId };
  return (
    <Section title={t('animals.parents')}>
      <RowGroup>
        <FormParentRow form={form} name="sireId" role="sire" child={child} />
        <FormParentRow form={form} name="damId" role="dam" child={child} />
      </RowGroup>
    </Section>
  );
}
