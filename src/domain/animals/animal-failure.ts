import type { IsoDate } from '../dates/iso-date';
import type { PartialDate } from '../dates/partial-date';

export type AnimalFailure =
  | { readonly code: 'deathBeforeBirth'; readonly birthDate: PartialDate }
  | { readonly code: 'ownParent'; readonly childName: string }
  | { readonly code: 'sameSireAndDam' | 'pairedAsSire' | 'pairedAsDam'; readonly parentName: string }
  | {
      readonly code: 'parentageCycle' | 'femaleSire' | 'maleDam' | 'parentSpeciesDiffers' | 'parentTreeDiffers';
      readonly parentName: string;
      readonly childName: string;
    }
  | { readonly code: 'bornBeforeParent'; readonly parentName: string; readonly parentBirthDate: PartialDate }
  | { readonly code: 'bornAfterOffspring'; readonly childName: string; readonly childBirthDate: PartialDate }
  | { readonly code: 'bornAfterPairing'; readonly parentName: string; readonly pairingDate: IsoDate }
  | { readonly code: 'mateSpeciesDiffers'; readonly parentName: string; readonly mateName: string };
