import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDateRow } from '../../components/forms/form-date-row';
import { FormScreen } from '../../components/forms/form-screen';
import { FormSpeciesRow } from '../../components/forms/form-species-row';
import { FormTextField, FormTextRow, nextFieldProps } from '../../components/forms/form-text-input';
import type { AnimalFields } from '../../domain/animals/animal';
import { useCustomTexts } from '../../hooks/use-custom-fields';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalDetail } from '../../operations/animals/get-animal-detail';
import { type AnimalInput, saveAnimal } from '../../operations/animals/save-animal';
import { RowGroup } from '../../ui/row-group';
import { DetailFields } from './detail-fields';
import { ParentFields } from './parent-fields';
import { PhotoField } from './photo-field';
import { SexField } from './sex-field';
import { StatusFields } from './status-fields';
import { TagField } from './tag-field';
import { useCustomFieldFocus } from './use-custom-field-focus';
import { useFormPhotos } from './use-form-photos';
import { useSpeciesChangeGuard } from './use-species-change-guard';

interface AnimalFormProps {
  /** Null for a new animal. */
  animalId: string | null;
  initialFields: AnimalFields & Partial<Pick<AnimalDetail, 'tags' | 'customValues'>>;
  /** The stored primary photo. */
  photoFileName?: string | null;
}

export function AnimalForm({ animalId, initialFields, photoFileName = null }: AnimalFormProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const isNew = animalId === null;
  const tagIds = initialFields.tags?.map((tag) => tag.id) ?? [];
  const customTexts = useCustomTexts(initialFields.customValues);
  const defaultValues: AnimalInput = { ...initialFields, stagedPhotos: [], tagIds, customTexts };
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues,
    save: (services, fields) => saveAnimal(services, animalId, fields),
    onSaved: () => router.back(),
  });
  const photos = useFormPhotos(form, animalId);
  const requestSave = useSpeciesChangeGuard(form, submitForm);
  useCustomFieldFocus(form);

  return (
    <FormScreen
      title={t(isNew ? 'animals.edit.newTitle' : 'animals.edit.editTitle')}
      onSave={requestSave}
      isSaving={isSaving || photos.isPending}
    >
      <PhotoField photos={photos} storedFileName={photoFileName}>
        <FormTextField
          {...nextFieldProps}
          form={form}
          name="name"
          label={t('animals.field.name')}
          variant="name"
          autoFocus={isNew}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </PhotoField>
      <SexField form={form} />
      <RowGroup>
        <FormSpeciesRow form={form} name="speciesId" />
        <FormTextRow form={form} name="breed" label={t('animals.field.breed')} autoCapitalize="words" />
        <FormDateRow form={form} name="birthDate" label={t('animals.field.birthDate')} />
      </RowGroup>
      <ParentFields form={form} animalId={animalId} />
      <TagField form={form} />
      <DetailFields form={form} />
      <StatusFields form={form} />
      <FormTextField
        form={form}
        name="notes"
        label={t('animals.field.notes')}
        variant="multiline"
        placeholder={t('animals.edit.notesPlaceholder')}
      />
    </FormScreen>
  );
}
