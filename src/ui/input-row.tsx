import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { BaseInput, type InputProps } from './base-input';
import { FieldError } from './field-error';
import { Text } from './text';
import { sizes, spacing } from './tokens';
import { useInputFocus } from './use-input-focus';
import { useIsLargeText } from './use-is-large-text';

export interface InputRowProps extends InputProps {
  label: string;
  errorMessage?: string;
  /** An `IconButton` or a unit, after the input. */
  trailing?: ReactNode;
}

export function InputRow({ label, errorMessage, trailing, ...inputProps }: InputRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const { isFocused, focusInput, focusProps } = useInputFocus(inputProps);
  const accentColor = errorMessage ? 'danger' : 'primary';
  // On Android a right-aligned input keeps every drag that starts on it, so the form would not scroll
  // (react-native#25594). Until the input has the focus, an overlay receives its touches.
  const hasOverlay = Platform.OS === 'android' && !isStacked && !isFocused;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[styles.container, Boolean(errorMessage) && styles.withError]}
    >
      <View style={styles.row}>
        <View style={[styles.field, !isStacked && styles.row]}>
          <Text
            aria-hidden
            color={isFocused ? accentColor : 'textMuted'}
            style={isStacked ? styles.stackedLabel : styles.inlineLabel}
          >
            {label}
          </Text>
          <BaseInput
            aria-label={label}
            accessibilityHint={errorMessage}
            color={errorMessage ? 'danger' : 'text'}
            style={[styles.input, isStacked ? styles.stackedInput : styles.inlineInput]}
            {...inputProps}
            {...focusProps}
          />
          {hasOverlay ? <View testID="input-overlay" collapsable={false} style={StyleSheet.absoluteFill} /> : null}
        </View>
        {trailing ? <View style={[styles.trailing, isStacked && styles.stackedTrailing]}>{trailing}</View> : null}
      </View>
      <FieldError message={errorMessage} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  withError: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
  inlineLabel: { maxWidth: '60%', paddingVertical: spacing.sm, paddingEnd: spacing.md },
  stackedLabel: { paddingTop: spacing.md },
  input: { minHeight: sizes.row },
  inlineInput: { flex: 1, textAlign: 'right' },
  stackedInput: { marginBottom: spacing.sm },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'center', marginEnd: -spacing.md },
  stackedTrailing: { alignSelf: 'flex-end', justifyContent: 'center', minHeight: sizes.row, marginBottom: spacing.sm },
});
