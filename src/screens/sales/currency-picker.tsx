import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';

import { GroupedList } from '../../components/grouped-list';
import { SearchBar } from '../../components/search-bar';
import { Sheet } from '../../components/sheet';
import { CURRENCY_CODES, getDefaultCurrency } from '../../domain/sales/price';
import { toSearchKey } from '../../domain/text/search-key';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { getCurrencyName } from '../../i18n/price-text';
import { EmptyState } from '../../ui/empty-state';
import { OptionRow } from '../../ui/option-row';

/** The main currencies of the app's languages. They are listed before the others. */
const COMMON_CODES = ['EUR', 'USD', 'GBP', 'CHF', 'BRL', 'CAD', 'AUD', 'MXN'];

interface CurrencyPickerProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** Content for a tall sheet. */
export function CurrencyPicker({ selectedCode, onSelect }: CurrencyPickerProps): ReactElement {
  const localizer = useLocalizer();
  const { closeSheet } = useSheet();
  const [searchText, setSearchText] = useState('');
  const currencies = useMemo(() => {
    const codes = new Set([
      selectedCode,
      getDefaultCurrency(localizer.deviceLocale),
      ...COMMON_CODES,
      ...CURRENCY_CODES,
    ]);
    return Array.from(codes, (id) => ({ id, name: getCurrencyName(localizer, id) }));
  }, [localizer, selectedCode]);
  const matches = currencies.filter(({ id, name }) => toSearchKey(`${id} ${name}`).includes(toSearchKey(searchText)));

  function selectCurrency(code: string): void {
    closeSheet();
    onSelect(code);
  }

  return (
    <Sheet title={localizer.t('sales.currency')}>
      <SearchBar value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <EmptyState icon={SearchX} tone="neutral" title={localizer.t('common.noMatches')} />
      ) : (
        <GroupedList
          items={matches}
          scrollResetKey={searchText}
          renderRow={({ id, name }) => (
            <OptionRow title={name} subtitle={id} isSelected={id === selectedCode} onPress={() => selectCurrency(id)} />
          )}
        />
      )}
    </Sheet>
  );
}
