import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from './hooks/use-services';
import type { Services } from './services/services';

const routeModules = require.context('./app');

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeModules} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
