import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../hooks/use-localizer';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

export const DRAG_HANDLE_WIDTH = 48;

interface DragHandleProps {
  itemLabel: string;
  index: number;
  itemCount: number;
  onDragStart: () => void;
  /** Called by the screen reader's Move up and Move down actions. */
  onMove: (toIndex: number) => void;
}

export function DragHandle({ itemLabel, index, itemCount, onDragStart, onMove }: DragHandleProps): ReactElement {
  const { t } = useLocalizer();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('customFields.reorder.moveUp') }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: t('customFields.reorder.moveDown') }] : []),
  ];
  return (
    <Touchable
      aria-label={t('customFields.reorder.handle', { name: itemLabel, position: index + 1, itemCount })}
      accessibilityActions={moveActions}
      onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)}
      onPressIn={onDragStart}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
