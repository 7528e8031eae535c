import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { Badge } from '../ui/badge';

export function PremiumBadge(): ReactElement {
  const { t } = useLocalizer();
  return <Badge label={t('paywall.premium')} icon={Award} tone="warning" />;
}
