import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAmountText, type MassUnit, replaceAmountText } from '../../domain/custom-fields/weight';
import { useLocalizer } from '../../hooks/use-localizer';
import { BaseInput, type InputProps } from '../../ui/base-input';
import { InputRow } from '../../ui/input-row';
import { sizes } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { nextFieldProps } from '../forms/form-text-input';
import { type FormFieldProps, useFormField } from '../forms/use-form-field';
import { UnitLabel } from './unit-label';

const OUNCE_UNIT = 'oz';

interface FormWeightRowProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
}

/** A weight in the keeper's unit, with a second input for ounces. The field's value includes the units: `3 lb 8 oz`. */
export function FormWeightRow<Values extends FieldValues>({
  label,
  ...fieldProps
}: FormWeightRowProps<Values>): ReactElement {
  const { t, weightUnit } = useLocalizer();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const { value, setValue, errorMessage, setFocusTarget } = useFormField(fieldProps);
  const weightText = value ?? '';

  function getInputProps(unit: MassUnit): InputProps {
    return {
      ...nextFieldProps,
      'aria-label': t(`customFields.weightIn.${unit}`, { label }),
      keyboardType: 'decimal-pad',
      inputAccessoryViewButtonLabel: t('common.next'),
      placeholder: '–',
      value: getAmountText(weightText, unit),
      onChangeText: (amountText) => setValue(replaceAmountText(weightText, unit, amountText)),
    };
  }

  if (isLargeText && weightUnit === 'lb') {
    return (
      <View>
        <InputRow
          {...getInputProps(weightUnit)}
          ref={setFocusTarget}
          label={t('customFields.weightIn.lb', { label })}
        />
        <InputRow
          {...getInputProps(OUNCE_UNIT)}
          label={t('customFields.weightIn.oz', { label })}
          errorMessage={errorMessage}
        />
      </View>
    );
  }

  const units = (
    <View style={styles.units}>
      <UnitLabel unit={weightUnit} />
      {weightUnit === 'lb' ? (
        <>
          <BaseInput
            {...getInputProps(OUNCE_UNIT)}
            color={errorMessage ? 'danger' : 'text'}
            style={[styles.ounces, { width: sizes.touchTarget * fontScale }]}
          />
          <UnitLabel unit={OUNCE_UNIT} />
        </>
      ) : null}
    </View>
  );
  return (
    <InputRow
      {...getInputProps(weightUnit)}
      ref={setFocusTarget}
      label={label}
      errorMessage={errorMessage}
      trailing={units}
    />
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', alignItems: 'center' },
  ounces: { minHeight: sizes.row, textAlign: 'right' },
});
