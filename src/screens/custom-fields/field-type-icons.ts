import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';
import Weight from 'lucide-react-native/icons/weight';

import type { CustomFieldType } from '../../domain/custom-fields/custom-field';
import type { IconComponent } from '../../ui/icon';

export const FIELD_TYPE_ICONS: Readonly<Record<CustomFieldType, IconComponent>> = {
  text: Type,
  number: Hash,
  weight: Weight,
  date: CalendarDays,
  choice: List,
  bool: ToggleRight,
};
