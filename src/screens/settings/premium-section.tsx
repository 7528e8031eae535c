import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';

import { FREE_TIER_LIMITS } from '../../domain/premium/limits';
import { countAllAnimals } from '../../domain/trees/animal-total';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePaywall } from '../../hooks/use-paywall';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function PremiumSection(): ReactElement {
  const { t } = useLocalizer();
  const { isPremium, trees } = useAppState();
  const openPaywall = usePaywall();
  const tier = isPremium ? 'premium' : 'free';
  const usage = { animalCount: countAllAnimals(trees), limit: FREE_TIER_LIMITS.animals };
  const isLimitReached = !isPremium && usage.animalCount >= usage.limit;
  return (
    <RowGroup>
      <ListRow
        title={t(`settings.tier.${tier}.title`)}
        titleVariant="name"
        subtitle={t(isLimitReached ? 'paywall.allAnimalsUsed' : `settings.tier.${tier}.message`, usage)}
        leading={<IconTile icon={Award} tone={isPremium ? 'warning' : 'primary'} size={48} />}
        onPress={() => openPaywall()}
      />
    </RowGroup>
  );
}
