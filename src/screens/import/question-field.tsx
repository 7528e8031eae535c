import type { ReactElement } from 'react';

import { SpeciesGrid } from '../../components/species-grid';
import { SEXES } from '../../domain/animals/animal';
import { DAY_MONTH_ORDERS } from '../../domain/import/date-cell';
import { IMPORT_WEIGHT_UNITS, type ImportQuestion, removeGroupSeparator } from '../../domain/import/questions';
import { useLocalizer } from '../../hooks/use-localizer';
import { describeQuestion } from '../../i18n/import-text';
import type { Localizer } from '../../i18n/localizer';
import { type AnswerOption, AnswerTiles } from './answer-tiles';
import { QuestionFrame } from './question-frame';
import type { ImportForm } from './use-import-form';

function listOptions(
  { t, formatDate }: Localizer,
  question: Exclude<ImportQuestion, { kind: 'species' }>,
): AnswerOption[] {
  switch (question.kind) {
    case 'sexCode':
      return SEXES.map((value) => ({ value, label: t(`animals.sex.${value}`) }));
    case 'weightUnit':
      return IMPORT_WEIGHT_UNITS.map((value) => ({ value, label: value }));
    case 'dateOrder':
      return DAY_MONTH_ORDERS.flatMap((value) => {
        const date = question.readings[value];
        return date ? { value, label: formatDate(date), caption: t(`importing.question.${value}`) } : [];
      });
    case 'decimalSeparator':
      return [',', '.'].map((value) => {
        const amount = Number(removeGroupSeparator(question.example, value).replace(',', '.'));
        return { value, label: t('importing.question.aboutNumber', { value: Number(amount.toFixed(1)) }) };
      });
  }
}

function describeHint({ t }: Localizer, question: ImportQuestion, { mapping }: ImportForm): string | undefined {
  if (question.kind === 'species' && mapping.includes('species')) return t('importing.question.speciesHint');
  if (question.kind !== 'sexCode' || question.example === '') return undefined;
  return t('importing.question.examples', { example: question.example });
}

export function QuestionField({ question, form }: { question: ImportQuestion; form: ImportForm }): ReactElement {
  const localizer = useLocalizer();
  const title = describeQuestion(localizer, question);
  const answer = form.answers[question.id] ?? '';
  const setAnswer = (value: string): void => form.setAnswer(question, value);
  return (
    <QuestionFrame title={title} hint={describeHint(localizer, question, form)} isAnswered={answer !== ''}>
      {question.kind === 'species' ? (
        <SpeciesGrid selectedId={answer} onSelect={setAnswer} />
      ) : (
        <AnswerTiles label={title} options={listOptions(localizer, question)} value={answer} onChange={setAnswer} />
      )}
    </QuestionFrame>
  );
}
