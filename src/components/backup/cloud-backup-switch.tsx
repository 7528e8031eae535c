import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { setCloudBackupEnabled } from '../../operations/backup/backup-state';
import { Icon } from '../../ui/icon';
import { SwitchRow } from '../../ui/switch-row';

export function CloudBackupSwitch({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useLocalizer();
  const { coverage } = useServices().cloudBackup;
  const saving = useOperation(setCloudBackupEnabled);
  return (
    <SwitchRow
      leading={<Icon icon={Cloud} color="primary" />}
      title={t(`backup.cloud.switch.${coverage}`)}
      subtitle={coverage === 'databaseOnly' ? t('backup.cloud.withoutPhotos') : undefined}
      value={isEnabled}
      isDisabled={coverage === 'unavailable'}
      onValueChange={saving.run}
    />
  );
}
