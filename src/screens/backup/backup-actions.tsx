import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useDialogs } from '../../hooks/use-dialogs';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { deleteLocalBackup, isRestorable, type LocalBackup } from '../../operations/backup/local-backups';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function BackupActions({ backup, onVerify }: { backup: LocalBackup; onVerify: () => void }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { confirmDestruction } = useDialogs();
  const deletion = useOperation(deleteLocalBackup);

  function confirmDeletion(): void {
    confirmDestruction({
      title: t('backup.deletion.title'),
      message: t('backup.deletion.message'),
      confirmLabel: t('common.delete'),
      onConfirm: () => {
        router.back();
        deletion.run(backup);
      },
    });
  }

  return (
    <RowGroup>
      {isRestorable(backup) ? (
        <ListRow
          leading={<Icon icon={ScanSearch} color="primary" />}
          title={t('backup.verify.action')}
          onPress={onVerify}
        />
      ) : null}
      {isRestorable(backup) ? (
        <ListRow
          leading={<Icon icon={ArchiveRestore} color="primary" />}
          title={t('backup.restore.action')}
          onPress={() => router.navigate({ pathname: '/restore', params: { backupId: backup.id } })}
        />
      ) : null}
      <ListRow
        isDestructive
        leading={<Icon icon={Trash} color="danger" />}
        title={t('backup.deletion.action')}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
