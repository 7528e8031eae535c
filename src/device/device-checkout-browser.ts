import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';

import type { AppEnvironment } from '../services/app-environment';
import type { CheckoutBrowser } from '../services/checkout-browser';

function waitForForeground(appEnvironment: AppEnvironment): Promise<void> {
  return new Promise((resolve) => {
    const removeListener = appEnvironment.subscribeToForeground(() => {
      removeListener();
      resolve();
    });
  });
}

export function createDeviceCheckoutBrowser(appEnvironment: AppEnvironment): CheckoutBrowser {
  async function showCheckout(checkoutUrl: string): Promise<void> {
    // Without `showInRecents`, Android closes the tab when the keeper switches to a banking app to confirm the payment.
    const { type } = await openBrowserAsync(checkoutUrl, { showInRecents: true, dismissButtonStyle: 'close' });
    // iOS resolves when the browser closes. Android resolves with OPENED as soon as it opens.
    if (type === WebBrowserResultType.OPENED) await waitForForeground(appEnvironment);
  }

  return { showCheckout };
}
