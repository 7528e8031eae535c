import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { AppStateContext } from '../../hooks/use-app-state';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useServices } from '../../hooks/use-services';
import { getAppState } from '../../operations/startup/get-app-state';
import { startApp } from '../../operations/startup/start-app';
import { appFonts } from '../../ui/fonts';
import { LaunchMaintenance } from './launch-maintenance';
import { LocalizerProvider } from './localizer-provider';
import { StartupFailureScreen } from './startup-failure-screen';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the database are ready, then renders `children` or the failure. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(appFonts);
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(services).then(() => true),
    // A static query is exempt from the invalidation that follows each write.
    staleTime: 'static',
  });
  const appState = useOperationQuery(['appState'], getAppState, { isEnabled: startup.isSuccess });

  const failedQuery = startup.error ? startup : appState;
  // Without its fonts the app is still usable in the system typeface.
  const isSettled =
    (areFontsLoaded || fontError !== null) && (appState.data !== undefined || failedQuery.error !== null);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  return (
    <LocalizerProvider preferences={appState.data?.settings}>
      <LaunchMaintenance isDatabaseOpen={appState.data !== undefined} />
      {appState.data ? (
        <AppStateContext value={appState.data}>{children}</AppStateContext>
      ) : (
        failedQuery.error && (
          <StartupFailureScreen error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
        )
      )}
    </LocalizerProvider>
  );
}
