import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';

import { OptionSheet } from '../../components/option-sheet';
import { SALE_APPEARANCES } from '../../components/sale-appearance';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { SALE_STATUSES } from '../../domain/sales/sale';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import { useServices } from '../../hooks/use-services';
import { useSheet } from '../../hooks/use-sheet';
import { joinDetails } from '../../i18n/animal-text';
import { listAnimalIds } from '../../operations/animals/list-animals';
import { tagAnimals } from '../../operations/animals/tag-animals';
import { setSaleStatus } from '../../operations/sales/set-sale-status';
import { Icon } from '../../ui/icon';
import { Toolbar, ToolbarButton } from '../../ui/toolbar';
import { SelectionTagSheet } from './selection-tag-sheet';

interface SelectionToolbarProps {
  /** "Select all" selects its matches. */
  filter: AnimalFilter;
  selectedIds: ReadonlySet<string>;
  /** Receives null when an action has completed. */
  onChange: (selectedIds: ReadonlySet<string> | null) => void;
}

export function SelectionToolbar({ filter, selectedIds, onChange }: SelectionToolbarProps): ReactElement {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const { openSheet } = useSheet();
  const [allIds, setAllIds] = useState<ReadonlySet<string>>();
  const idListing = useOperation(listAnimalIds, { isReadOnly: true, onSuccess: selectAll });
  const tagging = useOperation(tagAnimals, { onSuccess: finishSelection });
  const statusChange = useOperation(setSaleStatus, { onSuccess: finishSelection });
  const isDisabled = selectedIds.size === 0 || tagging.isPending || statusChange.isPending;

  function selectAll(animalIds: readonly string[]): void {
    const ids = new Set(animalIds);
    setAllIds(ids);
    onChange(ids);
  }

  function finishSelection(): void {
    haptics.playFeedback('success');
    onChange(null);
  }

  function openTagSheet(): void {
    const animalIds = [...selectedIds];
    openSheet(
      <SelectionTagSheet animalIds={animalIds} onSave={(changes) => tagging.run(animalIds, changes)} />,
      'tall',
    );
  }

  function openStatusSheet(): void {
    const options = SALE_STATUSES.map((value) => ({
      value,
      title: t(`sales.status.${value}`),
      leading: <Icon icon={SALE_APPEARANCES[value].icon} color="primary" />,
    }));
    openSheet(
      <OptionSheet
        title={joinDetails([t('list.selection.sale'), t('animals.count', { count: selectedIds.size })])}
        options={options}
        selectedValue={null}
        onSelect={(status) => statusChange.run([...selectedIds], status)}
      />,
      'fitted',
    );
  }

  return (
    <Toolbar>
      {selectedIds === allIds ? (
        <ToolbarButton icon={ListX} label={t('list.selection.deselectAll')} onPress={() => onChange(new Set())} />
      ) : (
        <ToolbarButton icon={ListChecks} label={t('list.selection.selectAll')} onPress={() => idListing.run(filter)} />
      )}
      <ToolbarButton icon={Tag} label={t('list.selection.tag')} isDisabled={isDisabled} onPress={openTagSheet} />
      <ToolbarButton icon={Store} label={t('list.selection.sale')} isDisabled={isDisabled} onPress={openStatusSheet} />
    </Toolbar>
  );
}
