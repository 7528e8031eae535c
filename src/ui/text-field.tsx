import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BaseInput, type InputProps } from './base-input';
import { FieldError } from './field-error';
import { Text } from './text';
import { sizes, spacing, typography } from './tokens';
import { useColors } from './use-colors';
import { useInputFocus } from './use-input-focus';
import { useSurfaceStyle } from './use-surface-style';

export interface TextFieldProps extends InputProps {
  label: string;
  variant?: 'name' | 'body' | 'multiline';
  errorMessage?: string;
}

export function TextField({ label, variant = 'body', errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const { isFocused, focusInput, focusProps } = useInputFocus(inputProps);
  // A placeholder in the serif face would look like a typed name.
  const isPlaceholderVisible = Boolean(inputProps.placeholder) && inputProps.value === '';
  const accentColor = errorMessage ? colors.danger : colors.primary;
  const accentStyle = { borderColor: accentColor, boxShadow: `inset 0 0 0 ${sizes.border}px ${accentColor}` };
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[surfaceStyle, styles.frame, (isFocused || Boolean(errorMessage)) && accentStyle]}
      >
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
        <BaseInput
          aria-label={label}
          accessibilityHint={errorMessage}
          textVariant={variant === 'name' && !isPlaceholderVisible ? 'title' : 'body'}
          multiline={variant === 'multiline'}
          style={variant === 'multiline' ? styles.multiline : styles.singleLine}
          {...inputProps}
          {...focusProps}
        />
      </Pressable>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  singleLine: { minHeight: typography.title.lineHeight },
  multiline: {
    minHeight: 3 * typography.body.lineHeight,
    marginTop: spacing.xs,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
