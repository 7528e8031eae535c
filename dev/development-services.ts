import { createDatabase } from '../src/database/create-database';
import type { PlatformServices, Services } from '../src/services/services';
import { FakePurchaseService } from './fake-purchase-service';

export interface DevelopmentServices extends Services {
  readonly purchaseService: FakePurchaseService;
}

export function createDevelopmentServices(platformServices: PlatformServices): DevelopmentServices {
  return {
    ...platformServices,
    database: createDatabase(),
    purchaseService: new FakePurchaseService(platformServices.deviceStateStore),
  };
}
