import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useFormField } from '../../components/forms/use-form-field';
import { TagChips } from '../../components/tags/tag-chips';
import { useLocalizer } from '../../hooks/use-localizer';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { Section } from '../../ui/section';

export function TagField({ form }: { form: UseFormReturn<AnimalInput> }): ReactElement {
  const { t } = useLocalizer();
  const { value: tagIds, setValue } = useFormField<AnimalInput, string[]>({ form, name: 'tagIds' });
  return (
    <Section title={t('tags.title')}>
      <TagChips selectedIds={tagIds} onChange={setValue} />
    </Section>
  );
}
