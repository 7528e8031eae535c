import type { Frame, PageElement } from '../../domain/documents/page-layout';
import type { Localizer } from '../../i18n/localizer';
import type { Certificate } from './certificate';
import { PRINT_COLORS } from './certificate-colors';
import { layOutLetterhead } from './letterhead';

export function layOutHeader(certificate: Certificate, frame: Frame, { t }: Localizer): PageElement[] | null {
  const { subject, breeder, isPlannedLitter } = certificate;
  const heading = t(isPlannedLitter ? 'certificate.plannedLitterHeading' : 'certificate.heading');
  const headingColor = isPlannedLitter ? PRINT_COLORS.warning : PRINT_COLORS.primary;
  return layOutLetterhead({ heading, headingColor, title: subject.name, breeder }, frame);
}
