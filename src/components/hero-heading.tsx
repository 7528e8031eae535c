import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/use-announcement';

/** At a font scale of 1. */
const MAX_TITLE_WIDTH = 304;

interface HeroHeadingProps {
  title: string;
  message: string;
  /** Set for the result of an action, which a screen reader must speak. */
  isAnnounced?: boolean;
}

/** The centred title below a screen's illustration. */
export function HeroHeading({ title, message, isAnnounced = false }: HeroHeadingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  useAnnouncement(isAnnounced && title, isAnnounced && message);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display" style={[styles.text, { maxWidth: MAX_TITLE_WIDTH * fontScale }]}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  text: { textAlign: 'center' },
});
