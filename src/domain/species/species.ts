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

export interface SpeciesUsage extends Species {
  /** Across all trees. */
  readonly animalCount: number;
  /** The number of trees whose default species it is. */
  readonly treeCount: number;
}

export function isSpeciesInUse({ animalCount, treeCount }: SpeciesUsage): boolean {
  return animalCount > 0 || treeCount > 0;
}
