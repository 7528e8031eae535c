import type { Frame, PageElement, TextStyle } from '../../domain/documents/page-layout';
import type { Localizer } from '../../i18n/localizer';
import { type LayOutContent, layOutRow } from '../layout/lay-out-row';
import { createParagraph, layOutParagraphs, stackParagraphs } from '../layout/paragraphs';
import type { Certificate } from './certificate';
import { PRINT_COLORS } from './certificate-colors';

const BLOCK_GAP = 18;
const CAPTION_HEIGHT = 11;

const STATEMENT_STYLE: TextStyle = { typeface: 'sansRegular', fontSize: 8, color: PRINT_COLORS.text };
const CAPTION_STYLE: TextStyle = { typeface: 'sansRegular', fontSize: 7, color: PRINT_COLORS.textMuted };

function createStatement({ isPlannedLitter }: Certificate, { t }: Localizer): LayOutContent {
  const statement = t(isPlannedLitter ? 'certificate.plannedLitterStatement' : 'certificate.statement');
  const paragraphs = [
    createParagraph([statement], STATEMENT_STYLE),
    createParagraph([t('certificate.issuerNote')], CAPTION_STYLE),
  ];
  return ({ left, top, width, height }, density) => {
    const text = stackParagraphs(paragraphs, width, density);
    if (text.height > height) return null;
    return () => text.positionLines({ left, top: top + height - text.height });
  };
}

/** A rule to write on, with `caption` below it. */
function createSignatureLine(caption: string): LayOutContent {
  const paragraphs = [createParagraph([caption], CAPTION_STYLE)];
  return (frame, density) => {
    const top = frame.top + frame.height - CAPTION_HEIGHT;
    const createText = layOutParagraphs(paragraphs, { ...frame, top: top + 1, height: CAPTION_HEIGHT }, density);
    if (!createText) return null;
    return () => [
      { kind: 'box', frame: { ...frame, top, height: 0.75 }, fillColor: PRINT_COLORS.textMuted },
      ...createText(),
    ];
  };
}

export function layOutFooter(certificate: Certificate, frame: Frame, localizer: Localizer): PageElement[] | null {
  const { t } = localizer;
  const recipientCaption = t(certificate.isPlannedLitter ? 'certificate.preparedFor' : 'certificate.soldTo');
  const blocks = [
    { widthWeight: 9, layOutContent: createStatement(certificate, localizer) },
    { widthWeight: 4, layOutContent: createSignatureLine(recipientCaption) },
    { widthWeight: 4, layOutContent: createSignatureLine(t('certificate.signature')) },
    { widthWeight: 2, layOutContent: createSignatureLine(t('certificate.date')) },
  ];
  return layOutRow(blocks, frame, BLOCK_GAP);
}
