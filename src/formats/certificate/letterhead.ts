import type { Frame, PageElement, TextStyle } from '../../domain/documents/page-layout';
import { type LayOutContent, layOutRow } from '../layout/lay-out-row';
import { createParagraph, layOutParagraphs } from '../layout/paragraphs';
import type { CertificateBreeder } from './certificate';
import { PRINT_COLORS } from './certificate-colors';

const BLOCK_GAP = 16;
const LOGO_GAP = 8;

const HEADING_STYLE: TextStyle = {
  typeface: 'sansSemiBold',
  fontSize: 8.5,
  letterSpacing: 0.12,
  color: PRINT_COLORS.primary,
};
const NAME_STYLE: TextStyle = { typeface: 'serifSemiBold', fontSize: 24, color: PRINT_COLORS.text };
const KENNEL_STYLE: TextStyle = { ...NAME_STYLE, fontSize: 13, textAlign: 'right' };
const CONTACT_STYLE: TextStyle = {
  typeface: 'sansRegular',
  fontSize: 8,
  color: PRINT_COLORS.textMuted,
  textAlign: 'right',
};

export interface Letterhead {
  /** The kind of document, printed in capitals above `title`. */
  readonly heading: string;
  readonly headingColor?: string;
  readonly title: string;
  readonly breeder: CertificateBreeder;
}

function createTitle({ heading, headingColor = HEADING_STYLE.color, title }: Letterhead): LayOutContent {
  const paragraphs = [
    createParagraph([heading.toUpperCase()], { ...HEADING_STYLE, color: headingColor }),
    createParagraph([title], NAME_STYLE),
  ];
  return (frame, density) => layOutParagraphs(paragraphs, frame, density);
}

function createBreederDetails(breeder: CertificateBreeder): LayOutContent {
  const { kennelName, breederName, breederAddress, breederContact, logoDataUri } = breeder;
  const paragraphs = [
    createParagraph([kennelName], KENNEL_STYLE),
    createParagraph([breederName, ...splitLines(breederAddress)], CONTACT_STYLE),
    createParagraph(splitLines(breederContact), CONTACT_STYLE),
  ];

  return (frame, density) => {
    if (!logoDataUri) return layOutParagraphs(paragraphs, frame, density);
    const logoSize = frame.height;
    const logoFrame = { ...frame, left: frame.left + frame.width - logoSize, width: logoSize };
    const createText = layOutParagraphs(paragraphs, { ...frame, width: frame.width - logoSize - LOGO_GAP }, density);
    if (!createText) return null;
    return () => [...createText(), { kind: 'image', frame: logoFrame, dataUri: logoDataUri, contentFit: 'contain' }];
  };
}

function splitLines(text: string | null): string[] {
  return text?.split(/\s*\n\s*/) ?? [];
}

/** Returns null if the text does not fit `frame`. */
export function layOutLetterhead(letterhead: Letterhead, frame: Frame): PageElement[] | null {
  const blocks = [
    { widthWeight: 3, layOutContent: createTitle(letterhead) },
    { widthWeight: 2, layOutContent: createBreederDetails(letterhead.breeder) },
  ];
  return layOutRow(blocks, frame, BLOCK_GAP);
}
