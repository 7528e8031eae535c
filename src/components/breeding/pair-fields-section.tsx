import type { ReactElement } from 'react';
import { type FieldPath, type UseFormReturn, useWatch } from 'react-hook-form';

import { type AnimalSummary, ID_FIELD_BY_PARENT_ROLE, type ParentRole } from '../../domain/animals/animal';
import type { PairFields } from '../../domain/breeding/pair';
import { useAnimalSummary } from '../../hooks/use-animal';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { FormParentRow } from '../forms/form-parent-row';
import { PairingCoiRow } from '../genetics/pairing-coi';

/** The dam and sire fields. The first parent can be of any species in the tree, and restricts the second. */
export function PairFieldsSection<Values extends PairFields>({ form }: { form: UseFormReturn<Values> }): ReactElement {
  const { t } = useLocalizer();
  const { treeId, damId, sireId } = useWatch({
    control: form.control,
    compute: (values: Values): PairFields => ({ treeId: values.treeId, damId: values.damId, sireId: values.sireId }),
  });
  const { data: dam } = useAnimalSummary(damId);
  const { data: sire } = useAnimalSummary(sireId);
  const defaultSpeciesId = useAppState().trees.find(({ id }) => id === treeId)?.defaultSpeciesId ?? '';

  function renderParentRow(role: ParentRole, mate: AnimalSummary | null | undefined): ReactElement {
    return (
      <FormParentRow
        form={form}
        name={ID_FIELD_BY_PARENT_ROLE[role] as FieldPath<Values>}
        role={role}
        child={{ treeId, speciesId: mate?.speciesId ?? defaultSpeciesId }}
        includesAllSpecies={!mate}
        createsOwnAnimal={role === 'dam'}
      />
    );
  }

  return (
    <Section title={t('animals.parents')}>
      <RowGroup>
        {renderParentRow('dam', sire)}
        {renderParentRow('sire', dam)}
        {dam && sire ? <PairingCoiRow damId={dam.id} sireId={sire.id} /> : null}
      </RowGroup>
    </Section>
  );
}
