import type { AnimalSummary } from '../animals/animal';
import { BLANK_ANIMAL_DETAILS } from '../animals/animal-input';

const PLANNED_LITTER_ID = 'planned-litter';

/** Returns the root of a trial pedigree. It is named after its parents and is never stored. */
export function createPlannedLitter(sire: AnimalSummary, dam: AnimalSummary): AnimalSummary {
  return {
    ...BLANK_ANIMAL_DETAILS,
    id: PLANNED_LITTER_ID,
    treeId: dam.treeId,
    speciesId: dam.speciesId,
    speciesKey: dam.speciesKey,
    name: `${dam.name} × ${sire.name}`,
    breed: sire.breed === dam.breed ? dam.breed : null,
    sireId: sire.id,
    damId: dam.id,
    photoFileName: null,
    saleStatus: null,
  };
}

export function isPlannedLitter({ id }: Pick<AnimalSummary, 'id'>): boolean {
  return id === PLANNED_LITTER_ID;
}
