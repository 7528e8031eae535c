import type { BuiltInSpeciesKey } from './species';

const SMALL_MAMMALS: readonly BuiltInSpeciesKey[] = ['rat', 'mouse', 'hamster', 'chinchilla', 'hedgehog'];
const LARGE_BIRDS: readonly BuiltInSpeciesKey[] = ['chicken', 'duck', 'goose'];
const SMALL_BIRDS: readonly BuiltInSpeciesKey[] = ['quail', 'pigeon', 'budgerigar', 'canary', 'cockatiel'];
const REPTILES_AND_FISH: readonly BuiltInSpeciesKey[] = [
  'ballPython',
  'cornSnake',
  'leopardGecko',
  'crestedGecko',
  'beardedDragon',
  'tortoise',
  'betta',
];

/** Returns true for a species that the keeper added, whose `speciesKey` is null. */
export function canHaveEarNumber(speciesKey: BuiltInSpeciesKey | null): boolean {
  return [...LARGE_BIRDS, ...SMALL_BIRDS, ...REPTILES_AND_FISH].every((key) => key !== speciesKey);
}

/** Returns true if breeders of the species record grams, also where pounds are the usual unit. */
export function isWeighedInGrams(speciesKey: BuiltInSpeciesKey | null): boolean {
  return [...SMALL_MAMMALS, ...SMALL_BIRDS, ...REPTILES_AND_FISH].some((key) => key === speciesKey);
}
