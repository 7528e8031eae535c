import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDeleteButton } from '../../components/forms/form-delete-button';
import { FormIntegerRow } from '../../components/forms/form-integer-row';
import { FormLoader } from '../../components/forms/form-loader';
import { FormScreen } from '../../components/forms/form-screen';
import { FormTextField, nextFieldProps } from '../../components/forms/form-text-input';
import { useFormField } from '../../components/forms/use-form-field';
import {
  MAX_MILESTONE_DAY_OFFSET,
  MILESTONE_ANCHORS,
  type MilestoneAnchor,
  type MilestoneFields,
} from '../../domain/breeding/milestone';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { deleteMilestone, getMilestone, saveMilestone } from '../../operations/milestones/milestones';
import { RowGroup } from '../../ui/row-group';
import { SegmentedControl } from '../../ui/segmented-control';

interface MilestoneFormProps {
  /** Null for a new milestone. */
  milestoneId: string | null;
  initialFields: MilestoneFields;
}

function MilestoneForm({ milestoneId, initialFields }: MilestoneFormProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { form, submitForm, isSaving, discardForm } = useEditForm({
    defaultValues: initialFields,
    save: (services, fields) => saveMilestone(services, milestoneId, fields),
    onSaved: () => router.back(),
  });
  const anchorField = useFormField<MilestoneFields, MilestoneAnchor>({ form, name: 'anchor' });

  return (
    <FormScreen
      title={t(milestoneId ? 'breeding.milestones.editTitle' : 'breeding.milestones.newTitle')}
      onSave={submitForm}
      isSaving={isSaving}
    >
      <FormTextField
        {...nextFieldProps}
        form={form}
        name="label"
        label={t('breeding.milestones.label')}
        placeholder={t('breeding.milestones.starter.pregnancyCheck')}
        autoFocus={!milestoneId}
      />
      <SegmentedControl
        label={t('breeding.milestones.anchorLabel')}
        options={MILESTONE_ANCHORS.map((value) => ({ value, label: t(`breeding.milestones.anchor.${value}`) }))}
        value={anchorField.value}
        onChange={anchorField.setValue}
      />
      <RowGroup>
        <FormIntegerRow
          form={form}
          name="dayOffset"
          label={t('breeding.milestones.dayOffset')}
          placeholder={`0–${MAX_MILESTONE_DAY_OFFSET}`}
        />
      </RowGroup>
      {milestoneId ? (
        <FormDeleteButton
          label={t('breeding.milestones.delete')}
          confirmationTitle={t('animals.deletion.title', { name: initialFields.label })}
          confirmationMessage={t('breeding.milestones.deleteMessage')}
          deleteRecord={(services) => deleteMilestone(services, milestoneId)}
          onDeleted={discardForm}
        />
      ) : null}
    </FormScreen>
  );
}

function StoredMilestoneForm({ milestoneId }: { milestoneId: string }): ReactElement {
  const { t } = useLocalizer();
  const query = useOperationQuery(['milestone', milestoneId], (services) => getMilestone(services, milestoneId));

  return (
    <FormLoader title={t('breeding.milestones.editTitle')} query={query}>
      {(milestone) => <MilestoneForm milestoneId={milestoneId} initialFields={milestone} />}
    </FormLoader>
  );
}

/** Edits the milestone `milestoneId`, or without that parameter adds one to the species `speciesId`. */
export function MilestoneEditScreen(): ReactElement {
  const { speciesId, milestoneId } = useLocalSearchParams<{ speciesId: string; milestoneId?: string }>();
  if (milestoneId) return <StoredMilestoneForm milestoneId={milestoneId} />;

  return (
    <MilestoneForm milestoneId={null} initialFields={{ speciesId, label: '', anchor: 'mating', dayOffset: null }} />
  );
}
