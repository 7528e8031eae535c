import type { IsoDate } from '../dates/iso-date';
import type { PartialDate } from '../dates/partial-date';

export type BreedingFailure =
  | { readonly code: 'invalidPlanTransition' | 'planHasLitter' | 'parentsFollowLitter' | 'damRequired' }
  | { readonly code: 'pairedInOtherTree'; readonly parentName: string }
  | { readonly code: 'damDiedBeforeMating'; readonly parentName: string; readonly deathDate: PartialDate }
  | { readonly code: 'matingAfterBirth'; readonly birthDate: IsoDate }
  | { readonly code: 'birthBeforeMating'; readonly matingDate: IsoDate }
  | { readonly code: 'aliveExceedsBorn'; readonly bornCount: number }
  | { readonly code: 'animalsExceedBorn'; readonly animalCount: number };
