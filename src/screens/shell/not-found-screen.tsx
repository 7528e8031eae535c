import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { FailureScreen } from './failure-screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <FailureScreen title={t('common.notFound.title')} message={t('common.notFound.message')}>
      <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
    </FailureScreen>
  );
}
