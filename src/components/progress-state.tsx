import type { ReactElement } from 'react';

import { useLocalizer } from '../hooks/use-localizer';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import type { IconComponent } from '../ui/icon';
import { ProgressBar } from '../ui/progress-bar';
import { useAnnouncement } from '../ui/use-announcement';

interface ProgressStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  progress: number;
  onCancel: () => void;
}

/** The content of a screen while its `useLongOperation` is pending. */
export function ProgressState({ progress, onCancel, ...stateProps }: ProgressStateProps): ReactElement {
  const { t } = useLocalizer();
  useAnnouncement(stateProps.title);
  return (
    <EmptyState {...stateProps}>
      <ProgressBar progress={progress} label={stateProps.title} />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </EmptyState>
  );
}
