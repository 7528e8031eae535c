import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '../../components/forms/form-screen';
import { TreeNameField } from '../../components/forms/tree-fields';
import type { Tree, TreeFields } from '../../domain/trees/tree';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { renameTree } from '../../operations/trees/rename-tree';
import { useRouteTree } from './use-route-tree';

function RenameTreeForm({ tree }: { tree: Tree }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const defaultValues: TreeFields = tree;
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues,
    save: (services, { name }) => renameTree(services, tree.id, name),
    onSaved: () => router.back(),
  });

  return (
    <FormScreen title={t('trees.rename.title')} onSave={submitForm} isSaving={isSaving}>
      <TreeNameField form={form} autoFocus onSubmitEditing={submitForm} />
    </FormScreen>
  );
}

export function RenameTreeScreen(): ReactElement {
  const tree = useRouteTree();
  return tree ? <RenameTreeForm tree={tree} /> : <Redirect href="/trees" />;
}
