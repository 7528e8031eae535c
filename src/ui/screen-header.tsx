import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, Text } from './text';
import { sizes, spacing } from './tokens';

interface ScreenHeaderProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A spacer beside the narrower side centres the title, and collapses when the title needs the width. */
export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={styles.side} onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}>
        {leading}
      </View>
      <View style={[styles.spacer, { maxWidth: Math.max(trailingWidth - leadingWidth, 0) }]} />
      <View style={styles.center}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={[styles.spacer, { maxWidth: Math.max(leadingWidth - trailingWidth, 0) }]} />
      <View style={styles.side} onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.md,
    padding: spacing.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: spacing.md },
  spacer: { flexGrow: 100 },
  center: { flexGrow: 1, flexShrink: 1 },
  title: { textAlign: 'center' },
});
