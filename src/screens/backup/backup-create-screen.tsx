import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BackupErrorState } from '../../components/backup/backup-error-state';
import { LocalBackupRows } from '../../components/backup/local-backup-rows';
import { MissingPhotosNotice } from '../../components/backup/missing-photos-notice';
import { StatusHeading } from '../../components/backup/status-heading';
import { CloseHeader } from '../../components/close-header';
import { ProgressState } from '../../components/progress-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { useServices } from '../../hooks/use-services';
import { createBackup } from '../../operations/backup/create-backup';
import type { LocalBackup } from '../../operations/backup/local-backups';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { ShareBackupButton } from './share-backup-button';

/** Starts the backup when it opens. Closing it cancels the backup. */
export function BackupCreateScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { haptics } = useServices();
  const [outcome, setOutcome] = useState<LocalBackup | Error | null>(null);
  const creation = useLongOperation(createBackup, {
    onSuccess: (backup) => {
      haptics.playFeedback('success');
      setOutcome(backup);
    },
    onError: setOutcome,
  });
  const startBackup = useEffectEvent(creation.run);
  useEffect(() => {
    if (outcome === null) startBackup();
  }, [outcome]);

  const header = <CloseHeader title={t('backup.create.action')} />;
  if (outcome === null) {
    return (
      <Screen header={header}>
        <ProgressState
          icon={Archive}
          title={t('backup.create.progress')}
          message={t('backup.keepAppOpen')}
          progress={creation.progress}
          onCancel={() => router.back()}
        />
      </Screen>
    );
  }
  if (outcome instanceof Error) {
    return (
      <Screen header={header}>
        <BackupErrorState error={outcome} defaultTitle={t('backup.create.failureTitle')}>
          <Button label={t('common.retry')} onPress={() => setOutcome(null)} />
        </BackupErrorState>
      </Screen>
    );
  }

  const footer = (
    <>
      <ShareBackupButton backup={outcome} />
      <Button variant="plain" label={t('common.done')} onPress={() => router.back()} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <StatusHeading
          icon={ShieldCheck}
          title={t('backup.create.doneTitle')}
          message={t('backup.create.doneMessage')}
        />
        <LocalBackupRows backups={[outcome]} />
        <MissingPhotosNotice count={outcome.summary?.missingPhotoCount} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
