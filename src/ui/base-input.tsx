import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { maxFontScales } from './text';
import { type ColorName, type TextVariant, typography } from './tokens';
import { useColors } from './use-colors';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface BaseInputProps extends InputProps {
  textVariant?: TextVariant;
  color?: ColorName;
}

/** A themed `TextInput` without a frame. The field around it shows the focus. */
export function BaseInput({
  textVariant = 'body',
  color = 'text',
  style,
  ...inputProps
}: BaseInputProps): ReactElement {
  const colors = useColors();
  // `lineHeight` is omitted because it shifts single-line input text off centre on iOS.
  const { fontFamily, fontSize } = typography[textVariant];
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScales[textVariant]}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize, color: colors[color] }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
