import type { ReactElement } from 'react';

import type { Pairing } from '../../domain/genetics/pairing';
import { useInbreeding } from '../../hooks/use-inbreeding';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeCoi, describeCompleteness, formatCoi } from '../../i18n/coi-text';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { getCoiTone } from './coi-tone';

/** The COI of a litter of `sireId` and `damId`, for a row of badges. */
export function PairingCoiBadge(pairing: Pairing): ReactElement | null {
  const localizer = useLocalizer();
  const { data: inbreeding } = useInbreeding(pairing);
  if (!inbreeding) return null;
  const { coefficient } = inbreeding;
  return <Badge label={describeCoi(localizer, coefficient, 'litter')} tone={getCoiTone(coefficient)} />;
}

/** The COI of a litter of `sireId` and `damId` with the completeness of its pedigree, for a `RowGroup`. */
export function PairingCoiRow(pairing: Pairing): ReactElement {
  const localizer = useLocalizer();
  const { data: inbreeding } = useInbreeding(pairing);
  return (
    <ListRow
      title={localizer.t('genetics.coi.litter.title')}
      subtitle={inbreeding && describeCompleteness(localizer, inbreeding.completeness)}
      trailing={
        inbreeding && (
          <Badge label={formatCoi(localizer, inbreeding.coefficient)} tone={getCoiTone(inbreeding.coefficient)} />
        )
      }
    />
  );
}
