import type { ReactElement } from 'react';

import { HeroHeading } from '../../components/hero-heading';
import { FREE_TIER_LIMITS, type LimitKind } from '../../domain/premium/limits';
import { countAllAnimals } from '../../domain/trees/animal-total';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import type { Translate } from '../../i18n/translator';

/** An action that adds several animals can exceed the limit while `animalCount` is still below it. */
function describeLimit(t: Translate, limitKind: LimitKind, animalCount: number): string {
  const limit = FREE_TIER_LIMITS[limitKind];
  if (limitKind === 'animals' && animalCount >= limit) return t('paywall.allAnimalsUsed', { limit });
  return t(`paywall.limit.${limitKind}`, { limit });
}

export function PaywallHeading({ limitKind }: { limitKind: LimitKind | null }): ReactElement {
  const { t } = useLocalizer();
  const { isPremium, trees } = useAppState();
  if (isPremium)
    return <HeroHeading isAnnounced title={t('paywall.active.title')} message={t('paywall.active.message')} />;

  const limitLines = limitKind ? [describeLimit(t, limitKind, countAllAnimals(trees))] : [];
  return <HeroHeading title={t('paywall.title')} message={[...limitLines, t('paywall.subtitle')].join('\n')} />;
}
