import { createContext, type ReactElement, type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../ui/field-error';
import { spacing } from '../../ui/tokens';

/** Scrolls the surrounding form to `fieldView`. */
export const ScrollToFieldContext = createContext<((fieldView: View) => void) | null>(null);

interface FieldFrameProps {
  /** The field's `setFocusTarget`. */
  ref: Ref<{ focus: () => void }>;
  errorMessage: string | undefined;
  children: ReactNode;
}

/** Shows the error of a field that has no text input. Focusing it scrolls it into view. */
export function FieldFrame({ ref, errorMessage, children }: FieldFrameProps): ReactElement {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus: (): void => {
      if (viewRef.current) scrollToField?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
      {errorMessage ? (
        <View style={styles.error}>
          <FieldError message={errorMessage} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
