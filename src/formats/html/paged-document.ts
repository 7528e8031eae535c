import type {
  BoxElement,
  Frame,
  ImageElement,
  PageElement,
  PageLayout,
  SexSymbol,
  TextElement,
} from '../../domain/documents/page-layout';
import type { Language } from '../../domain/settings/settings';
import type { DocumentFonts, PrintableDocument } from '../../services/pdf-printer';
import { SEX_SYMBOL_WIDTH_EM } from '../layout/paragraphs';
import { buildHtmlDocument, type HtmlDocumentContent } from './html-document';
import { buildHtml, type SafeHtml } from './safe-html';

export interface PagedDocument {
  readonly title: string;
  readonly language: Language;
  /** All of one size. */
  readonly pages: readonly [PageLayout, ...PageLayout[]];
}

/** WebKit appends a blank page to content that is exactly as tall as the paper. */
const PAGE_HEIGHT_TOLERANCE = 8;

/**
 * Containment makes Chromium print several hundred pages about three times faster.
 * Kerning and automatic spacing between scripts are off because `measureText` does not count them.
 */
const PAGE_STYLE_SHEET = `
  .page { position: relative; contain: strict; page-break-inside: avoid; }
  .page + .page { page-break-before: always; }
  .page > * { position: absolute; }
  .line { white-space: nowrap; font-kerning: none; text-autospace: no-autospace; }
  .line svg { width: ${SEX_SYMBOL_WIDTH_EM}em; height: 0.85em; vertical-align: -0.1em; }
`;

const SEX_SYMBOL_SHAPES: Record<SexSymbol['sex'], SafeHtml> = {
  male: buildHtml`<circle cx="10" cy="14" r="6.5"/><path d="M15 3h6v6M21 3l-6.4 6.4"/>`,
  female: buildHtml`<circle cx="12" cy="8.5" r="6.5"/><path d="M12 15v7.5M8.5 19h7"/>`,
};

function formatPoints(length: number): string {
  return `${length.toFixed(2)}pt`;
}

function formatFrame({ left, top, width, height }: Frame): string {
  return `left:${formatPoints(left)};top:${formatPoints(top)};width:${formatPoints(width)};height:${formatPoints(height)}`;
}

/** Draws the symbol because the embedded fonts lack it, and a phone's fallback font may print an emoji. */
function buildSexSymbolHtml({ sex, color }: SexSymbol): SafeHtml {
  return buildHtml`<svg viewBox="0 0 24 24" preserveAspectRatio="xMaxYMid" fill="none" stroke="${color}"
    stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round">${SEX_SYMBOL_SHAPES[sex]}</svg>`;
}

function buildTextHtml({ frame, text, style, sexSymbol }: TextElement): SafeHtml {
  const declarations = [
    formatFrame(frame),
    `line-height:${formatPoints(frame.height)}`,
    `font-size:${formatPoints(style.fontSize)}`,
    `letter-spacing:${style.letterSpacing ?? 0}em`,
    `color:${style.color}`,
    `text-align:${style.textAlign ?? 'left'}`,
  ];
  const symbolHtml = sexSymbol ? buildSexSymbolHtml(sexSymbol) : null;
  return buildHtml`<p class="line ${style.typeface}" style="${declarations.join(';')}">${text}${symbolHtml}</p>`;
}

function buildBoxHtml({ frame, fillColor = 'none', border, cornerRadius = 0 }: BoxElement): SafeHtml {
  const declarations = [formatFrame(frame), `background:${fillColor}`, `border-radius:${formatPoints(cornerRadius)}`];
  if (border) {
    declarations.push(`border:${formatPoints(border.width)} ${border.isDashed ? 'dashed' : 'solid'} ${border.color}`);
  }
  return buildHtml`<div class="box" style="${declarations.join(';')}"></div>`;
}

function buildImageHtml({ frame, dataUri, contentFit, cornerRadius = 0 }: ImageElement): SafeHtml {
  const declarations = [formatFrame(frame), `object-fit:${contentFit}`, `border-radius:${formatPoints(cornerRadius)}`];
  return buildHtml`<img alt="" src="${dataUri}" style="${declarations.join(';')}">`;
}

function buildElementHtml(element: PageElement): SafeHtml {
  switch (element.kind) {
    case 'text':
      return buildTextHtml(element);
    case 'box':
      return buildBoxHtml(element);
    case 'image':
      return buildImageHtml(element);
  }
}

/**
 * Renders one sheet with absolute positions only, so no print engine can reflow it. The sheet is as wide as the paper
 * because WebKit scales the widest content to the paper's width, which makes a CSS point a printed point.
 */
export function buildPageHtml({ width, height, elements }: PageLayout): SafeHtml {
  const size = `width:${formatPoints(width)};height:${formatPoints(height - PAGE_HEIGHT_TOLERANCE)}`;
  return buildHtml`<section class="page" style="${size}">${elements.map(buildElementHtml)}</section>`;
}

/** `content.body` holds the results of `buildPageHtml`. */
export function joinPages(content: Omit<HtmlDocumentContent, 'styleSheet'>): PrintableDocument {
  return buildHtmlDocument({ ...content, styleSheet: PAGE_STYLE_SHEET });
}

export function buildPagedDocument({ title, language, pages }: PagedDocument, fonts: DocumentFonts): PrintableDocument {
  return joinPages({ title, language, pageSize: pages[0], fonts, body: pages.map(buildPageHtml) });
}
