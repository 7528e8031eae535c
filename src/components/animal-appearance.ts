import type { Sex } from '../domain/animals/animal';
import type { BuiltInSpeciesKey } from '../domain/species/species';
import type { IconComponent } from '../ui/icon';
import { fallbackSpeciesIcon, speciesIcons } from '../ui/species-icons';
import type { Tone } from '../ui/tokens';

export const TONE_BY_SEX: Readonly<Record<Sex, Tone>> = { male: 'male', female: 'female', unknown: 'neutral' };

export function getSpeciesIcon(speciesKey: BuiltInSpeciesKey | null): IconComponent {
  return speciesKey === null ? fallbackSpeciesIcon : speciesIcons[speciesKey];
}
