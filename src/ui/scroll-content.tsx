import type { ReactElement, Ref } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sizes, spacing } from './tokens';
import { useScrollInset } from './use-scroll-inset';

/** Distance between the caret and the keyboard: a footer with one button, plus the field's error message. */
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.md + sizes.row;

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a `Screen` or `SheetLayout`. It must be the last child; fixed actions go in `footer`. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: ScrollContentProps): ReactElement {
  const scrollInset = useScrollInset();
  return (
    <View style={[styles.frame, { marginBottom: -scrollInset }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + scrollInset }, contentContainerStyle]}
        {...scrollViewProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
