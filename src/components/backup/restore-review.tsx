import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { formatTimestamp } from '../../i18n/backup-text';
import type { StagedRestore } from '../../operations/backup/stage-restore';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/scroll-content';
import { MissingPhotosNotice } from './missing-photos-notice';
import { RecordCountComparison, RecordCountTable } from './record-count-table';
import { StatusHeading } from './status-heading';

/** Shows what will replace what. */
export function RestoreReview({ stagedRestore }: { stagedRestore: StagedRestore }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { summary, currentData } = stagedRestore;
  return (
    <ScrollContent>
      <StatusHeading
        icon={ShieldCheck}
        title={t('backup.restore.reviewTitle')}
        message={t('backup.restore.reviewMessage', { time: formatTimestamp(localizer, summary.createdAt) })}
      />
      {currentData.status === 'empty' ? null : (
        <Notice tone="warning" icon={Undo2} message={t(`backup.restore.currentData.${currentData.status}`)} />
      )}
      <MissingPhotosNotice count={summary.missingPhotoCount} />
      {currentData.status === 'readable' ? (
        <RecordCountComparison currentCounts={currentData.recordCounts} restoredCounts={summary.recordCounts} />
      ) : (
        <RecordCountTable recordCounts={summary.recordCounts} />
      )}
    </ScrollContent>
  );
}
