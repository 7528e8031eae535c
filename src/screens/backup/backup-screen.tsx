import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { CloudBackupSwitch } from '../../components/backup/cloud-backup-switch';
import { LocalBackupRows } from '../../components/backup/local-backup-rows';
import { QueryContent } from '../../components/query-content';
import { useBackupState, useLocalBackups } from '../../hooks/use-backups';
import { useLocalizer } from '../../hooks/use-localizer';
import { useServices } from '../../hooks/use-services';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { LastBackupCard } from './last-backup-card';

function LocalBackupSection(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const localBackups = useLocalBackups();
  return (
    <QueryContent query={localBackups}>
      {(backups) =>
        backups.length > 0 ? (
          <Section title={t('backup.local.title')} footnote={t('backup.local.footnote')}>
            <LocalBackupRows backups={backups} onSelect={({ id }) => router.navigate(`/backups/${id}`)} />
          </Section>
        ) : null
      }
    </QueryContent>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useLocalizer();
  const { coverage } = useServices().cloudBackup;
  const backupState = useBackupState();
  return (
    <Screen header={<BackHeader title={t('backup.title')} />}>
      <QueryContent query={backupState}>
        {({ lastBackup, isCloudEnabled }) => (
          <ScrollContent>
            <LastBackupCard lastBackup={lastBackup} />
            <Section title={t('backup.cloud.title')} footnote={t(`backup.cloud.coverage.${coverage}`)}>
              <RowGroup>
                <CloudBackupSwitch isEnabled={isCloudEnabled} />
              </RowGroup>
            </Section>
            <LocalBackupSection />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
