import type { PageLayout } from '../../domain/documents/page-layout';
import { FailureError, requireRecord } from '../../domain/failures/failure';
import { type ProgressMonitor, reportProgress } from '../../domain/progress';
import type { Localizer } from '../../i18n/localizer';
import type { Services } from '../../services/services';
import { getSettings } from '../settings/get-settings';
import { prepareCertificate } from './prepare-certificate';
import { sharePages } from './share-pdf';

export interface CertificatesRequest {
  /** At least one, in page order. */
  readonly animalIds: readonly string[];
  /** The name of the PDF file. */
  readonly title: string;
}

/** Shares one PDF with a certificate for each animal, at the default generation count. */
export async function shareCertificates(
  services: Services,
  monitor: ProgressMonitor,
  localizer: Localizer,
  { animalIds, title }: CertificatesRequest,
): Promise<void> {
  const { defaultGenerationCount: generationCount } = await getSettings(services);
  const pages: PageLayout[] = [];
  for (const animalId of animalIds) {
    await reportProgress(monitor, pages.length / animalIds.length);
    const { pedigree, page } = await prepareCertificate(services, localizer, { animalId, generationCount });
    if (!page) throw new FailureError({ code: 'certificateOverflow', name: pedigree.animal.name });
    pages.push(page);
  }
  const [firstPage, ...otherPages] = pages;
  await sharePages(services, localizer, { title, pages: [requireRecord(firstPage), ...otherPages] }, monitor.signal);
}
