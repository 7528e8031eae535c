import type { Catalog } from '../en/catalog';
import { animals, animalsFailures } from './animals';
import { certificate } from './certificate';
import { common, commonFailures } from './common';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { pedigree } from './pedigree';
import { settings } from './settings';
import { speciesNames } from './species-names';
import { trees } from './trees';

export const de: Catalog = {
  animals,
  certificate,
  common,
  onboarding,
  paywall,
  pedigree,
  settings,
  speciesNames,
  trees,
  failures: { ...animalsFailures, ...commonFailures },
};
