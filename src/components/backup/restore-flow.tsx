import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { CloseHeader } from '../close-header';
import { ProgressState } from '../progress-state';
import { BackupErrorState } from './backup-error-state';
import { RestoreReview } from './restore-review';
import { RestoreSourceChooser } from './restore-source-chooser';
import { useRestoreFlow } from './use-restore-flow';
import { VerificationProgress } from './verification-progress';

interface RestoreFlowProps {
  /** The local backup to start with. Without it, the keeper chooses a source. */
  backupId?: string;
  onClose: () => void;
  /** Called after the queries have reloaded from the restored database. */
  onRestored: () => void;
}

/** The whole restore screen. It needs no navigator, app state or open database, so it works after a failed start-up. */
export function RestoreFlow({ backupId, onClose, onRestored }: RestoreFlowProps): ReactElement {
  const { t } = useLocalizer();
  const { staging, restoring, stagedRestore, error, setError, confirmRestore } = useRestoreFlow(onRestored);
  const startStaging = useEffectEvent(staging.run);
  useEffect(() => {
    if (backupId) startStaging({ backupId });
  }, [backupId]);

  function renderStep(): ReactElement {
    if (error) {
      return (
        <BackupErrorState error={error} defaultTitle={t('backup.restore.failureTitle')}>
          <Button label={t('backup.restore.chooseAgain')} onPress={() => setError(null)} />
        </BackupErrorState>
      );
    }
    if (stagedRestore) return <RestoreReview stagedRestore={stagedRestore} />;
    if (staging.isPending) return <VerificationProgress progress={staging.progress} onCancel={staging.cancel} />;
    if (restoring.isPending) {
      return (
        <ProgressState
          icon={ArchiveRestore}
          title={t('backup.restore.progress')}
          message={t('backup.keepAppOpen')}
          progress={restoring.progress}
          onCancel={restoring.cancel}
        />
      );
    }
    return <RestoreSourceChooser onChoose={staging.run} onError={setError} />;
  }

  const confirmButton =
    stagedRestore?.currentData.status === 'empty' ? (
      <Button label={t('backup.restore.action')} onPress={confirmRestore} />
    ) : (
      <Button variant="danger" label={t('backup.restore.replace')} onPress={confirmRestore} />
    );
  return (
    <Screen
      header={<CloseHeader title={t('backup.restore.title')} onClose={onClose} />}
      footer={stagedRestore ? confirmButton : null}
    >
      {renderStep()}
    </Screen>
  );
}
