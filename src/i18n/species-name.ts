import type { Species } from '../domain/species/species';
import type { Localizer } from './localizer';

export function getSpeciesName({ t }: Localizer, { name, builtInKey }: Pick<Species, 'name' | 'builtInKey'>): string {
  return name ?? t(builtInKey ? `speciesNames.${builtInKey}` : 'common.unknown');
}
