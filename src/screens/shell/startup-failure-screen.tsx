import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { RestoreFlow } from '../../components/backup/restore-flow';
import { hasFailureCode } from '../../domain/failures/failure';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { FailureScreen } from './failure-screen';

export function StartupFailureScreen({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useLocalizer();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  // No navigator is mounted to handle Android's back button.
  useEffect(() => {
    if (!isRestoreOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsRestoreOpen(false);
      return true;
    });
    return (): void => subscription.remove();
  }, [isRestoreOpen]);
  if (isRestoreOpen) return <RestoreFlow onClose={() => setIsRestoreOpen(false)} onRestored={onRetry} />;

  const isDatabaseTooNew = hasFailureCode(error, 'databaseTooNew');
  return (
    <FailureScreen
      title={t('common.startupFailure.title')}
      message={t(isDatabaseTooNew ? 'failures.databaseTooNew' : 'common.startupFailure.message')}
      technicalDetails={isDatabaseTooNew ? undefined : error.message}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button variant="plain" label={t('backup.restore.fromBackup')} onPress={() => setIsRestoreOpen(true)} />
    </FailureScreen>
  );
}
