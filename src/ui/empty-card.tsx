import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import type { IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { spacing } from './tokens';

interface EmptyCardProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** The empty state of one part of a screen. `EmptyState` fills a whole screen. */
export function EmptyCard({ icon, title, message }: EmptyCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone="neutral" size={64} />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  text: { maxWidth: 320, textAlign: 'center' },
});
