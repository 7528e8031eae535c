import { LANDSCAPE_PAGE_SIZES } from '../../domain/documents/page-layout';
import { FailureError } from '../../domain/failures/failure';
import type { PaperSize } from '../../domain/settings/settings';
import type { Localizer } from '../../i18n/localizer';
import type { DocumentFonts, PrintableDocument } from '../../services/pdf-printer';
import { buildHtmlDocument } from '../html/html-document';
import { buildPageHtml, PAGE_STYLE_SHEET } from '../html/page-html';
import type { Certificate } from './certificate';
import { layOutCertificate } from './certificate-layout';

export interface CertificateDocumentOptions {
  readonly title: string;
  readonly paperSize: PaperSize;
  readonly fonts: DocumentFonts;
  readonly localizer: Localizer;
}

/** Builds a document with one page for each certificate. Throws the `certificateTooFull` failure if one needs more. */
export function buildCertificateDocument(
  certificates: readonly Certificate[],
  { title, paperSize, fonts, localizer }: CertificateDocumentOptions,
): PrintableDocument {
  const pages = certificates.map((certificate) => {
    const layout = layOutCertificate(certificate, paperSize, localizer);
    if (!layout) throw new FailureError({ code: 'certificateTooFull', animalName: certificate.subject.name });
    return buildPageHtml(layout);
  });
  return buildHtmlDocument({
    title,
    language: localizer.language,
    pageSize: LANDSCAPE_PAGE_SIZES[paperSize],
    fonts,
    styleSheet: PAGE_STYLE_SHEET,
    body: pages,
  });
}
