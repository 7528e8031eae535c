import { memo, type ReactElement } from 'react';

import { type AnimalFilter, clearCriteria, countCriteria } from '../../domain/animals/animal-filter';
import { useFilterOptions } from '../../hooks/use-animal-filter';
import { useLocalizer } from '../../hooks/use-localizer';
import { listFilterChoices } from '../../i18n/filter-text';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';

const QUICK_CHOICE_KEYS = [
  'isExternal.false',
  'sexes.female',
  'sexes.male',
  'saleStatuses.available',
  'saleStatuses.reserved',
  'isDeceased.false',
];

interface QuickFilterChipsProps {
  filter: AnimalFilter;
  onChange: (filter: AnimalFilter) => void;
}

/** The most used choices of the filter sheet, then the tags. A chip replaces the other choices of its criterion. */
export const QuickFilterChips = memo(function QuickFilterChips({
  filter,
  onChange,
}: QuickFilterChipsProps): ReactElement {
  const localizer = useLocalizer();
  const { data: options = { treeSpecies: [], tags: [] } } = useFilterOptions(filter.treeId);
  const choices = listFilterChoices(localizer, filter, options);
  const allChoices = Object.values(choices).flat();
  const quickChoices = QUICK_CHOICE_KEYS.flatMap((key) => allChoices.filter((choice) => choice.key === key));

  return (
    <ChipRow>
      <Chip
        label={localizer.t('list.all')}
        isSelected={countCriteria(filter) === 0}
        onPress={() => onChange(clearCriteria(filter))}
      />
      {[...quickChoices, ...choices.tagIds].map(({ key, toggledCriteria, exclusiveCriteria, ...chipProps }) => (
        <Chip
          key={key}
          {...chipProps}
          onPress={() => onChange({ ...filter, ...(chipProps.isSelected ? toggledCriteria : exclusiveCriteria) })}
        />
      ))}
    </ChipRow>
  );
});
