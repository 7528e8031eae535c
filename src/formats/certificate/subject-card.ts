import { type Frame, insetFrame, type PageElement, type TextStyle } from '../../domain/documents/page-layout';
import type { Localizer } from '../../i18n/localizer';
import { type Density, scaleFontSize } from '../layout/density';
import type { LayOutContent } from '../layout/lay-out-row';
import { measureText } from '../layout/measure-text';
import { createParagraph, type Paragraph, stackParagraphs } from '../layout/paragraphs';
import type { Certificate, CertificateFact } from './certificate';
import { PRINT_COLORS } from './certificate-colors';
import { layOutPortrait, MINIMUM_PORTRAIT_SIZE } from './portrait';

const FONT_SIZE = 8.5;
const LABEL_STYLE: TextStyle = { typeface: 'sansRegular', fontSize: FONT_SIZE, color: PRINT_COLORS.textMuted };
const VALUE_STYLE: TextStyle = { typeface: 'sansSemiBold', fontSize: FONT_SIZE, color: PRINT_COLORS.text };
const LABEL_GAP_EM = 0.6;
const MAXIMUM_PORTRAIT_SIZE = 132;
const BORDER = { color: PRINT_COLORS.border, width: 0.75 };

interface FactRow {
  readonly label: Paragraph;
  readonly value: Paragraph;
  /** The width in em of the label and the value on one line. */
  readonly singleLineWidth: number;
}

function listSubjectFacts(certificate: Certificate, { t, formatDate }: Localizer): CertificateFact[] {
  const { subject, speciesName, isPlannedLitter } = certificate;
  const facts = [
    { label: t('animals.field.species'), value: speciesName },
    { label: t('animals.field.breed'), value: subject.breed },
    { label: t('animals.field.sex'), value: isPlannedLitter ? null : t(`animals.sex.${subject.sex}`) },
    { label: t('animals.field.birthDate'), value: subject.birthDate && formatDate(subject.birthDate) },
    { label: t('animals.field.deathDate'), value: subject.deathDate && formatDate(subject.deathDate) },
    { label: t('animals.field.color'), value: subject.color },
    { label: t('animals.field.registrationNo'), value: subject.registrationNo },
    ...(subject.extraFacts ?? []),
  ];
  return facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

function createFactRow({ label, value }: CertificateFact): FactRow {
  return {
    label: createParagraph([label], LABEL_STYLE),
    value: createParagraph([value], VALUE_STYLE),
    singleLineWidth: measureText(label, LABEL_STYLE) + LABEL_GAP_EM + measureText(value, VALUE_STYLE),
  };
}

/** Sets each value beside its label if every row has room for that, and below its label otherwise. */
function layOutFactTable(
  rows: readonly FactRow[],
  { left, top, width }: Frame,
  density: Density,
): { elements: PageElement[]; height: number } {
  const isSingleLine = rows.every((row) => row.singleLineWidth * scaleFontSize(FONT_SIZE, density) <= width);
  const rowPadding = 1 + (isSingleLine ? 4.5 : 2.5) * density.spacingScale;
  const elements: PageElement[] = [];
  let height = 0;

  for (const { label, value } of rows) {
    const rightAlignedValue: Paragraph = { ...value, style: { ...value.style, textAlign: 'right' } };
    const paragraphGroups = isSingleLine ? [[label], [rightAlignedValue]] : [[label, value]];
    const stacks = paragraphGroups.map((paragraphs) => stackParagraphs(paragraphs, width, density));
    const rowTop = top + height;
    elements.push(
      { kind: 'box', frame: { left, top: rowTop, width, height: BORDER.width }, fillColor: BORDER.color },
      ...stacks.flatMap((stack) => stack.positionLines({ left, top: rowTop + BORDER.width + rowPadding })),
    );
    height += BORDER.width + Math.max(...stacks.map((stack) => stack.height)) + 2 * rowPadding;
  }
  return { elements, height };
}

/** The first column: the subject's portrait above a table of its facts. The header prints its name. */
export function createSubjectCard(certificate: Certificate, localizer: Localizer): LayOutContent {
  const rows = listSubjectFacts(certificate, localizer).map(createFactRow);

  return (frame, density) => {
    const padding = 2 + 9 * density.spacingScale;
    const content = insetFrame(frame, padding, padding);
    const heightBelowPortrait = padding + layOutFactTable(rows, content, density).height;
    const size = Math.min(content.width, content.height - heightBelowPortrait, MAXIMUM_PORTRAIT_SIZE);
    if (size < Math.max(MINIMUM_PORTRAIT_SIZE, (MAXIMUM_PORTRAIT_SIZE / 2) * density.spacingScale)) return null;

    const top = content.top + (content.height - size - heightBelowPortrait) / 2;
    const portraitFrame = { left: content.left + (content.width - size) / 2, top, width: size, height: size };
    return () => [
      { kind: 'box', frame, border: BORDER, cornerRadius: 5 },
      ...layOutPortrait(certificate.subject, certificate.speciesName, portraitFrame),
      ...layOutFactTable(rows, { ...content, top: top + size + padding }, density).elements,
    ];
  };
}
