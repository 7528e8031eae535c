import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { type CoiSubject, describeCoi, formatCoi } from '../../i18n/coi-text';
import { Badge } from '../../ui/badge';
import { getCoiTone } from './coi-tone';

interface CoiBadgeProps {
  coefficient: number | null;
  /** If absent, the badge shows only the value. */
  subject?: CoiSubject;
}

export function CoiBadge({ coefficient, subject }: CoiBadgeProps): ReactElement {
  const localizer = useLocalizer();
  const label = subject ? describeCoi(localizer, coefficient, subject) : formatCoi(localizer, coefficient);
  return <Badge label={label} tone={getCoiTone(coefficient)} />;
}
