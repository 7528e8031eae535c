import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/query-content';
import { Sheet } from '../../components/sheet';
import { NewTagSheet } from '../../components/tags/tag-sheet';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useSheet } from '../../hooks/use-sheet';
import { listSelectionTags, type SelectionTag, type TagChanges } from '../../operations/animals/tag-animals';
import { Button } from '../../ui/button';
import { OptionRow } from '../../ui/option-row';
import { RowGroup } from '../../ui/row-group';
import { ScrollContent } from '../../ui/scroll-content';
import { radii, spacing } from '../../ui/tokens';

interface SelectionTagSheetProps {
  animalIds: readonly string[];
  onSave: (changes: TagChanges) => void;
}

/** Content for a tall sheet. A checked tag is on all of `animalIds`. */
export function SelectionTagSheet({ animalIds, onSave }: SelectionTagSheetProps): ReactElement {
  const { t } = useLocalizer();
  const { openSheet, closeSheet } = useSheet();
  const [changes, setChanges] = useState<TagChanges>({});
  const query = useOperationQuery(['selectionTags', animalIds], (services) => listSelectionTags(services, animalIds));
  const totalCount = animalIds.length;

  function changeTag(tagId: string, isAdded: boolean): void {
    setChanges({ ...changes, [tagId]: isAdded });
  }

  function saveChanges(): void {
    closeSheet();
    onSave(changes);
  }

  function countAfterChanges({ id, taggedCount }: SelectionTag): number {
    if (changes[id] === undefined) return taggedCount;
    return changes[id] ? totalCount : 0;
  }

  function renderTag(tag: SelectionTag): ReactElement {
    const taggedCount = countAfterChanges(tag);
    return (
      <OptionRow
        key={tag.id}
        role="checkbox"
        title={tag.name}
        subtitle={t('list.selection.taggedCount', { taggedCount, totalCount })}
        leading={<View style={[styles.dot, { backgroundColor: tag.color }]} />}
        isSelected={taggedCount === totalCount}
        onPress={() => changeTag(tag.id, taggedCount < totalCount)}
      />
    );
  }

  return (
    <Sheet
      title={t('list.criteria.tagIds')}
      subtitle={t('animals.count', { count: totalCount })}
      footer={<Button label={t('common.save')} isDisabled={Object.keys(changes).length === 0} onPress={saveChanges} />}
    >
      <QueryContent query={query}>
        {(tags) => (
          <ScrollContent>
            <RowGroup>{tags.map(renderTag)}</RowGroup>
            <Button
              variant="secondary"
              icon={Plus}
              label={t('tags.newTitle')}
              onPress={() =>
                openSheet(<NewTagSheet storedTags={tags} onSaved={({ id }) => changeTag(id, true)} />, 'tall')
              }
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
