import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalBackups } from '../../hooks/use-backups';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { isRestorable } from '../../operations/backup/local-backups';
import { pickBackupFile, type RestoreSource } from '../../operations/backup/stage-restore';
import { Button } from '../../ui/button';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { LocalBackupRows } from './local-backup-rows';
import { StatusHeading } from './status-heading';

interface RestoreSourceChooserProps {
  onChoose: (source: RestoreSource) => void;
  onError: (error: Error) => void;
}

export function RestoreSourceChooser({ onChoose, onError }: RestoreSourceChooserProps): ReactElement | null {
  const { t } = useLocalizer();
  const localBackups = useLocalBackups();
  const picking = useOperation(pickBackupFile, {
    isReadOnly: true,
    onSuccess: (source) => {
      if (source) onChoose(source);
    },
    onError,
  });
  if (localBackups.isPending) return null;

  const backups = localBackups.data?.filter(isRestorable) ?? [];
  return (
    <ScrollContent contentContainerStyle={backups.length === 0 && styles.centered}>
      <StatusHeading
        icon={ArchiveRestore}
        title={t('backup.restore.chooseTitle')}
        message={t('backup.restore.chooseMessage')}
      />
      <Button
        icon={FolderOpen}
        label={t('backup.restore.chooseFile')}
        isBusy={picking.isPending}
        onPress={() => picking.run()}
      />
      {backups.length > 0 ? (
        <Section title={t('backup.local.title')}>
          <LocalBackupRows backups={backups} onSelect={({ id }) => onChoose({ backupId: id })} />
        </Section>
      ) : null}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
