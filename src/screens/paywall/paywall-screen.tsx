import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CloseHeader } from '../../components/close-header';
import { FREE_TIER_LIMITS, type LimitKind } from '../../domain/premium/limits';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { usePaywallResume } from '../../hooks/use-paywall';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { BenefitList } from './benefit-list';
import { PaywallHeading } from './paywall-heading';
import { PurchaseButtons } from './purchase-buttons';
import { PurchaseNotice } from './purchase-notice';
import { RecoveryCodeCard } from './recovery-code-card';
import { UnlimitedIllustration } from './unlimited-illustration';
import { usePurchase } from './use-purchase';

function isLimitKind(text: string | undefined): text is LimitKind {
  return Object.keys(FREE_TIER_LIMITS).some((limitKind) => limitKind === text);
}

/** Once premium is granted it shows the recovery code, and closing it resumes the action that a limit blocked. */
export function PaywallScreen(): ReactElement {
  const { t } = useLocalizer();
  const parameters = useLocalSearchParams<{ limitKind?: string }>();
  const limitKind = isLimitKind(parameters.limitKind) ? parameters.limitKind : null;
  const { isPremium } = useAppState();
  const purchase = usePurchase();
  const resumeAction = usePaywallResume();
  const scrollRef = useRef<ScrollView>(null);
  const unsuccessfulAttempt = isPremium ? null : purchase.unsuccessfulAttempt;

  // Each result appears at the top.
  useEffect(() => scrollRef.current?.scrollTo({ y: 0 }), [unsuccessfulAttempt, isPremium]);

  const footer = isPremium ? (
    <Button label={t('paywall.active.continue')} onPress={resumeAction} />
  ) : (
    <PurchaseButtons purchase={purchase} />
  );

  return (
    <Screen header={<CloseHeader onClose={isPremium ? resumeAction : undefined} />} footer={footer}>
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, isPremium && styles.centered]}>
        {unsuccessfulAttempt ? <PurchaseNotice {...unsuccessfulAttempt} /> : <UnlimitedIllustration />}
        <PaywallHeading limitKind={limitKind} />
        {isPremium ? <RecoveryCodeCard /> : <BenefitList />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xs },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
