export const BUILT_IN_SPECIES_KEYS = [
  'dog',
  'cat',
  'rabbit',
  'horse',
  'chicken',
  'goat',
  'sheep',
  'cattle',
  'pig',
  'alpaca',
  'donkey',
  'guineaPig',
  'rat',
  'mouse',
  'hamster',
  'chinchilla',
  'ferret',
  'hedgehog',
  'duck',
  'goose',
  'quail',
  'pigeon',
  'budgerigar',
  'canary',
  'cockatiel',
  'ballPython',
  'cornSnake',
  'leopardGecko',
  'crestedGecko',
  'beardedDragon',
  'tortoise',
  'betta',
] as const;
export type BuiltInSpeciesKey = (typeof BUILT_IN_SPECIES_KEYS)[number];

export interface Species {
  readonly id: string;
  /** Selects the translated name and the icon. Null for a species that the keeper added. */
  readonly builtInKey: BuiltInSpeciesKey | null;
  /** The name that the keeper typed. Null for a built-in species that keeps its translated name. */
  readonly name: string | null;
  readonly gestationDays: number | null;
}
