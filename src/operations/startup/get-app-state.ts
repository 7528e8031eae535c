import type { CustomField } from '../../domain/custom-fields/custom-field';
import type { Settings } from '../../domain/settings/settings';
import type { Species } from '../../domain/species/species';
import type { TreeSummary } from '../../domain/trees/tree';
import type { Services } from '../../services/services';
import { listCustomFields } from '../custom-fields/list-custom-fields';
import { hasPremium } from '../premium/entitlement';
import { getSettings } from '../settings/get-settings';
import { listSpecies } from '../species/list-species';
import { listTrees } from '../trees/list-trees';

/** The small records that most screens read. */
export interface AppState {
  readonly settings: Settings;
  readonly trees: readonly TreeSummary[];
  readonly allSpecies: readonly Species[];
  readonly customFields: readonly CustomField[];
  readonly isPremium: boolean;
}

export async function getAppState(services: Services): Promise<AppState> {
  return {
    settings: await getSettings(services),
    trees: await listTrees(services),
    allSpecies: await listSpecies(services),
    customFields: await listCustomFields(services),
    isPremium: await hasPremium(services),
  };
}
