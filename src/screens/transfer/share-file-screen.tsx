import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';

import { CloseHeader } from '../../components/close-header';
import { ProgressState } from '../../components/progress-state';
import { useLocalizer } from '../../hooks/use-localizer';
import type { LongOperationHandle } from '../../hooks/use-long-operation';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';

interface ShareFileScreenProps {
  title: string;
  sharing: LongOperationHandle<[]>;
  isDisabled: boolean;
  children: ReactNode;
}

/** A modal that describes a file in `children`, and shows the progress of `sharing` instead while it runs. */
export function ShareFileScreen({ title, sharing, isDisabled, children }: ShareFileScreenProps): ReactElement {
  const { t } = useLocalizer();
  const shareButton = (
    <Button icon={Share} label={t('transfer.share')} isDisabled={isDisabled} onPress={() => sharing.run()} />
  );
  return (
    <Screen header={<CloseHeader title={title} />} footer={sharing.isPending ? null : shareButton}>
      {sharing.isPending ? (
        <ProgressState
          icon={FileSpreadsheet}
          title={t('transfer.preparing')}
          progress={sharing.progress}
          onCancel={sharing.cancel}
        />
      ) : (
        children
      )}
    </Screen>
  );
}
