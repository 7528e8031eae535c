import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { useTags } from '../../hooks/use-tags';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import { NewTagSheet } from './tag-sheet';

interface TagChipsProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** A chip that toggles each tag, then one that creates a tag and selects it. */
export function TagChips({ selectedIds, onChange }: TagChipsProps): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheet();
  const { data: tags = [] } = useTags();

  function toggleTag(tagId: string): void {
    onChange(selectedIds.includes(tagId) ? selectedIds.filter((id) => id !== tagId) : [...selectedIds, tagId]);
  }

  return (
    <View style={styles.chips}>
      {tags.map(({ id, name, color }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Chip
            key={id}
            label={name}
            icon={isSelected ? Check : undefined}
            dotColor={color}
            isSelected={isSelected}
            onPress={() => toggleTag(id)}
          />
        );
      })}
      <Chip
        label={t('tags.newTitle')}
        icon={Plus}
        onPress={() => openSheet(<NewTagSheet storedTags={tags} onSaved={({ id }) => toggleTag(id)} />, 'tall')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
