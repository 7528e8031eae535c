import { buyPremium } from '../src/operations/purchases/buy-premium';
import { startApp } from '../src/operations/startup/start-app';
import type { DevelopmentServices } from './development-services';
import type { LaunchOptions } from './launch-options';
import { loadSampleCollection } from './sample/load-sample-collection';

/** Must complete before the app renders, because no query is invalidated. */
export async function applyLaunchOptions(
  services: DevelopmentServices,
  { hasSample, hasPremium, purchaseOutcome }: LaunchOptions,
): Promise<void> {
  if (hasSample) {
    await startApp(services);
    await loadSampleCollection(services);
  }
  if (hasPremium) await buyPremium(services);
  if (purchaseOutcome) {
    const { purchaseService } = services;
    const { buy } = purchaseService;
    purchaseService.buy = () => {
      purchaseService.setNextOutcome(purchaseOutcome);
      return buy();
    };
  }
}
