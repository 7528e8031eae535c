import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSheet } from '../hooks/use-sheet';
import { Icon, type IconComponent } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { spacing } from '../ui/tokens';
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
      <RowGroup style={styles.actions}>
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
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
