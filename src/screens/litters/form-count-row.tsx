import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../components/forms/field-frame';
import { type FormFieldProps, useFormField } from '../../components/forms/use-form-field';
import { useLocalizer } from '../../hooks/use-localizer';
import { useServices } from '../../hooks/use-services';
import { BaseInput } from '../../ui/base-input';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

interface FormCountRowProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  /** The limit of the plus button. A typed number is checked by the save operation. */
  maximum: number;
  /** Called before the field takes `count`. */
  onChange?: (count: number | null) => void;
}

/** A count that is typed, or stepped with the minus and plus buttons. */
export function FormCountRow<Values extends FieldValues>({
  label,
  maximum,
  onChange,
  ...fieldProps
}: FormCountRowProps<Values>): ReactElement {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const colors = useColors();
  const { value, setValue, errorMessage, setFocusTarget } = useFormField<Values, number | null>(fieldProps);
  const count = value ?? 0;

  function changeCount(newCount: number | null): void {
    onChange?.(newCount);
    setValue(newCount);
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    changeCount(digits === '' ? null : Number(digits));
  }

  function stepCount(step: number): void {
    haptics.playFeedback('selection');
    changeCount(Math.min(count + step, maximum));
  }

  return (
    <FieldFrame ref={setFocusTarget} errorMessage={errorMessage}>
      <View style={styles.row}>
        <Text aria-hidden color="textMuted" style={styles.label}>
          {label}
        </Text>
        <View style={[styles.stepper, { backgroundColor: colors.background }]}>
          <IconButton
            icon={Minus}
            label={t('litters.form.decrease', { label })}
            isDisabled={count <= 0}
            onPress={() => stepCount(-1)}
          />
          <BaseInput
            value={String(value ?? '')}
            onChangeText={changeText}
            keyboardType="number-pad"
            returnKeyType="done"
            inputAccessoryViewButtonLabel={t('common.done')}
            selectTextOnFocus
            aria-label={label}
            accessibilityHint={errorMessage}
            placeholder="–"
            maxLength={2}
            textVariant="title"
            color={errorMessage ? 'danger' : 'text'}
            style={styles.input}
          />
          <IconButton
            icon={Plus}
            label={t('litters.form.increase', { label })}
            isDisabled={count >= maximum}
            onPress={() => stepCount(1)}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  label: { flexGrow: 1 },
  stepper: { flexDirection: 'row', borderRadius: radii.pill },
  input: { width: sizes.row, minHeight: sizes.touchTarget, textAlign: 'center' },
});
