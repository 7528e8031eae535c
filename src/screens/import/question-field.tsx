import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpeciesGrid } from '../../components/species-grid';
import { SEXES } from '../../domain/animals/animal';
import { DAY_MONTH_ORDERS } from '../../domain/import/date-cell';
import { IMPORT_WEIGHT_UNITS, type ImportQuestion, removeGroupSeparator } from '../../domain/import/questions';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { describeQuestion } from '../../i18n/import-text';
import type { Localizer } from '../../i18n/localizer';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import { QuestionFrame } from './question-frame';
import type { ImportForm } from './use-import-form';

function listOptions({ t, formatDate }: Localizer, question: ImportQuestion): { value: string; label: string }[] {
  switch (question.kind) {
    case 'species':
      return [];
    case 'sexCode':
      return SEXES.map((value) => ({ value, label: t(`animals.sex.${value}`) }));
    case 'weightUnit':
      return IMPORT_WEIGHT_UNITS.map((value) => ({ value, label: value }));
    case 'dateOrder':
      return DAY_MONTH_ORDERS.map((value) => {
        const date = question.readings[value];
        return { value, label: joinDetails([t(`importing.question.${value}`), date && formatDate(date)]) };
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
  const answer = form.answers[question.id];
  const setAnswer = (value: string): void => form.setAnswer(question, value);
  return (
    <QuestionFrame title={title} hint={describeHint(localizer, question, form)} isAnswered={answer !== undefined}>
      {question.kind === 'species' ? (
        <SpeciesGrid selectedId={answer ?? ''} onSelect={setAnswer} />
      ) : (
        <View role="group" aria-label={title} style={styles.options}>
          {listOptions(localizer, question).map(({ value, label }) => (
            <Chip key={value} label={label} isSelected={value === answer} onPress={() => setAnswer(value)} />
          ))}
        </View>
      )}
    </QuestionFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
});
