import { type } from 'arktype';

import { SALE_STATUSES } from '../sales/sale';
import { SEXES } from './animal';
import { ANIMAL_SORT_ORDERS, type AnimalFilter } from './animal-filter';

const filterParameterSchema = type('string.json.parse').to({
  '+': 'delete',
  treeId: 'string',
  'searchText?': 'string <= 200',
  'speciesId?': 'string',
  'sexes?': type.enumerated(...SEXES).array(),
  'saleStatuses?': type.enumerated(...SALE_STATUSES).array(),
  'isDeceased?': 'boolean',
  'isExternal?': 'boolean',
  'tagIds?': 'string[]',
  'sortOrder?': type.enumerated(...ANIMAL_SORT_ORDERS),
});

/** Serializes `filter` for a route parameter. */
export function toFilterParameter(filter: AnimalFilter): string {
  // The router decodes a parameter more than once, so a percent sign travels as a JSON escape.
  return JSON.stringify(filter).replace(/%/g, '\\u0025');
}

/** Returns null if `parameter` is absent or is not a serialized filter, as in a mistyped link. */
export function parseFilterParameter(parameter: string | undefined): AnimalFilter | null {
  const result = filterParameterSchema(parameter);
  return result instanceof type.errors ? null : result;
}
