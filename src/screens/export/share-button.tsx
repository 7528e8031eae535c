import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { PageLayout } from '../../domain/documents/page-layout';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import type { PreparedCertificate } from '../../operations/export/prepare-certificate';
import { sharePages } from '../../operations/export/share-pdf';
import { Button } from '../../ui/button';

/** Shares the page that the preview shows. Closing the screen cancels the export. */
export function ShareButton({ pedigree, page }: PreparedCertificate): ReactElement {
  const localizer = useLocalizer();
  const sharing = useLongOperation(
    (services, { signal }, certificatePage: PageLayout) =>
      sharePages(services, localizer, { title: pedigree.animal.name, pages: [certificatePage] }, signal),
    { isReadOnly: true },
  );

  function shareCertificate(): void {
    if (page) sharing.run(page);
  }

  return (
    <Button
      icon={Share}
      label={localizer.t(sharing.isPending ? 'certificate.export.sharing' : 'certificate.export.share')}
      isBusy={sharing.isPending}
      isDisabled={!page}
      onPress={shareCertificate}
    />
  );
}
