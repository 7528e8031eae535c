import { useRouter } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';

import { useDuplicates } from '../../hooks/use-duplicates';
import { useLocalizer } from '../../hooks/use-localizer';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

/** Renders nothing unless the tree has a possible duplicate. */
export function DuplicatesLink({ treeId }: { treeId: string }): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  const { data: pairs = [] } = useDuplicates(treeId);
  if (pairs.length === 0) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('merge.duplicates.title')}
        titleVariant="bodyStrong"
        subtitle={t('merge.duplicates.hint')}
        leading={<IconTile icon={Merge} />}
        onPress={() => router.navigate({ pathname: '/duplicates', params: { treeId } })}
      />
    </RowGroup>
  );
}
