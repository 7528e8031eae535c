import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTreeSwitcher } from '../../components/tree-switcher';
import { FREE_TIER_LIMITS } from '../../domain/premium/limits';
import { countAllAnimals } from '../../domain/trees/animal-total';
import type { TreeSummary } from '../../domain/trees/tree';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { IconButton } from '../../ui/icon-button';
import { LargeHeader } from '../../ui/large-header';

/** The margins, the chevron and both buttons. */
const RESERVED_WIDTH = 162;
/** The average in the `display` text variant. */
const CHARACTER_WIDTH = 17.5;

interface AnimalListHeaderProps {
  tree: TreeSummary;
  onAddAnimal: () => void;
  onOpenMenu: () => void;
}

export function AnimalListHeader({ tree, onAddAnimal, onOpenMenu }: AnimalListHeaderProps): ReactElement {
  const { t } = useLocalizer();
  const openTreeSwitcher = useTreeSwitcher();
  const { trees, isPremium } = useAppState();
  const { width, fontScale } = useWindowDimensions();
  const usedCount = countAllAnimals(trees);
  const subtitle =
    isPremium || usedCount > FREE_TIER_LIMITS.animals
      ? joinDetails([
          t('animals.count', { count: tree.animalCount }),
          tree.livingCount < tree.animalCount && t('animals.list.livingCount', { count: tree.livingCount }),
        ])
      : t('animals.list.freeUsage', { usedCount, limit: FREE_TIER_LIMITS.animals });

  return (
    <LargeHeader
      title={tree.name}
      isCompact={tree.name.length * CHARACTER_WIDTH * fontScale > width - RESERVED_WIDTH}
      subtitle={subtitle}
      titleAccessibilityHint={t('animals.list.switchTree')}
      onTitlePress={openTreeSwitcher}
      trailing={
        <>
          {tree.animalCount === 0 ? null : <IconButton icon={Ellipsis} label={t('list.menu')} onPress={onOpenMenu} />}
          <IconButton icon={Plus} variant="filled" label={t('animals.list.add')} onPress={onAddAnimal} />
        </>
      }
    />
  );
}
