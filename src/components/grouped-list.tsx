import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedItem } from '../ui/grouped-item';
import { spacing } from '../ui/tokens';

interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A virtualized list that looks like a `RowGroup`. */
export function GroupedList<Item extends { readonly id: string }>({
  items,
  renderRow,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedItem>
      )}
      // The default keeps the first visible row in position, which hides rows that a search or a save adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
