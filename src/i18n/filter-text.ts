import { SEXES } from '../domain/animals/animal';
import {
  type AnimalCriteria,
  type AnimalFilter,
  CRITERION_NAMES,
  type CriterionName,
  toggleValue,
} from '../domain/animals/animal-filter';
import { SALE_STATUSES } from '../domain/sales/sale';
import type { Species } from '../domain/species/species';
import type { Tag } from '../domain/tags/tag';
import { sortByName } from '../domain/text/search-key';
import { joinDetails } from './animal-text';
import type { Localizer } from './localizer';
import { getSpeciesName } from './species-name';

/** The records that a filter can name. */
export interface FilterOptions {
  readonly treeSpecies: readonly Species[];
  readonly tags: readonly Tag[];
}

/** One value of a criterion. */
export interface FilterChoice {
  /** Unique across all criteria. */
  readonly key: string;
  readonly label: string;
  /** The colour of a tag. */
  readonly dotColor?: string;
  readonly isSelected: boolean;
  /** The change to the filter that selects or deselects this choice. */
  readonly toggledCriteria: AnimalCriteria;
  /** The change to the filter that makes this the only choice of its criterion. */
  readonly exclusiveCriteria: AnimalCriteria;
}

export function listFilterChoices(
  localizer: Localizer,
  criteria: AnimalCriteria,
  { treeSpecies, tags }: FilterOptions,
): Record<CriterionName, FilterChoice[]> {
  const { t } = localizer;

  function createSingleChoice(name: CriterionName, value: string | boolean, label: string): FilterChoice {
    const isSelected = criteria[name] === value;
    const toggledCriteria = { [name]: isSelected ? undefined : value };
    return {
      key: `${name}.${String(value)}`,
      label,
      isSelected,
      toggledCriteria,
      exclusiveCriteria: { [name]: value },
    };
  }

  function createListChoice(name: 'sexes' | 'saleStatuses' | 'tagIds', value: string, label: string): FilterChoice {
    const values: readonly string[] = criteria[name] ?? [];
    const toggledCriteria = { [name]: toggleValue(values, value) };
    const isSelected = values.includes(value);
    return { key: `${name}.${value}`, label, isSelected, toggledCriteria, exclusiveCriteria: { [name]: [value] } };
  }

  const speciesChoices = treeSpecies.map((species) =>
    createSingleChoice('speciesId', species.id, getSpeciesName(localizer, species)),
  );
  return {
    speciesId: sortByName(speciesChoices, ({ label }) => label),
    sexes: SEXES.map((sex) => createListChoice('sexes', sex, t(`list.sexes.${sex}`))),
    saleStatuses: SALE_STATUSES.map((status) => createListChoice('saleStatuses', status, t(`sales.status.${status}`))),
    isDeceased: [
      createSingleChoice('isDeceased', false, t('list.living')),
      createSingleChoice('isDeceased', true, t('list.deceased')),
    ],
    isExternal: [
      createSingleChoice('isExternal', false, t('list.mine')),
      createSingleChoice('isExternal', true, t('list.notMine')),
    ],
    tagIds: tags.map((tag) => ({ ...createListChoice('tagIds', tag.id, tag.name), dotColor: tag.color })),
  };
}

/** Returns the search text and the selected choices of `filter`, or empty text if it has none. */
export function describeFilter(localizer: Localizer, filter: AnimalFilter, options: FilterOptions): string {
  const choices = listFilterChoices(localizer, filter, options);
  const selectedChoices = CRITERION_NAMES.flatMap((name) => choices[name]).filter(({ isSelected }) => isSelected);
  const searchText = filter.searchText?.trim();
  return joinDetails([
    searchText && localizer.t('list.quotedSearch', { searchText }),
    ...selectedChoices.map(({ label }) => label),
  ]);
}
