import { Redirect, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { matchesTreeName } from '../../domain/trees/deletion-confirmation';
import type { TreeSummary } from '../../domain/trees/tree';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { deleteTree } from '../../operations/trees/delete-tree';
import { Button } from '../../ui/button';
import { HeaderButton } from '../../ui/header-button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useRouteTree } from './use-route-tree';

function DeleteTreeForm({ tree }: { tree: TreeSummary }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const [typedName, setTypedName] = useState('');
  const deletion = useOperation(deleteTree, { onSuccess: () => router.dismissTo('/trees') });
  const warning =
    tree.animalCount === 0
      ? t('trees.delete.warningWithoutAnimals')
      : t('trees.delete.warning', { count: tree.animalCount });

  const cancelButton = (
    <HeaderButton label={t('common.cancel')} isDisabled={deletion.isPending} onPress={() => router.back()} />
  );
  const deleteButton = (
    <Button
      label={t('trees.delete.title')}
      icon={Trash}
      variant="danger"
      isBusy={deletion.isPending}
      isDisabled={!matchesTreeName(typedName, tree.name)}
      onPress={() => deletion.run(tree.id)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('trees.delete.title')} leading={cancelButton} />} footer={deleteButton}>
      <ScrollContent>
        <Notice tone="danger" icon={TriangleAlert} title={t('trees.delete.warningTitle')} message={warning} />
        <Text>{t('trees.delete.instruction', { name: tree.name })}</Text>
        <TextField
          label={t('trees.form.name')}
          variant="name"
          value={typedName}
          onChangeText={setTypedName}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
      </ScrollContent>
    </Screen>
  );
}

export function DeleteTreeScreen(): ReactElement {
  const tree = useRouteTree();
  return tree ? <DeleteTreeForm tree={tree} /> : <Redirect href="/trees" />;
}
