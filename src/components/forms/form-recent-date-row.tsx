import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { addCalendarDays, type IsoDate } from '../../domain/dates/iso-date';
import { useLocalizer } from '../../hooks/use-localizer';
import { useToday } from '../../hooks/use-today';
import { Chip } from '../../ui/chip';
import { spacing } from '../../ui/tokens';
import { FormDateRow } from './form-date-row';
import type { FormFieldProps } from './use-form-field';

/** Chips that set a date field to today or yesterday. */
function DateShortcuts<Values extends FieldValues>({ form, name }: FormFieldProps<Values>): ReactElement {
  const { t } = useLocalizer();
  const today = useToday();
  const value: unknown = useWatch({ control: form.control, name });

  function renderChip(label: string, date: IsoDate): ReactElement {
    function selectDate(): void {
      Keyboard.dismiss();
      form.setValue(name, date as Values[typeof name], { shouldDirty: true });
      form.clearErrors(name);
    }

    return <Chip label={label} isSelected={value === date} onPress={selectDate} />;
  }

  return (
    <View style={styles.chips}>
      {renderChip(t('breeding.timeline.today'), today)}
      {renderChip(t('breeding.timeline.yesterday'), addCalendarDays(today, -1))}
    </View>
  );
}

/** A date row for an event that is usually recorded on its day or the next. */
export function FormRecentDateRow<Values extends FieldValues>(
  props: FormFieldProps<Values> & { label: string; allowsFuture?: boolean },
): ReactElement {
  return (
    <View>
      <FormDateRow {...props} />
      <DateShortcuts form={props.form} name={props.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
