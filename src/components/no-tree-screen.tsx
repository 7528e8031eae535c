import { useRouter } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** Replaces a screen that needs the active tree, after the last tree has been deleted. */
export function NoTreeScreen(): ReactElement {
  const { t } = useLocalizer();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState icon={Network} title={t('common.noTree.title')} message={t('common.noTree.message')}>
        <Button label={t('common.noTree.action')} onPress={() => router.navigate('/trees')} />
      </EmptyState>
    </Screen>
  );
}
