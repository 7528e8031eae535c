import { useRouter } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function BreederProfileRow(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { kennelName, breederName, breederAddress, breederContact } = useSettings();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={IdCard} />}
        title={t('certificate.profile.title')}
        subtitle={kennelName ?? breederName ?? breederContact ?? breederAddress ?? t('certificate.profile.emptyHint')}
        onPress={() => router.navigate('/breeder-profile')}
      />
    </RowGroup>
  );
}
