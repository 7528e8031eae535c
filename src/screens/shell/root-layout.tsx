import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createQueryClient } from '../../hooks/query-client';
import { createRoutePayloads, RoutePayloadsContext } from '../../hooks/use-route-payloads';
import { EntitlementMonitor } from './entitlement-monitor';
import { ReminderCoordinator } from './reminder-coordinator';
import { RootStack } from './root-stack';
import { StartupGate } from './startup-gate';
import { TodayProvider } from './today-provider';

export function RootLayout(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [routePayloads] = useState(createRoutePayloads);
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <RoutePayloadsContext value={routePayloads}>
            <TodayProvider>
              <StartupGate>
                <RootStack />
                <ReminderCoordinator />
                <EntitlementMonitor />
              </StartupGate>
            </TodayProvider>
          </RoutePayloadsContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
