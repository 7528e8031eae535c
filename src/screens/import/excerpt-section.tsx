import { Fragment, type ReactElement } from 'react';

import { GroupedList } from '../../components/grouped-list';
import { Sheet } from '../../components/sheet';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { joinDetails } from '../../i18n/animal-text';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

const EXCERPT_LENGTH = 3;

interface ExcerptSectionProps<Item> {
  title: string;
  footnote?: string;
  items: readonly Item[];
  renderRow: (item: Item, isInSheet: boolean) => ReactElement;
}

/** Shows the first of `items`, and all of them in a sheet. Without items it shows nothing. */
export function ExcerptSection<Item>({
  title,
  footnote,
  items,
  renderRow,
}: ExcerptSectionProps<Item>): ReactElement | null {
  const { t, formatNumber } = useLocalizer();
  const { openSheet } = useSheet();
  const titleWithCount = joinDetails([title, formatNumber(items.length)]);

  function showAllItems(): void {
    openSheet(
      <Sheet title={titleWithCount}>
        <GroupedList
          items={items.map((item, index) => ({ id: String(index), item }))}
          renderRow={({ item }) => renderRow(item, true)}
        />
      </Sheet>,
      'tall',
    );
  }

  if (items.length === 0) return null;
  const action = items.length > EXCERPT_LENGTH ? { label: t('importing.showAll'), onPress: showAllItems } : undefined;
  return (
    <Section title={titleWithCount} action={action} footnote={footnote}>
      <RowGroup>
        {items.slice(0, EXCERPT_LENGTH).map((item, index) => (
          <Fragment key={index}>{renderRow(item, false)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}
