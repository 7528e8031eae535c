import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { BackHeader } from '../../components/back-header';
import { BACKUP_TILES, getBackupTitle } from '../../components/backup/local-backup-rows';
import { MissingPhotosNotice } from '../../components/backup/missing-photos-notice';
import { RecordCountTable } from '../../components/backup/record-count-table';
import { StatusHeading } from '../../components/backup/status-heading';
import { VerificationProgress } from '../../components/backup/verification-progress';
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

interface BackupDetailProps {
  backup: LocalBackup;
  verificationResult: VerificationResult | null;
  onVerify: (backup: LocalBackup) => void;
}

function BackupDetail({ backup, verificationResult, onVerify }: BackupDetailProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { summary, byteCount } = backup;
  const kind = summary?.kind ?? 'manual';
  return (
    <ScrollContent>
      <StatusHeading
        {...BACKUP_TILES[kind]}
        title={getBackupTitle(localizer, backup)}
        message={joinDetails([kind !== 'manual' && t(`backup.kinds.${kind}`), formatFileSize(localizer, byteCount)])}
      />
      {verificationResult ? <VerificationNotice result={verificationResult} /> : null}
      {isRestorable(backup) ? null : <Notice tone="warning" message={t('backup.local.rawFiles')} />}
      <MissingPhotosNotice count={summary?.missingPhotoCount} />
      <BackupActions backup={backup} onVerify={() => onVerify(backup)} />
      {summary && isRestorable(backup) ? <RecordCountTable recordCounts={summary.recordCounts} /> : null}
    </ScrollContent>
  );
}

export function BackupDetailScreen(): ReactElement {
  const { t } = useLocalizer();
  const { backupId } = useLocalSearchParams<{ backupId: string }>();
  const query = useOperationQuery(['localBackup', backupId], (services) => getLocalBackup(services, backupId));
  const [result, setResult] = useState<VerificationResult | null>(null);
  const verification = useLongOperation(verifyBackup, {
    isReadOnly: true,
    onSuccess: () => setResult('intact'),
    onError: setResult,
  });

  function startVerification({ archivePath }: LocalBackup): void {
    setResult(null);
    verification.run(archivePath);
  }

  const header = <BackHeader title={t('backup.kinds.manual')} />;
  if (verification.isPending) {
    return (
      <Screen header={header}>
        <VerificationProgress progress={verification.progress} onCancel={verification.cancel} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={query.data ? <ShareBackupButton backup={query.data} /> : null}>
      <QueryContent query={query}>
        {(backup) => <BackupDetail backup={backup} verificationResult={result} onVerify={startVerification} />}
      </QueryContent>
    </Screen>
  );
}
