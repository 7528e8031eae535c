import type { ReactElement } from 'react';

import { FailureError } from '../../domain/failures/failure';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { FailureScreen } from './failure-screen';

export function StartupFailureScreen({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useLocalizer();
  const isDatabaseTooNew = error instanceof FailureError && error.failure.code === 'databaseTooNew';
  return (
    <FailureScreen
      title={t('common.startupFailure.title')}
      message={t(isDatabaseTooNew ? 'failures.databaseTooNew' : 'common.startupFailure.message')}
      technicalDetails={isDatabaseTooNew ? undefined : error.message}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </FailureScreen>
  );
}
