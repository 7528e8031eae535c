import { createDatabase } from './src/database/create-database';
import { createDeviceServices } from './src/device/create-device-services';
import { createDeviceCheckoutBrowser } from './src/device/device-checkout-browser';
import { getPurchaseServerUrl } from './src/device/purchase-server-url';
import { createPurchaseService } from './src/purchases/create-purchase-service';
import { registerApp } from './src/register-app';

const deviceServices = createDeviceServices();

registerApp({
  ...deviceServices,
  database: createDatabase(),
  purchaseService: createPurchaseService({
    serverUrl: getPurchaseServerUrl(),
    checkoutBrowser: createDeviceCheckoutBrowser(deviceServices.appEnvironment),
    cryptography: deviceServices.cryptography,
    deviceStateStore: deviceServices.deviceStateStore,
  }),
});
