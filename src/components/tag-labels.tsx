import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tag } from '../domain/tags/tag';
import { Text } from '../ui/text';
import { radii, spacing } from '../ui/tokens';

export function TagLabels({ tags }: { tags: readonly Tag[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View style={styles.labels}>
      {tags.map((tag) => (
        <View key={tag.id} style={styles.label}>
          <View style={[styles.dot, { backgroundColor: tag.color }]} />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
            {tag.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  name: { flexShrink: 1 },
});
