import { type } from 'arktype';

import { createRequiredTextSchema, requiredIdSchema } from '../validation/field-schemas';
import { parseInput } from '../validation/parse-input';
import type { TreeFields } from './tree';

export const MAX_TREE_NAME_LENGTH = 60;

const treeNameSchema = type({ name: createRequiredTextSchema(MAX_TREE_NAME_LENGTH) });
const treeFieldsSchema = treeNameSchema.merge({ defaultSpeciesId: requiredIdSchema });

export function parseTreeFields(input: TreeFields): TreeFields {
  return parseInput(treeFieldsSchema, input);
}

export function parseTreeName(name: string): string {
  return parseInput(treeNameSchema, { name }).name;
}
