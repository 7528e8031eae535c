import { useRouter } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';

import { useActiveTree } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { SettingsRow } from './settings-row';

/** The actions on the whole active tree. */
export function TreeSection(): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  const tree = useActiveTree();
  if (!tree?.animalCount) return null;

  return (
    <Section title={t('settings.treeTitle', { name: tree.name })}>
      <RowGroup>
        <SettingsRow icon={FileText} title={t('report.title')} onPress={() => router.navigate('/report')} />
        <SettingsRow
          icon={FileSpreadsheet}
          title={t('transfer.spreadsheet.action')}
          onPress={() => router.navigate('/spreadsheet-export')}
        />
        <SettingsRow
          icon={Merge}
          title={t('merge.duplicates.action')}
          onPress={() => router.navigate({ pathname: '/duplicates', params: { treeId: tree.id } })}
        />
      </RowGroup>
    </Section>
  );
}
