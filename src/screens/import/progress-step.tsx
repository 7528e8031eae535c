import { usePreventRemove } from 'expo-router/react-navigation';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { ProgressState } from '../../components/progress-state';
import { useLocalizer } from '../../hooks/use-localizer';
import type { LongOperationHandle } from '../../hooks/use-long-operation';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

interface ProgressStepProps {
  phase: 'reading' | 'checking' | 'importing';
  operation: Pick<LongOperationHandle<[]>, 'progress' | 'cancel'>;
}

export function ProgressStep({ phase, operation }: ProgressStepProps): ReactElement {
  const { t } = useLocalizer();
  // A swipe and Android's back button act as Cancel, which keeps the column mapping.
  usePreventRemove(true, operation.cancel);

  return (
    <Screen header={<ScreenHeader title={t('importing.title')} />}>
      <ProgressState
        icon={FileSpreadsheet}
        title={t(`importing.progress.${phase}`)}
        message={t('importing.progress.message')}
        progress={operation.progress}
        onCancel={operation.cancel}
      />
    </Screen>
  );
}
