import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import type { IconComponent } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import type { Tone } from '../../ui/tokens';
import type { UnsuccessfulAttempt, UnsuccessfulStatus } from './use-purchase';

const APPEARANCE_BY_STATUS: Readonly<Record<UnsuccessfulStatus, { tone: Tone; icon: IconComponent }>> = {
  pending: { tone: 'warning', icon: Clock },
  cancelled: { tone: 'neutral', icon: Info },
  refused: { tone: 'danger', icon: CreditCard },
  refunded: { tone: 'warning', icon: Info },
  notFound: { tone: 'neutral', icon: SearchX },
  unreachable: { tone: 'warning', icon: WifiOff },
};

export function PurchaseNotice({ status, action }: UnsuccessfulAttempt): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const title = t(`paywall.result.${status}.title`);
  return (
    <Notice isAnnounced {...APPEARANCE_BY_STATUS[status]} title={title} message={t(`paywall.result.${status}.message`)}>
      {action === 'restore' && status !== 'unreachable' ? (
        <Button label={t('paywall.recoveryCode.enter')} icon={KeyRound} onPress={() => router.push('/recovery-code')} />
      ) : null}
    </Notice>
  );
}
