import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';

import { useCustomFields } from '../../hooks/use-custom-fields';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function SpeciesLinks({ speciesId }: { speciesId: string }): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const fieldLabels = useCustomFields(speciesId).map((field) => field.label);
  return (
    <RowGroup>
      <ListRow
        leading={<Icon icon={ListPlus} color="primary" />}
        title={t('customFields.title')}
        subtitle={joinDetails(fieldLabels) || t('customFields.settingsHint')}
        onPress={() => router.navigate({ pathname: '/custom-fields', params: { speciesId } })}
      />
      <ListRow
        leading={<Icon icon={Flag} color="primary" />}
        title={t('breeding.milestones.title')}
        subtitle={t('species.milestonesHint')}
        onPress={() => router.navigate(`/milestones/${speciesId}`)}
      />
    </RowGroup>
  );
}
