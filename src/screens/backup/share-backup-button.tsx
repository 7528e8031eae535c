import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { type LocalBackup, shareLocalBackup } from '../../operations/backup/local-backups';
import { Button } from '../../ui/button';

export function ShareBackupButton({ backup }: { backup: LocalBackup }): ReactElement {
  const { t } = useLocalizer();
  const sharing = useOperation(shareLocalBackup, { isReadOnly: true });
  return <Button icon={Share} label={t('backup.share')} onPress={() => sharing.run(backup)} />;
}
