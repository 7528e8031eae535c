import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedItem } from '../ui/grouped-item';
import { spacing } from '../ui/tokens';
import { useScrollInset } from '../ui/use-scroll-inset';

interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
}

/** A virtualized list that looks like a `RowGroup`. */
export function GroupedList<Item extends { readonly id: string }>({
  items,
  renderRow,
  scrollResetKey,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const scrollInset = useScrollInset();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <View style={[styles.frame, { marginBottom: -scrollInset }]}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        // After an interrupted render FlashList can pass an index beyond `items`.
        renderItem={({ item, index }: { item: Item | undefined; index: number }) => (
          <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
            {item ? renderRow(item) : null}
          </GroupedItem>
        )}
        // The default keeps the first visible row in position, which hides rows that a search or a save adds above it.
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xl + scrollInset }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
