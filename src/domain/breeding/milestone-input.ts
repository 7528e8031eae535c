import { type } from 'arktype';

import { createIntegerSchema, createRequiredTextSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import { MAX_MILESTONE_DAY_OFFSET, type Milestone, MILESTONE_ANCHORS, type MilestoneFields } from './milestone';

const MAX_LABEL_LENGTH = 60;

const milestoneFieldsSchema = type({
  '+': 'delete',
  speciesId: 'string',
  label: createRequiredTextSchema(MAX_LABEL_LENGTH),
  anchor: type.enumerated(...MILESTONE_ANCHORS),
  dayOffset: createIntegerSchema(0, MAX_MILESTONE_DAY_OFFSET),
});

export function parseMilestoneFields(input: MilestoneFields): Omit<Milestone, 'id'> {
  return parseInput(milestoneFieldsSchema, input);
}
