import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useAppState } from '../hooks/use-app-state';
import { useLimitCheck } from '../hooks/use-limit-check';
import { useLocalizer } from '../hooks/use-localizer';
import { useOperation } from '../hooks/use-operation';
import { useSheet } from '../hooks/use-sheet';
import { activateTree } from '../operations/trees/activate-tree';
import { Button } from '../ui/button';
import { IconTile } from '../ui/icon-tile';
import { getSpeciesIcon } from './animal-appearance';
import { OptionSheet, type SheetOption } from './option-sheet';

function useTreeOptions(): SheetOption<string>[] {
  const { t } = useLocalizer();
  const { trees } = useAppState();
  return trees.map((tree) => ({
    value: tree.id,
    title: tree.name,
    subtitle: t('animals.count', { count: tree.animalCount }),
    leading: <IconTile icon={getSpeciesIcon(tree.speciesKey)} size={40} />,
  }));
}

/** Sheet content that changes the active tree, or starts a new one. */
export function TreeSwitcher(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { settings } = useAppState();
  const options = useTreeOptions();
  const activation = useOperation(activateTree);
  const addTree = useLimitCheck('trees', () => router.replace('/tree-new'));

  return (
    <OptionSheet
      title={t('trees.switcherTitle')}
      options={options}
      selectedValue={settings.activeTreeId}
      onSelect={activation.run}
      footer={<Button label={t('trees.add')} icon={Plus} variant="secondary" onPress={addTree} />}
    />
  );
}

/** Returns a function that opens `TreeSwitcher`. */
export function useTreeSwitcher(): () => void {
  const { openSheet } = useSheet();
  return () => openSheet(<TreeSwitcher />, 'fitted');
}
