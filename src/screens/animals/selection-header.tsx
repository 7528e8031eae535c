import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { HeaderButton } from '../../ui/header-button';
import { LargeHeader } from '../../ui/large-header';

interface SelectionHeaderProps {
  treeName: string;
  selectedCount: number;
  onDone: () => void;
}

export function SelectionHeader({ treeName, selectedCount, onDone }: SelectionHeaderProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <LargeHeader
      title={t('list.selection.count', { count: selectedCount })}
      subtitle={treeName}
      trailing={<HeaderButton label={t('common.done')} isProminent onPress={onDone} />}
    />
  );
}
