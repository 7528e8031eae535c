import type { Species } from '../species/species';
import { MAX_SPECIES_NAME_LENGTH } from '../species/species-input';
import { toMatchKey, truncateText } from './cell-text';
import type { ImportContext } from './import-context';
import { encodeSpecies } from './own-format';

export interface SpeciesResolver {
  /** Returns the id of the species that `cell` names, and adds it to `newSpecies` if there is none. */
  readonly resolveSpeciesId: (cell: string) => string;
  readonly newSpecies: readonly Species[];
}

export function createSpeciesResolver({ allSpecies, listSpeciesNames, generateId }: ImportContext): SpeciesResolver {
  const newSpecies: Species[] = [];
  const idsByCell = new Map(allSpecies.map((species) => [encodeSpecies(species), species.id]));
  const idsByKey = new Map<string, string>();
  for (const { id, builtInKey } of allSpecies) {
    for (const name of builtInKey ? listSpeciesNames(builtInKey) : []) idsByKey.set(toMatchKey(name), id);
  }
  // A name that the keeper typed takes precedence over a translation.
  for (const { id, name } of allSpecies) if (name) idsByKey.set(toMatchKey(name), id);

  function findOrAddSpecies(name: string): string {
    const key = toMatchKey(name);
    const knownId = idsByKey.get(key) ?? idsByKey.get(key.replace(/s$/, ''));
    if (knownId) return knownId;
    const id = generateId();
    idsByKey.set(key, id);
    newSpecies.push({ id, name, builtInKey: null, gestationDays: null });
    return id;
  }

  function resolveSpeciesId(cell: string): string {
    const id = idsByCell.get(cell) ?? findOrAddSpecies(truncateText(cell, MAX_SPECIES_NAME_LENGTH));
    idsByCell.set(cell, id);
    return id;
  }

  return { resolveSpeciesId, newSpecies };
}
