import type { ReactElement } from 'react';

import type { Pairing } from '../../domain/genetics/pairing';
import { useSettings } from '../../hooks/use-app-state';
import { useInbreeding } from '../../hooks/use-inbreeding';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { formatCoi } from '../../i18n/coi-text';
import type { Localizer } from '../../i18n/localizer';
import { savePreferences } from '../../operations/settings/save-preferences';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';

function describePrintedCoi(localizer: Localizer, coefficient: number | null): string {
  if (coefficient === null) return localizer.t('certificate.export.coiUnknown');
  return localizer.t('certificate.export.coiHint', { coi: formatCoi(localizer, coefficient) });
}

export function CoiSwitchRow({ pairing }: { pairing: Pairing }): ReactElement {
  const localizer = useLocalizer();
  const settings = useSettings();
  const { data: inbreeding } = useInbreeding(pairing);
  const saving = useOperation(savePreferences);
  return (
    <RowGroup>
      <SwitchRow
        title={localizer.t('certificate.export.printsCoi')}
        subtitle={inbreeding && describePrintedCoi(localizer, inbreeding.coefficient)}
        value={settings.showCoiOnCertificate}
        onValueChange={(showCoiOnCertificate) => saving.run({ showCoiOnCertificate })}
      />
    </RowGroup>
  );
}
