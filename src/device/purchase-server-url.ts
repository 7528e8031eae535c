import { type } from 'arktype';
import Constants from 'expo-constants';

/** Returns the address that app.config.js embedded in this build. */
export function getPurchaseServerUrl(): string {
  return type({ purchaseServerUrl: 'string' }).assert(Constants.expoConfig?.extra).purchaseServerUrl;
}
