import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, typography } from './tokens';
import { useColors } from './use-colors';

/** Font scale limit for navigation bars and other text that does not scroll, which takes its height from the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** Large variants scale less than body text, as the system's own do, so that a long word still fits one line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
