import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '../../components/forms/form-screen';
import { TreeNameField, TreeSpeciesField } from '../../components/forms/tree-fields';
import { getFirstGridSpeciesId } from '../../components/species-grid';
import { useActiveTree, useAppState } from '../../hooks/use-app-state';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { createTree } from '../../operations/trees/create-tree';

export function NewTreeScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { allSpecies } = useAppState();
  const activeTree = useActiveTree();
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues: { name: '', defaultSpeciesId: activeTree?.defaultSpeciesId ?? getFirstGridSpeciesId(allSpecies) },
    save: createTree,
    onSaved: () => router.dismissTo('/'),
  });

  return (
    <FormScreen title={t('trees.form.title')} onSave={submitForm} isSaving={isSaving}>
      <TreeNameField form={form} autoFocus />
      <TreeSpeciesField form={form} />
    </FormScreen>
  );
}
