import type { AnimalSummary } from '../animals/animal';

const PLANNED_LITTER_ID = 'planned-litter';

/** Returns the root of a trial pedigree. It is named after its parents and is never stored. */
export function createPlannedLitter(sire: AnimalSummary, dam: AnimalSummary): AnimalSummary {
  return {
    id: PLANNED_LITTER_ID,
    treeId: dam.treeId,
    speciesId: dam.speciesId,
    speciesKey: dam.speciesKey,
    name: `${dam.name} × ${sire.name}`,
    sex: 'unknown',
    breed: sire.breed === dam.breed ? dam.breed : null,
    color: null,
    birthDate: null,
    deathDate: null,
    isDeceased: false,
    isExternal: false,
    registrationNo: null,
    sireId: sire.id,
    damId: dam.id,
    photoFileName: null,
    saleStatus: null,
  };
}

export function isPlannedLitter({ id }: Pick<AnimalSummary, 'id'>): boolean {
  return id === PLANNED_LITTER_ID;
}
