/** The event from which a milestone's `dayOffset` is counted. */
export const MILESTONE_ANCHORS = ['mating', 'birth'] as const;
export type MilestoneAnchor = (typeof MILESTONE_ANCHORS)[number];
