import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { getBackupErrorTitle } from '../../i18n/backup-text';
import { describeError } from '../../i18n/describe-failure';
import { EmptyState } from '../../ui/empty-state';

interface BackupErrorStateProps {
  error: Error;
  /** Shown for an error that has no title of its own. */
  defaultTitle: string;
  /** The action buttons. */
  children: ReactNode;
}

export function BackupErrorState({ error, defaultTitle, children }: BackupErrorStateProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={getBackupErrorTitle(localizer, error) ?? defaultTitle}
      message={describeError(localizer, error)}
    >
      {children}
    </EmptyState>
  );
}
