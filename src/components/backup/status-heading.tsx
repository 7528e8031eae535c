import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconTileProps } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

interface StatusHeadingProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  message: string;
}

export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
  text: { textAlign: 'center' },
});
