import type { ReactElement } from 'react';

import { useSheet } from '../hooks/use-sheet';
import { Icon, type IconComponent } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { SheetRows } from '../ui/sheet-rows';
import { Sheet } from './sheet';

export interface SheetAction {
  readonly label: string;
  readonly icon: IconComponent;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

/** A menu for a fitted sheet. It closes before the chosen action runs. */
export function ActionSheet({ title, actions }: { title: string; actions: readonly SheetAction[] }): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title}>
      <SheetRows>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            leading={<Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />}
            isDestructive={isDestructive}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
