import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListSection } from '../../domain/genetics/section-limits';
import { useLocalizer } from '../../hooks/use-localizer';
import { Button } from '../../ui/button';
import { GroupedItem } from '../../ui/grouped-item';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';
import { useScrollInset } from '../../ui/use-scroll-inset';

type ListItem<Key, Row> = { readonly key: string; readonly section: ListSection<Key, Row> } & (
  | { readonly type: 'title' }
  | { readonly type: 'row'; readonly row: Row; readonly index: number }
  | { readonly type: 'more' }
);

function toListItems<Key extends string | number, Row>(section: ListSection<Key, Row>): ListItem<Key, Row>[] {
  const { key, rows, totalCount } = section;
  const items: ListItem<Key, Row>[] = [{ type: 'title', key: `${key}-title`, section }];
  rows.forEach((row, index) => items.push({ type: 'row', key: `${key}-${index}`, section, row, index }));
  if (rows.length < totalCount) items.push({ type: 'more', key: `${key}-more`, section });
  return items;
}

interface SectionedListProps<Key, Row> {
  sections: readonly ListSection<Key, Row>[];
  header: ReactElement | null;
  getTitle: (section: ListSection<Key, Row>) => string;
  renderRow: (row: Row) => ReactElement;
  onShowMore: (key: Key) => void;
}

/** A virtualized list that looks like `Section`s of `RowGroup`s. An incomplete section ends with "Show more". */
export function SectionedList<Key extends string | number, Row>({
  sections,
  header,
  getTitle,
  renderRow,
  onShowMore,
}: SectionedListProps<Key, Row>): ReactElement {
  const { t } = useLocalizer();
  const scrollInset = useScrollInset();

  function renderItem({ item }: { item: ListItem<Key, Row> }): ReactElement {
    switch (item.type) {
      case 'title':
        return (
          <View style={styles.title}>
            <Section title={getTitle(item.section)} />
          </View>
        );
      case 'row':
        return (
          <GroupedItem isFirst={item.index === 0} isLast={item.index === item.section.totalCount - 1}>
            {renderRow(item.row)}
          </GroupedItem>
        );
      case 'more':
        return (
          <GroupedItem isFirst={false} isLast>
            <Button variant="plain" label={t('common.showMore')} onPress={() => onShowMore(item.section.key)} />
          </GroupedItem>
        );
    }
  }

  return (
    <View style={[styles.frame, { marginBottom: -scrollInset }]}>
      <FlashList
        data={sections.flatMap(toListItems)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xl + scrollInset }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
