import type { BuiltInSpeciesKey } from '../species/species';
import { canHaveEarNumber } from '../species/species-traits';

/** The fields that one tap adds. `key` selects the translated label. */
const STARTER_FIELDS = [
  { key: 'chipId', type: 'text' },
  { key: 'earNumber', type: 'text' },
  { key: 'weight', type: 'weight' },
  { key: 'genotype', type: 'text' },
  { key: 'titles', type: 'text' },
] as const;
export type StarterField = (typeof STARTER_FIELDS)[number];

export function listStarterFields(speciesKey: BuiltInSpeciesKey | null): StarterField[] {
  return STARTER_FIELDS.filter(({ key }) => key !== 'earNumber' || canHaveEarNumber(speciesKey));
}

/** Certificates print what identifies an animal. Rabbit registries also require the weight. */
export function isPrintedByDefault({ key }: StarterField, speciesKey: BuiltInSpeciesKey | null): boolean {
  return key === 'chipId' || key === 'earNumber' || (key === 'weight' && speciesKey === 'rabbit');
}
