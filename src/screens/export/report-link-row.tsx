import { useRouter } from 'expo-router';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

/** Offers the collection report instead of the certificate. */
export function ReportLinkRow(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Table} />}
        title={t('report.title')}
        subtitle={t('report.linkHint')}
        onPress={() => router.navigate('/report')}
      />
    </RowGroup>
  );
}
