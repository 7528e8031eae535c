import type { AnimalSummary } from '../animals/animal';
import {
  getChildPosition,
  getGeneration,
  listPositions,
  ROOT_POSITION,
  type PedigreePosition,
} from './pedigree-positions';

/** The depth of a usual paper pedigree. */
export const PAPER_GENERATION_COUNT = 3;

export interface Pedigree {
  readonly generationCount: number;
  /** An unknown ancestor's position is absent. */
  readonly animalsByPosition: ReadonlyMap<PedigreePosition, AnimalSummary>;
}

/** The position of a known animal's unknown parent. No other position can be filled. */
export interface EmptySlot {
  readonly position: PedigreePosition;
  readonly child: AnimalSummary;
}

/** Returns null if `position` is filled or its child is unknown. */
export function getEmptySlot({ animalsByPosition }: Pedigree, position: PedigreePosition): EmptySlot | null {
  const child = animalsByPosition.get(getChildPosition(position));
  return child && !animalsByPosition.has(position) ? { position, child } : null;
}

/** Returns the first empty slot after `currentPosition` in reading order: column by column, top to bottom. */
export function findNextEmptySlot(pedigree: Pedigree, currentPosition: PedigreePosition): EmptySlot | null {
  const laterPositions = listPositions(pedigree.generationCount).filter((position) => position > currentPosition);
  return laterPositions.map((position) => getEmptySlot(pedigree, position)).find((slot) => slot !== null) ?? null;
}

/** Returns whether no empty slot follows `position` once a new animal, whose parents are unknown, fills it. */
export function isLastEmptySlot(pedigree: Pedigree, position: PedigreePosition): boolean {
  return getGeneration(position) === pedigree.generationCount && findNextEmptySlot(pedigree, position) === null;
}

/** Returns how many positions `animalId` fills. */
export function countOccurrences({ animalsByPosition }: Pedigree, animalId: string): number {
  return [...animalsByPosition.values()].filter(({ id }) => id === animalId).length;
}

/** Returns whether the animal at `position` is repeated more often than the repeats of its child explain. */
export function isRepeatOrigin(pedigree: Pedigree, position: PedigreePosition): boolean {
  const animal = pedigree.animalsByPosition.get(position);
  const child = pedigree.animalsByPosition.get(getChildPosition(position));
  if (!animal || !child) return false;
  return countOccurrences(pedigree, animal.id) > countOccurrences(pedigree, child.id);
}

export function countAncestorPositions(pedigree: Pedigree): { knownCount: number; totalCount: number } {
  const positions = listPositions(pedigree.generationCount).filter((position) => position !== ROOT_POSITION);
  const knownPositions = positions.filter((position) => pedigree.animalsByPosition.has(position));
  return { knownCount: knownPositions.length, totalCount: positions.length };
}
