import { useRouter } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function BreederProfileRow(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const { kennelName, breederName, breederAddress, breederContact } = useSettings();
  const details = [kennelName, breederName, breederAddress, breederContact].filter((detail) => detail !== null);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={IdCard} />}
        title={t('certificate.profile.title')}
        subtitle={details.length > 0 ? joinDetails(details.slice(0, 2)) : t('certificate.profile.emptyHint')}
        onPress={() => router.navigate('/breeder-profile')}
      />
    </RowGroup>
  );
}
