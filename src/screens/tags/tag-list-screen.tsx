import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { GroupedList } from '../../components/grouped-list';
import { QueryContent } from '../../components/query-content';
import { NewTagSheet, TagSheet } from '../../components/tags/tag-sheet';
import { useLocalizer } from '../../hooks/use-localizer';
import { useOperationQuery } from '../../hooks/use-operation-query';
import { useSheet } from '../../hooks/use-sheet';
import { listTagUsage, type TagUsage } from '../../operations/tags/list-tags';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { radii, spacing } from '../../ui/tokens';

export function TagListScreen(): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheet();
  const query = useOperationQuery(['tagUsage'], listTagUsage);

  function renderRow(tag: TagUsage): ReactElement {
    return (
      <ListRow
        leading={<View style={[styles.dot, { backgroundColor: tag.color }]} />}
        title={tag.name}
        titleVariant="bodyMedium"
        subtitle={tag.animalCount === 0 ? t('tags.unused') : t('animals.count', { count: tag.animalCount })}
        onPress={() => openSheet(<TagSheet tagId={tag.id} initialFields={tag} />, 'tall')}
      />
    );
  }

  const addButton = (
    <Button
      icon={Plus}
      label={t('tags.newTitle')}
      onPress={() => openSheet(<NewTagSheet storedTags={query.data ?? []} />, 'tall')}
    />
  );

  return (
    <Screen header={<BackHeader title={t('tags.title')} />} footer={addButton}>
      <QueryContent query={query}>
        {(tags) =>
          tags.length === 0 ? (
            <EmptyState icon={Tags} title={t('tags.emptyTitle')} message={t('tags.emptyMessage')} />
          ) : (
            <GroupedList items={tags} renderRow={renderRow} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { width: spacing.xl, height: spacing.xl, borderRadius: radii.pill },
});
