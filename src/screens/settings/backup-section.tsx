import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';

import { useBackupState } from '../../hooks/use-backups';
import { useLocalizer } from '../../hooks/use-localizer';
import { formatTimestamp } from '../../i18n/backup-text';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { SettingsRow } from './settings-row';

export function BackupSection(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const { data: backupState } = useBackupState();
  const status = backupState?.lastBackup
    ? t('backup.lastBackupAt', { time: formatTimestamp(localizer, backupState.lastBackup.createdAt) })
    : t('backup.noBackup');
  return (
    <Section title={t('backup.settingsTitle')}>
      <RowGroup>
        <SettingsRow
          icon={Archive}
          title={t('backup.title')}
          subtitle={backupState && status}
          onPress={() => router.navigate('/backups')}
        />
        <SettingsRow
          icon={FileInput}
          title={t('importing.action')}
          subtitle={t('importing.actionHint')}
          onPress={() => router.navigate('/import')}
        />
      </RowGroup>
    </Section>
  );
}
