import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { ProgressState } from '../progress-state';

export function VerificationProgress({ progress, onCancel }: { progress: number; onCancel: () => void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <ProgressState
      icon={ScanSearch}
      title={t('backup.verify.progress')}
      message={t('backup.verify.progressMessage')}
      progress={progress}
      onCancel={onCancel}
    />
  );
}
