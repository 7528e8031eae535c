import { createDatabase } from './src/database/create-database';
import { createDeviceServices } from './src/device/create-device-services';
import { createUnreachablePurchaseService } from './src/purchases/unreachable-purchase-service';
import { registerApp } from './src/register-app';

registerApp({
  ...createDeviceServices(),
  database: createDatabase(),
  purchaseService: createUnreachablePurchaseService(),
});
