import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useEffect, useRef } from 'react';

import { useLocalizer } from '../../hooks/use-localizer';
import { useOperation } from '../../hooks/use-operation';
import type { PreparedCertificate } from '../../operations/export/prepare-certificate';
import { sharePages } from '../../operations/export/share-pdf';
import { Button } from '../../ui/button';

/** Shares the page that the preview shows. Closing the screen cancels the export. */
export function ShareButton({ pedigree, page }: PreparedCertificate): ReactElement {
  const localizer = useLocalizer();
  const sharing = useOperation(sharePages, { isReadOnly: true });
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => (): void => abortControllerRef.current?.abort(), []);

  function shareCertificate(): void {
    if (!page) return;
    abortControllerRef.current ??= new AbortController();
    sharing.run(localizer, { title: pedigree.animal.name, pages: [page] }, abortControllerRef.current.signal);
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
