import type { ReactElement } from 'react';

import type { Tag } from '../../domain/tags/tag';
import { suggestTagColor } from '../../domain/tags/tag-colors';
import type { TagFields } from '../../domain/tags/tag-input';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { saveTag } from '../../operations/tags/save-tag';
import { Button } from '../../ui/button';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { FormTextField } from '../forms/form-text-input';
import { useFormField } from '../forms/use-form-field';
import { Sheet } from '../sheet';
import { DeleteTagButton } from './delete-tag-button';
import { TagColorPicker } from './tag-color-picker';

interface TagSheetProps {
  /** Null for a new tag. */
  tagId: string | null;
  initialFields: TagFields;
  onSaved?: (tag: Tag) => void;
}

/** Content for a tall sheet. */
export function TagSheet({ tagId, initialFields, onSaved }: TagSheetProps): ReactElement {
  const { t } = useLocalizer();
  const { closeSheet } = useSheet();
  const { form, submitForm, discardForm } = useEditForm({
    defaultValues: initialFields,
    save: (services, fields) => saveTag(services, tagId, fields),
    onSaved: (tag) => {
      closeSheet();
      onSaved?.(tag);
    },
  });
  const colorField = useFormField<TagFields, string>({ form, name: 'color' });

  return (
    <Sheet
      title={t(tagId === null ? 'tags.newTitle' : 'tags.editTitle')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <ScrollContent>
        <FormTextField
          form={form}
          name="name"
          label={t('tags.name')}
          placeholder={t('tags.namePlaceholder')}
          autoFocus={tagId === null}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Section title={t('tags.color')}>
          <TagColorPicker selectedColor={colorField.value} onSelect={colorField.setValue} />
        </Section>
        {tagId === null ? null : <DeleteTagButton tagId={tagId} onDeleted={discardForm} />}
      </ScrollContent>
    </Sheet>
  );
}

export function NewTagSheet({
  storedTags,
  onSaved,
}: Pick<TagSheetProps, 'onSaved'> & { storedTags: readonly Tag[] }): ReactElement {
  return <TagSheet tagId={null} initialFields={{ name: '', color: suggestTagColor(storedTags) }} onSaved={onSaved} />;
}
