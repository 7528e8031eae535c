import { useLocalSearchParams } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { type ReactElement, useState } from 'react';

import { BackHeader } from '../../components/back-header';
import { BACKUP_TILES, getBackupTitle } from '../../components/backup/local-backup-rows';
import { MissingPhotosNotice } from '../../components/backup/missing-photos-notice';
import { RecordCountTable } from '../../components/backup/record-count-table';
import { StatusHeading } from '../../components/backup/status-heading';
import { ProgressState } from '../../components/progress-state';
import { QueryContent } from '../../components/query-content';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { joinDetails } from '../../i18n/animal-text';
import { formatFileSize } from '../../i18n/backup-text';
import { getLocalBackup, isRestorable, type LocalBackup } from '../../operations/backup/local-backups';
import { verifyBackup } from '../../operations/backup/verify-backup';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { BackupActions } from './backup-actions';
import { ShareBackupButton } from './share-backup-button';
import { VerificationNotice, type VerificationResult } from './verification-notice';

function BackupDetail({ backup }: { backup: LocalBackup }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [result, setResult] = useState<VerificationResult | null>(null);
  const verification = useLongOperation(verifyBackup, {
    isReadOnly: true,
    onSuccess: () => setResult('intact'),
    onError: setResult,
  });

  function startVerification(): void {
    setResult(null);
    verification.run(backup.archivePath);
  }

  if (verification.isPending) {
    return (
      <ProgressState
        icon={ScanSearch}
        title={t('backup.verify.progress')}
        message={t('backup.verify.progressMessage')}
        progress={verification.progress}
        onCancel={verification.cancel}
      />
    );
  }

  const { summary, byteCount } = backup;
  const kind = summary?.kind ?? 'manual';
  return (
    <ScrollContent>
      <StatusHeading
        {...BACKUP_TILES[kind]}
        title={getBackupTitle(localizer, backup)}
        message={joinDetails([kind !== 'manual' && t(`backup.kinds.${kind}`), formatFileSize(localizer, byteCount)])}
      />
      {result ? <VerificationNotice result={result} /> : null}
      {isRestorable(backup) ? null : <Notice tone="warning" message={t('backup.local.rawFiles')} />}
      <MissingPhotosNotice count={summary?.missingPhotoCount} />
      {summary && isRestorable(backup) ? <RecordCountTable recordCounts={summary.recordCounts} /> : null}
      <BackupActions backup={backup} onVerify={startVerification} />
    </ScrollContent>
  );
}

export function BackupDetailScreen(): ReactElement {
  const { t } = useLocalizer();
  const { backupId } = useLocalSearchParams<{ backupId: string }>();
  const query = useOperationQuery(['localBackup', backupId], (services) => getLocalBackup(services, backupId));
  return (
    <Screen
      header={<BackHeader title={t('backup.kinds.manual')} />}
      footer={query.data ? <ShareBackupButton backup={query.data} /> : null}
    >
      <QueryContent query={query}>{(backup) => <BackupDetail backup={backup} />}</QueryContent>
    </Screen>
  );
}
