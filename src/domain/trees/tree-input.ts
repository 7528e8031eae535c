import { type } from 'arktype';

import { createRequiredTextSchema, requiredIdSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import type { TreeFields } from './tree';

export const MAX_TREE_NAME_LENGTH = 60;

const nameDefinition = { '+': 'delete', name: createRequiredTextSchema(MAX_TREE_NAME_LENGTH) } as const;
const treeNameSchema = type(nameDefinition);
const treeFieldsSchema = type({ ...nameDefinition, defaultSpeciesId: requiredIdSchema });

export function parseTreeFields(input: TreeFields): TreeFields {
  return parseInput(treeFieldsSchema, input);
}

export function parseTreeName(name: string): string {
  return parseInput(treeNameSchema, { name }).name;
}
