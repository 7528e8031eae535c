import { setImmediate } from 'node:timers/promises';

import { openBrowserAsync } from 'expo-web-browser';

import { FakeAppEnvironment } from '../../test/services/fake-app-environment';
import { createDeviceCheckoutBrowser } from './device-checkout-browser';

jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openBrowserAsync: jest.fn() }));

async function showCheckout(resultType) {
  openBrowserAsync.mockResolvedValue({ type: resultType });
  const appEnvironment = new FakeAppEnvironment();
  const onResolved = jest.fn();
  createDeviceCheckoutBrowser(appEnvironment).showCheckout('https://checkout.example').then(onResolved);
  await setImmediate();
  return { appEnvironment, onResolved };
}

test('showCheckout resolves when iOS reports that the browser was closed', async () => {
  const { onResolved } = await showCheckout('cancel');

  expect(onResolved).toHaveBeenCalled();
});

test('showCheckout stays pending when Android reports that the browser was opened', async () => {
  const { onResolved } = await showCheckout('opened');

  expect(onResolved).not.toHaveBeenCalled();
});

test('showCheckout resolves when Android returns to the foreground', async () => {
  const { appEnvironment, onResolved } = await showCheckout('opened');

  appEnvironment.emitForeground();
  await setImmediate();

  expect(onResolved).toHaveBeenCalled();
});
