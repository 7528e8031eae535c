import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';

import type { SaleStatus } from '../domain/sales/sale';
import type { IconComponent } from '../ui/icon';
import type { Tone } from '../ui/tokens';

export const SALE_APPEARANCES: Readonly<Record<SaleStatus, { icon: IconComponent; tone: Tone }>> = {
  not_for_sale: { icon: House, tone: 'neutral' },
  available: { icon: Store, tone: 'primary' },
  reserved: { icon: Bookmark, tone: 'warning' },
  sold: { icon: BadgeCheck, tone: 'neutral' },
};
