import type { IsoDate } from '../dates/iso-date';
import type { SaleStatus } from '../sales/sale';
import { toSearchTerms } from '../text/search-key';
import { type ParentRole, type Sex, SEX_BY_PARENT_ROLE } from './animal';

/** `age` lists the youngest first and unknown birth dates last. `newest` lists the latest record first. */
export const ANIMAL_SORT_ORDERS = ['name', 'age', 'newest'] as const;
export type AnimalSortOrder = (typeof ANIMAL_SORT_ORDERS)[number];

/**
 * What the filter sheet sets. An animal must meet every criterion, and meets a list by having any of its values.
 * An absent criterion or an empty list does not restrict the result.
 */
export interface AnimalCriteria {
  readonly speciesId?: string;
  readonly sexes?: readonly Sex[];
  readonly saleStatuses?: readonly SaleStatus[];
  readonly isDeceased?: boolean;
  readonly isExternal?: boolean;
  readonly tagIds?: readonly string[];
}

export type CriterionName = keyof AnimalCriteria;

export const CRITERION_NAMES: readonly CriterionName[] = [
  'speciesId',
  'sexes',
  'saleStatuses',
  'isDeceased',
  'isExternal',
  'tagIds',
];

export interface AnimalFilter extends AnimalCriteria {
  readonly treeId: string;
  /** Each word must occur in the name, registration number, breed, colour or a text custom field. */
  readonly searchText?: string;
  readonly excludedId?: string;
  /** Excludes the animals that were certainly born earlier, and those without a birth date. */
  readonly minBirthDate?: IsoDate;
  /** The default is `name`. */
  readonly sortOrder?: AnimalSortOrder;
}

/** Returns the number of criteria that restrict the result. */
export function countCriteria(criteria: AnimalCriteria, names = CRITERION_NAMES): number {
  return names.filter((name) => {
    const value = criteria[name];
    return Array.isArray(value) ? value.length > 0 : value !== undefined;
  }).length;
}

/** Returns true if a criterion or the search text restricts the result. */
export function isRestricted(filter: AnimalFilter): boolean {
  return countCriteria(filter) > 0 || toSearchTerms(filter.searchText ?? '').length > 0;
}

export function clearCriteria(filter: AnimalFilter, names = CRITERION_NAMES): AnimalFilter {
  return { ...filter, ...Object.fromEntries(names.map((name) => [name, undefined])) };
}

/** Removes `value` from `values` if it is there, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[] | undefined, value: Value): Value[] {
  return values?.includes(value) ? values.filter((other) => other !== value) : [...(values ?? []), value];
}

/** Selects the animals whose tree, species and sex allow them to be the `role` parent of `child`. */
export function getParentFilter(
  child: { readonly id?: string; readonly treeId: string; readonly speciesId?: string },
  role: ParentRole,
): AnimalFilter {
  return {
    treeId: child.treeId,
    speciesId: child.speciesId,
    sexes: [SEX_BY_PARENT_ROLE[role], 'unknown'],
    excludedId: child.id,
  };
}
