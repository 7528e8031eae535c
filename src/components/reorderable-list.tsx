import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams, ScaleDecorator } from 'react-native-draggable-flatlist';

import { useDialogs } from '../hooks/use-dialogs';
import { useOperation } from '../hooks/use-operation';
import { useServices } from '../hooks/use-services';
import type { Services } from '../services/services';
import { spacing } from '../ui/tokens';
import { useSurfaceStyle } from '../ui/use-surface-style';
import { DRAG_HANDLE_WIDTH, DragHandle } from './drag-handle';

/** The list's pan gesture would block scrolling, so it responds only in the column of the handles. */
const DRAG_HIT_SLOP = { right: 0, width: DRAG_HANDLE_WIDTH + spacing.lg };
/** Below the scroll view's touch slop, so that a drag from a handle activates before a scroll can. */
const DRAG_ACTIVATION_DISTANCE = 5;

interface ReorderableListProps<Item> {
  items: readonly Item[];
  /** Names the item in the accessibility label of its drag handle. */
  getItemLabel: (item: Item, index: number) => string;
  /** The content of a row, before its drag handle. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** The operation that stores the order. If it fails, the list returns to the order of `items`. */
  saveOrder: (services: Services, orderedIds: string[]) => Promise<void>;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A list whose rows move by dragging or by screen reader actions. It scrolls, so it cannot be in a scroll view. */
export function ReorderableList<Item extends { readonly id: string }>({
  items,
  getItemLabel,
  renderRow,
  saveOrder,
  header,
  footer,
}: ReorderableListProps<Item>): ReactElement {
  const { haptics } = useServices();
  const { showError } = useDialogs();
  const surfaceStyle = useSurfaceStyle();
  const [unsavedItems, setUnsavedItems] = useState<Item[] | null>(null);
  const visibleItems = unsavedItems ?? [...items];
  const saving = useOperation(saveOrder, {
    onSuccess: () => setUnsavedItems(null),
    onError: (error) => {
      setUnsavedItems(null);
      showError(error);
    },
  });

  function moveItem(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    const orderedItems = [...visibleItems];
    orderedItems.splice(toIndex, 0, ...orderedItems.splice(fromIndex, 1));
    setUnsavedItems(orderedItems);
    saving.run(orderedItems.map((item) => item.id));
  }

  function renderItem({ item, drag }: RenderItemParams<Item>): ReactElement {
    const index = visibleItems.indexOf(item);
    return (
      <ScaleDecorator activeScale={1.03}>
        <View style={[surfaceStyle, styles.row]}>
          <View style={styles.fill}>{renderRow(item, index)}</View>
          <DragHandle
            itemLabel={getItemLabel(item, index)}
            index={index}
            itemCount={visibleItems.length}
            onDragStart={drag}
            onMove={(toIndex) => moveItem(index, toIndex)}
          />
        </View>
      </ScaleDecorator>
    );
  }

  return (
    <DraggableFlatList
      data={visibleItems}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      dragHitSlop={DRAG_HIT_SLOP}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => haptics.playFeedback('impact')}
      onPlaceholderIndexChange={() => haptics.playFeedback('selection')}
      onDragEnd={({ from, to }) => moveItem(from, to)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={styles.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  row: { flexDirection: 'row', overflow: 'hidden', marginBottom: spacing.sm },
});
