import Mars from 'lucide-react-native/icons/mars';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';

import type { Sex } from '../domain/animals/animal';
import { Icon } from '../ui/icon';

export function SexIcon({ sex, size }: { sex: Sex; size: number }): ReactElement | null {
  if (sex === 'unknown') return null;
  return <Icon icon={sex === 'male' ? Mars : Venus} size={size} color={sex} />;
}
