import type { ReactElement } from 'react';

import type { SaleStatus } from '../domain/sales/sale';
import { useLocalizer } from '../hooks/use-localizer';
import { Badge } from '../ui/badge';
import { SALE_APPEARANCES } from './sale-appearance';

/** Renders nothing for an animal that is not for sale. */
export function SaleBadge({ status }: { status: SaleStatus | null }): ReactElement | null {
  const { t } = useLocalizer();
  if (status === null || status === 'not_for_sale') return null;
  return <Badge label={t(`sales.status.${status}`)} tone={SALE_APPEARANCES[status].tone} />;
}
