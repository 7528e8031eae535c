import type { Catalog } from '../en/catalog';
import { animals, animalsFailures } from './animals';
import { backup, backupFailures } from './backup';
import { breeding, breedingFailures } from './breeding';
import { certificate, certificateFailures } from './certificate';
import { common, commonFailures } from './common';
import { customFields, customFieldsFailures } from './custom-fields';
import { genetics } from './genetics';
import { importing, importingFailures } from './importing';
import { list } from './list';
import { litters, littersFailures } from './litters';
import { merge, mergeFailures } from './merge';
import { onboarding } from './onboarding';
import { paywall, paywallFailures } from './paywall';
import { pedigree } from './pedigree';
import { photos, photosFailures } from './photos';
import { report, reportFailures } from './report';
import { sales, salesFailures } from './sales';
import { settings } from './settings';
import { species, speciesFailures } from './species';
import { speciesNames } from './species-names';
import { tags, tagsFailures } from './tags';
import { transfer, transferFailures } from './transfer';
import { trees } from './trees';

export const it: Catalog = {
  animals,
  backup,
  breeding,
  certificate,
  common,
  customFields,
  genetics,
  importing,
  list,
  litters,
  merge,
  onboarding,
  paywall,
  pedigree,
  photos,
  report,
  sales,
  settings,
  speciesNames,
  species,
  tags,
  transfer,
  trees,
  failures: {
    ...animalsFailures,
    ...backupFailures,
    ...breedingFailures,
    ...certificateFailures,
    ...commonFailures,
    ...customFieldsFailures,
    ...importingFailures,
    ...littersFailures,
    ...mergeFailures,
    ...paywallFailures,
    ...photosFailures,
    ...reportFailures,
    ...salesFailures,
    ...speciesFailures,
    ...tagsFailures,
    ...transferFailures,
  },
};
