import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { appFonts } from '../../ui/fonts';
import { FailureScreen } from './failure-screen';
import { LocalizerProvider } from './localizer-provider';

function ErrorMessage({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <FailureScreen title={t('common.error.title')} message={t('common.error.message')} technicalDetails={error.message}>
      <Button label={t('common.retry')} onPress={() => void retry()} />
    </FailureScreen>
  );
}

/** The root error boundary. It replaces the root layout, so none of that layout's providers is above it. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(appFonts);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <LocalizerProvider>
      <ErrorMessage {...props} />
    </LocalizerProvider>
  );
}
