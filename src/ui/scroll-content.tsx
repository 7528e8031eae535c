import type { ReactElement, Ref } from 'react';
import { type ScrollViewProps,StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sizes, spacing } from './tokens';

/** Distance between the caret and the keyboard: a footer with one button, plus the field's error message. */
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.md + sizes.row;

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
