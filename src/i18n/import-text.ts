import { SEXES } from '../domain/animals/animal';
import { isPartialDate } from '../domain/dates/partial-date';
import type { Difference } from '../domain/import/apply-stored-values';
import { truncateText } from '../domain/import/cell-text';
import type { ColumnTarget } from '../domain/import/column-headers';
import type { DraftAnimal } from '../domain/import/draft-animal';
import type { ImportWarning, RejectedValue } from '../domain/import/import-warning';
import type { ImportQuestion } from '../domain/import/questions';
import type { SheetRow } from '../domain/import/table';
import { SALE_STATUSES } from '../domain/sales/sale';
import { formatCustomValue } from './custom-value-text';
import type { Localizer } from './localizer';
import type { MessageKey } from './translator';

/** In the order in which the keeper chooses among them. */
export const TARGET_MESSAGE_KEYS: Readonly<Record<ColumnTarget, MessageKey>> = {
  omitted: 'importing.target.omitted',
  custom: 'importing.target.custom',
  name: 'animals.field.name',
  id: 'importing.target.id',
  registrationNo: 'animals.field.registrationNo',
  sex: 'animals.field.sex',
  birthDate: 'animals.field.birthDate',
  sire: 'animals.role.sire',
  dam: 'animals.role.dam',
  sireId: 'importing.target.sireId',
  damId: 'importing.target.damId',
  sireRegistrationNo: 'importing.target.sireRegistrationNo',
  damRegistrationNo: 'importing.target.damRegistrationNo',
  species: 'animals.field.species',
  breed: 'animals.field.breed',
  color: 'animals.field.color',
  weight: 'importing.target.weight',
  deathDate: 'animals.field.deathDate',
  isDeceased: 'animals.field.isDeceased',
  isExternal: 'animals.field.isExternal',
  status: 'importing.target.status',
  tags: 'importing.target.tags',
  notes: 'animals.field.notes',
  saleStatus: 'sales.statusTitle',
  price: 'sales.price',
  currency: 'sales.currency',
  saleDate: 'sales.saleDate',
  buyerNote: 'sales.buyerNote',
};

const MAX_NAMED_ANIMAL_COUNT = 5;
const MAX_QUOTED_LENGTH = 60;

export function abbreviateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${truncateText(text, MAX_QUOTED_LENGTH)}…` : text;
}

function formatValue({ t, formatDate }: Localizer, target: ColumnTarget, text: string): string {
  const sex = target === 'sex' && SEXES.find((value) => value === text);
  if (sex) return t(`animals.sex.${sex}`);
  const saleStatus = target === 'saleStatus' && SALE_STATUSES.find((value) => value === text);
  if (saleStatus) return t(`sales.status.${saleStatus}`);
  return target.endsWith('Date') && isPartialDate(text) ? formatDate(text) : text;
}

function describeAnimal({ t }: Localizer, { name, rowNumber }: Pick<DraftAnimal, 'name' | 'rowNumber'>): string {
  return rowNumber === null ? name : t('importing.animalInRow', { name, rowNumber });
}

function describeField({ t }: Localizer, { target, label }: Omit<RejectedValue, 'text'>): string {
  return label ?? t(TARGET_MESSAGE_KEYS[target]);
}

/** Returns the animal with its row number as `title`, and what happened to it as `message`. */
export function describeWarning(
  localizer: Localizer,
  { code, animal, others = [], rejected }: ImportWarning,
): { title: string; message: string } {
  const otherNames = others.slice(0, MAX_NAMED_ANIMAL_COUNT).map((other) => describeAnimal(localizer, other));
  const message = localizer.t(`importing.warning.${code}`, {
    others: [...otherNames, ...(others.length > otherNames.length ? ['…'] : [])].join(', '),
    field: rejected ? describeField(localizer, rejected) : '',
    value: rejected ? abbreviateText(formatValue(localizer, rejected.target, rejected.text)) : '',
  });
  return { title: describeAnimal(localizer, animal), message };
}

export function describeSkippedRow({ t }: Localizer, { rowNumber, cells }: SheetRow): string {
  return t('importing.skippedRow', { rowNumber, text: abbreviateText(cells.filter(Boolean).join(' ')) });
}

/** Dates stay in ISO form, so that a repeated import recognizes its line whatever the date format is. */
export function createNoteLine(localizer: Localizer, rejected: RejectedValue): string {
  const value = rejected.target === 'sex' ? formatValue(localizer, 'sex', rejected.text) : rejected.text;
  return `${localizer.t('importing.notePrefix', { field: describeField(localizer, rejected) })} ${value}`;
}

export function describeDifference(
  localizer: Localizer,
  { target, customField, storedText, fileText }: Difference,
): { field: string; storedValue: string; fileValue: string } {
  const formatText = (text: string): string =>
    abbreviateText(
      customField ? formatCustomValue(localizer, customField, text) : formatValue(localizer, target, text),
    );
  return {
    field: describeField(localizer, { target, label: customField?.label }),
    storedValue: formatText(storedText),
    fileValue: formatText(fileText),
  };
}

export function describeQuestion({ t }: Localizer, question: ImportQuestion): string {
  switch (question.kind) {
    case 'species':
      return t('importing.question.species');
    case 'sexCode':
      return t('importing.question.sexCode', { code: question.code });
    case 'weightUnit':
      return t('importing.question.weightUnit', { header: question.header, example: question.example });
    case 'dateOrder':
    case 'decimalSeparator':
      return t(`importing.question.${question.kind}`, { example: question.example });
  }
}
