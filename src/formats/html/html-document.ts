import type { Size } from '../../domain/documents/page-layout';
import type { Language } from '../../domain/settings/settings';
import type { DocumentFonts, PrintableDocument } from '../../services/pdf-printer';
import { buildHtml, type HtmlValue } from './safe-html';

/** The print WebView runs scripts and has network access unless this policy denies them. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'";

export interface HtmlDocumentContent {
  readonly title: string;
  readonly language: Language;
  readonly pageSize: Size;
  readonly fonts: DocumentFonts;
  /** Inserted without escaping, so it must contain no user text. It can override the zero `@page` margin. */
  readonly styleSheet: string;
  readonly body: HtmlValue;
}

function buildFontFace(family: string, weight: number, base64Data: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64Data}); }`;
}

/** Defines one class for each `Typeface`. Ligatures are off because Inter would print `->` as an arrow. */
function buildBaseStyleSheet(pageSize: Size, fonts: DocumentFonts): string {
  return `
    ${buildFontFace('Fraunces', 600, fonts.serifSemiBold)}
    ${buildFontFace('Inter', 400, fonts.sansRegular)}
    ${buildFontFace('Inter', 600, fonts.sansSemiBold)}
    @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body { font-variant-ligatures: none; text-rendering: geometricPrecision; }
    body, .sansRegular { font-family: Inter, sans-serif; font-weight: 400; }
    .sansSemiBold { font-family: Inter, sans-serif; font-weight: 600; }
    .serifSemiBold { font-family: Fraunces, Inter, sans-serif; font-weight: 600; }
  `;
}

/** Wraps `body` in a self-contained document that loads no resource and runs no script. */
export function buildHtmlDocument(content: HtmlDocumentContent): PrintableDocument {
  const { title, language, pageSize, fonts, styleSheet, body } = content;
  const styles = { markup: buildBaseStyleSheet(pageSize, fonts) + styleSheet };
  const { markup } = buildHtml`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <title>${title}</title>
        <style>${styles}</style>
      </head>
      <body>${body}</body>
    </html>`;
  return { html: markup, pageWidthPoints: pageSize.width, pageHeightPoints: pageSize.height };
}
