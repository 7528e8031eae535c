import Award from 'lucide-react-native/icons/award';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { FREE_TIER_LIMITS } from '../../domain/premium/limits';
import { countAllAnimals } from '../../domain/trees/animal-total';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePaywall } from '../../hooks/use-paywall';
import { useRecoveryCode } from '../../hooks/use-recovery-code';
import type { Translate } from '../../i18n/translator';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

function describeFreeUsage(t: Translate, animalCount: number): string {
  const limit = FREE_TIER_LIMITS.animals;
  if (animalCount > limit) return t('paywall.aboveAnimalLimit', { animalCount });
  if (animalCount === limit) return t('paywall.allAnimalsUsed', { limit });
  return t('settings.tier.free.message', { animalCount, limit });
}

export function PremiumSection(): ReactElement {
  const { t } = useLocalizer();
  const { isPremium, trees } = useAppState();
  const openPaywall = usePaywall();
  const recoveryCode = useRecoveryCode();
  return (
    <RowGroup>
      <ListRow
        title={t(isPremium ? 'settings.tier.premium.title' : 'settings.tier.free.title')}
        titleVariant="name"
        subtitle={isPremium ? t('settings.tier.premium.message') : describeFreeUsage(t, countAllAnimals(trees))}
        leading={<IconTile icon={Award} tone={isPremium ? 'warning' : 'primary'} size={48} />}
        onPress={isPremium ? undefined : (): void => openPaywall()}
      />
      {recoveryCode ? (
        <ListRow
          title={t('paywall.recoveryCode.label')}
          subtitle={recoveryCode}
          leading={<IconTile icon={KeyRound} size={48} />}
          onPress={() => openPaywall()}
        />
      ) : null}
    </RowGroup>
  );
}
