import { useRouter } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/action-sheet';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { toFilterParameter } from '../../domain/animals/filter-parameter';
import { useLocalizer } from '../../hooks/use-localizer';

interface AnimalListMenuProps {
  title: string;
  filter: AnimalFilter;
  onStartSelection: () => void;
}

/** Content for a fitted sheet: the actions on the animals that match `filter`. */
export function AnimalListMenu({ title, filter, onStartSelection }: AnimalListMenuProps): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  const params = { filter: toFilterParameter(filter) };
  const actions: SheetAction[] = [
    { label: t('list.selection.start'), icon: ListChecks, onPress: onStartSelection },
    { label: t('report.title'), icon: FileText, onPress: () => router.navigate({ pathname: '/report', params }) },
    {
      label: t('transfer.spreadsheet.action'),
      icon: FileSpreadsheet,
      onPress: () => router.navigate({ pathname: '/spreadsheet-export', params }),
    },
    {
      label: t('merge.duplicates.action'),
      icon: Merge,
      onPress: () => router.navigate({ pathname: '/duplicates', params: { treeId: filter.treeId } }),
    },
  ];
  return <ActionSheet title={title} actions={actions} />;
}
