import { use, type PropsWithChildren, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';

import { createDeviceServices } from '../src/device/create-device-services';
import { registerApp } from '../src/register-app';
import { applyLaunchOptions } from './apply-launch-options';
import { createDevelopmentServices } from './development-services';
import { parseLaunchOptions } from './launch-options';

const services = createDevelopmentServices(createDeviceServices());
const launchOptions = parseLaunchOptions(process.env.EXPO_PUBLIC_LAUNCH_OPTIONS ?? '');
const launchOptionsApplied = applyLaunchOptions(services, launchOptions);

// React Native requires synchronous registration, so the first render waits instead.
function LaunchOptionsBoundary({ children }: PropsWithChildren): ReactNode {
  use(launchOptionsApplied);
  return children;
}

AppRegistry.setWrapperComponentProvider(() => LaunchOptionsBoundary);
registerApp(services);
