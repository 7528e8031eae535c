import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { spacing, typography } from './tokens';
import { useAnnouncement } from './use-announcement';

interface FieldErrorProps {
  message?: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
