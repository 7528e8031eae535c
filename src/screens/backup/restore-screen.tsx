import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { RestoreFlow } from '../../components/backup/restore-flow';

export function RestoreScreen(): ReactElement {
  const router = useRouter();
  const { backupId } = useLocalSearchParams<{ backupId?: string }>();

  /** The screens below this one, Onboarding included, were opened for the replaced data. */
  function resetNavigation(): void {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }

  return <RestoreFlow backupId={backupId} onClose={() => router.back()} onRestored={resetNavigation} />;
}
