import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { getBackupErrorTitle } from '../../i18n/backup-text';
import { describeError } from '../../i18n/describe-failure';
import { Notice } from '../../ui/notice';

export type VerificationResult = 'intact' | Error;

export function VerificationNotice({ result }: { result: VerificationResult }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  if (result === 'intact') {
    const title = t('backup.verify.intactTitle');
    return (
      <Notice isAnnounced tone="primary" icon={ShieldCheck} title={title} message={t('backup.verify.intactMessage')} />
    );
  }
  const title = getBackupErrorTitle(localizer, result) ?? t('common.error.actionTitle');
  return <Notice tone="danger" icon={TriangleAlert} title={title} message={describeError(localizer, result)} />;
}
