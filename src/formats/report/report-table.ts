import type { PageElement, TextStyle } from '../../domain/documents/page-layout';
import type { ReportAnimal } from '../../domain/documents/report';
import { PRINT_COLORS } from '../certificate/certificate-colors';
import { layOutPortrait } from '../certificate/portrait';
import { createParagraph } from '../layout/paragraphs';
import {
  createBirthCell,
  createBreedCell,
  createNameCell,
  createNotesCell,
  createParentsCell,
  createStatusCell,
} from './report-cells';
import type { ReportContext } from './report-context';
import { createRule, getContentWidth, PAGE_MARGIN, type ReportBlock, stackText, STRONG_STYLE } from './report-style';

const THUMBNAIL_SIZE = 32;
const COLUMN_GAP = 8;
const ROW_PADDING = 5;
const HEADING_STYLE: TextStyle = { ...STRONG_STYLE, fontSize: 7, letterSpacing: 0.06, color: PRINT_COLORS.primary };

/** `start` and `end` are fractions of the width beside the thumbnail. */
const COLUMNS = [
  { name: 'animal', start: 0, end: 0.275, createCell: createNameCell },
  { name: 'breed', start: 0.285, end: 0.465, createCell: createBreedCell },
  { name: 'birth', start: 0.475, end: 0.625, createCell: createBirthCell },
  { name: 'parents', start: 0.635, end: 0.865, createCell: createParentsCell },
  { name: 'status', start: 0.875, end: 1, createCell: createStatusCell },
] as const;
const ALL_COLUMNS = { start: 0, end: 1 };

function getColumnSpan(context: ReportContext, { start, end }: typeof ALL_COLUMNS): { left: number; width: number } {
  const indent = context.hasThumbnails ? THUMBNAIL_SIZE + COLUMN_GAP : 0;
  const textWidth = getContentWidth(context.pageSize) - indent;
  return { left: PAGE_MARGIN + indent + start * textWidth, width: (end - start) * textWidth };
}

export function measureColumnHeadings(context: ReportContext): ReportBlock {
  const cells = COLUMNS.map((column) => {
    const { left, width } = getColumnSpan(context, column);
    const heading = context.localizer.t(`report.column.${column.name}`).toUpperCase();
    return { left, stack: stackText([createParagraph([heading], HEADING_STYLE)], width) };
  });
  const height = Math.max(...cells.map(({ stack }) => stack.height)) + ROW_PADDING;
  return {
    height,
    positionElements: (top) => [
      ...cells.flatMap(({ left, stack }) => stack.positionLines({ left, top })),
      createRule(context.pageSize, top + height - 1, 1, PRINT_COLORS.primary),
    ],
  };
}

function layOutThumbnail(animal: ReportAnimal, context: ReportContext, top: number): PageElement[] {
  if (!context.hasThumbnails) return [];
  const frame = { left: PAGE_MARGIN, top, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };
  return layOutPortrait(animal, context.speciesNamesById.get(animal.speciesId) ?? '', frame);
}

export function measureRow(animal: ReportAnimal, context: ReportContext): ReportBlock {
  const cells = COLUMNS.map((column) => {
    const { left, width } = getColumnSpan(context, column);
    return { left, stack: stackText(column.createCell(animal, context), width) };
  });
  const notesSpan = getColumnSpan(context, ALL_COLUMNS);
  const notes = stackText(createNotesCell(animal, context), notesSpan.width);
  const cellHeight = Math.max(...cells.map(({ stack }) => stack.height));
  const textHeight = cellHeight + notes.height;
  const height = Math.max(textHeight, context.hasThumbnails ? THUMBNAIL_SIZE : 0) + 2 * ROW_PADDING;

  function positionElements(top: number): PageElement[] {
    const textTop = top + (height - textHeight) / 2;
    return [
      ...layOutThumbnail(animal, context, top + ROW_PADDING),
      ...cells.flatMap(({ left, stack }) => stack.positionLines({ left, top: textTop })),
      ...notes.positionLines({ left: notesSpan.left, top: textTop + cellHeight }),
      createRule(context.pageSize, top + height),
    ];
  }

  return { height, positionElements };
}
