import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from './tokens';
import { useColors } from './use-colors';

const SPINNER_DELAY_MS = 300;

interface LoadingStateProps {
  /** The accessibility label. */
  label: string;
}

/** Stays blank for `SPINNER_DELAY_MS`, so that a fast load shows no spinner. */
export function LoadingState({ label }: LoadingStateProps): ReactElement {
  const colors = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return (): void => clearTimeout(timeout);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible ? (
        <ActivityIndicator accessible role="progressbar" aria-label={label} size="large" color={colors.primary} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 3 * spacing.xxl },
});
