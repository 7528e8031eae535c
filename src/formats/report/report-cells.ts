import { MAX_REPORT_NOTE_LENGTH, type PrivateColumn, type ReportAnimal } from '../../domain/documents/report';
import { joinDetails } from '../../i18n/animal-text';
import { formatCustomValue } from '../../i18n/custom-value-text';
import type { MessageKey } from '../../i18n/translator';
import { COLORS_BY_SEX, PRINT_COLORS } from '../certificate/certificate-colors';
import { createParagraph, type Paragraph } from '../layout/paragraphs';
import type { ReportContext } from './report-context';
import { BODY_STYLE, MUTED_STYLE, NAME_STYLE, STRONG_STYLE } from './report-style';

const STATUS_COLORS = { available: PRINT_COLORS.primary, reserved: PRINT_COLORS.warning, sold: PRINT_COLORS.textMuted };

export function createNameCell({ name, sex, registrationNo }: ReportAnimal, { localizer }: ReportContext): Paragraph[] {
  const sexSymbol = sex === 'unknown' ? undefined : { sex, color: COLORS_BY_SEX[sex].foreground };
  return [
    { ...createParagraph([name], NAME_STYLE), sexSymbol },
    createParagraph([sexSymbol ? localizer.t(`animals.sex.${sex}`) : null, registrationNo], MUTED_STYLE),
  ];
}

export function createBreedCell({ speciesId, breed, color }: ReportAnimal, context: ReportContext): Paragraph[] {
  const hasSpeciesName = breed === null || context.speciesNamesById.size > 1;
  const speciesName = hasSpeciesName ? (context.speciesNamesById.get(speciesId) ?? null) : null;
  return [createParagraph([speciesName, breed], BODY_STYLE), createParagraph([color], MUTED_STYLE)];
}

export function createBirthCell(animal: ReportAnimal, { localizer: { t, formatDate } }: ReportContext): Paragraph[] {
  const { birthDate, deathDate, isDeceased } = animal;
  const deathTexts = deathDate ? [`† ${formatDate(deathDate)}`] : [t('animals.field.isDeceased')];
  return [
    createParagraph([birthDate && formatDate(birthDate)], BODY_STYLE),
    createParagraph(isDeceased ? deathTexts : [], MUTED_STYLE),
  ];
}

export function createParentsCell(
  { sireName, damName }: ReportAnimal,
  { localizer: { t } }: ReportContext,
): Paragraph[] {
  if (sireName === null && damName === null) return [createParagraph([t('common.unknown')], MUTED_STYLE)];
  return [
    createParagraph([sireName ?? t('common.unknown')], BODY_STYLE),
    createParagraph([`× ${damName ?? t('common.unknown')}`], MUTED_STYLE),
  ];
}

export function createStatusCell(animal: ReportAnimal, context: ReportContext): Paragraph[] {
  const { saleStatus, priceMinor, currency, isExternal } = animal;
  const { t } = context.localizer;
  const paragraphs: Paragraph[] = [];
  if (saleStatus !== null && saleStatus !== 'not_for_sale') {
    const style = { ...STRONG_STYLE, color: STATUS_COLORS[saleStatus] };
    paragraphs.push(createParagraph([t(`sales.status.${saleStatus}`)], style));
  }
  if (context.privateColumns.includes('price') && priceMinor !== null && currency !== null) {
    paragraphs.push(createParagraph([context.formatPrice(priceMinor, currency)], NAME_STYLE));
  }
  if (isExternal) paragraphs.push(createParagraph([t('animals.field.isExternal')], MUTED_STYLE));
  return paragraphs;
}

function truncateText(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_REPORT_NOTE_LENGTH ? `${characters.slice(0, MAX_REPORT_NOTE_LENGTH).join('')}…` : text;
}

/** Returns the lines below the columns: the custom fields, then the private text that is switched on. */
export function createNotesCell(animal: ReportAnimal, context: ReportContext): Paragraph[] {
  const { localizer, printedFields, privateColumns } = context;
  const { t } = localizer;
  const fieldTexts = printedFields.map((field) => {
    const value = animal.customValues[field.id];
    return value && `${field.label} ${formatCustomValue(localizer, field, value)}`;
  });

  function describePrivateText(column: PrivateColumn, labelKey: MessageKey, text: string | null): string {
    if (!text || !privateColumns.includes(column)) return '';
    return t('common.labelledValue', { label: t(labelKey), value: truncateText(text) });
  }

  const texts = [
    truncateText(joinDetails(fieldTexts)),
    describePrivateText('tags', 'report.private.tags', animal.tags.map(({ name }) => name).join(', ')),
    describePrivateText('buyerNote', 'sales.buyerNote', animal.buyerNote),
    describePrivateText('notes', 'animals.field.notes', animal.notes),
  ];
  return texts.filter((text) => text !== '').map((text) => createParagraph([text], MUTED_STYLE));
}
