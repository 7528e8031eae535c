import type { BuiltInSpeciesKey } from '../species/species';
import type { MilestoneAnchor } from './milestone';

interface StarterMilestone {
  readonly labelKey: 'pregnancyCheck' | 'nestBox' | 'weaning';
  readonly anchor: MilestoneAnchor;
  readonly dayOffset: number;
}

const STARTER_MILESTONES: Partial<Record<BuiltInSpeciesKey, readonly StarterMilestone[]>> = {
  rabbit: [
    { labelKey: 'pregnancyCheck', anchor: 'mating', dayOffset: 12 },
    { labelKey: 'nestBox', anchor: 'mating', dayOffset: 28 },
    { labelKey: 'weaning', anchor: 'birth', dayOffset: 42 },
  ],
};

/** Returns the milestones to offer for a species that has none. They are stored only if the keeper accepts them. */
export function getStarterMilestones(speciesKey: BuiltInSpeciesKey | null): readonly StarterMilestone[] {
  return (speciesKey && STARTER_MILESTONES[speciesKey]) ?? [];
}
