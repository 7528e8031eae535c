import { useEffect, useRef, useState } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { type LongOperationHandle, useLongOperation } from '../../hooks/use-long-operation';
import { useServices } from '../../hooks/use-services';
import { describeRecordCounts } from '../../i18n/backup-text';
import { restoreBackup } from '../../operations/backup/restore-backup';
import {
  discardStagedRestore,
  type RestoreSource,
  type StagedRestore,
  stageRestore,
} from '../../operations/backup/stage-restore';

interface RestoreFlowState {
  readonly staging: LongOperationHandle<[RestoreSource]>;
  readonly restoring: LongOperationHandle<[StagedRestore]>;
  /** The validated backup that awaits confirmation. */
  readonly stagedRestore: StagedRestore | null;
  readonly error: Error | null;
  readonly setError: (error: Error | null) => void;
  readonly confirmRestore: () => void;
}

export function useRestoreFlow(onRestored: () => void): RestoreFlowState {
  const services = useServices();
  const localizer = useLocalizer();
  const { t } = localizer;
  const [error, setError] = useState<Error | null>(null);
  const [stagedRestore, setStagedRestore] = useState<StagedRestore | null>(null);
  // Once confirmed, the staged files belong to `restoreBackup`, and unmounting must not delete them during its rename.
  const unconfirmedRef = useRef<StagedRestore>(null);
  useEffect(
    () => (): void => {
      if (unconfirmedRef.current) void discardStagedRestore(services, unconfirmedRef.current);
    },
    [services],
  );

  function setUnconfirmedRestore(value: StagedRestore | null): void {
    unconfirmedRef.current = value;
    setStagedRestore(value);
  }

  const staging = useLongOperation(stageRestore, {
    isReadOnly: true,
    onSuccess: setUnconfirmedRestore,
    onError: setError,
  });
  const restoring = useLongOperation(restoreBackup, {
    reportsAfterClose: true,
    onSuccess: ({ recordCounts }) => {
      services.haptics.playFeedback('success');
      onRestored();
      void services.dialogs.showDialog({
        title: t('backup.restore.doneTitle'),
        message: describeRecordCounts(localizer, recordCounts),
        buttons: [{ label: t('common.ok'), choice: null }],
      });
    },
    onError: setError,
  });

  function confirmRestore(): void {
    if (unconfirmedRef.current) restoring.run(unconfirmedRef.current);
    setUnconfirmedRestore(null);
  }

  return { staging, restoring, stagedRestore, error, setError, confirmRestore };
}
