import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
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
  ];
  return <ActionSheet title={title} actions={actions} />;
}
