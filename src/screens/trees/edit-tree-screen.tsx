import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '../../components/forms/form-screen';
import { FormSpeciesRow } from '../../components/forms/form-species-row';
import { TreeNameField } from '../../components/forms/tree-fields';
import type { Tree, TreeFields } from '../../domain/trees/tree';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { editTree } from '../../operations/trees/edit-tree';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { useRouteTree } from './use-route-tree';

function EditTreeForm({ tree }: { tree: Tree }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const defaultValues: TreeFields = tree;
  const { form, submitForm, isSaving } = useEditForm({
    defaultValues,
    save: (services, fields) => editTree(services, tree.id, fields),
    onSaved: () => router.back(),
  });

  return (
    <FormScreen title={t('trees.edit.title')} onSave={submitForm} isSaving={isSaving}>
      <TreeNameField form={form} autoFocus onSubmitEditing={submitForm} />
      <Section title={t('trees.edit.defaults')} footnote={t('trees.edit.defaultsHint')}>
        <RowGroup>
          <FormSpeciesRow form={form} name="defaultSpeciesId" />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

export function EditTreeScreen(): ReactElement {
  const tree = useRouteTree();
  return tree ? <EditTreeForm tree={tree} /> : <Redirect href="/trees" />;
}
