import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { MAX_HEADER_FONT_SCALE, Text } from './text';
import { sizes, spacing } from './tokens';
import { Touchable } from './touchable';

/** A longer title is set in the smaller `title` variant. */
const MAX_DISPLAY_TITLE_LENGTH = 16;

interface LargeHeaderProps {
  title: string;
  /** Sets a short title in the smaller variant too. */
  isCompact?: boolean;
  subtitle?: string;
  onTitlePress?: () => void;
  titleAccessibilityHint?: string;
  trailing?: ReactNode;
}

export function LargeHeader({
  title,
  isCompact = false,
  subtitle,
  onTitlePress,
  titleAccessibilityHint,
  trailing,
}: LargeHeaderProps): ReactElement {
  const heading = (
    <Text
      role="heading"
      variant={isCompact || title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {onTitlePress ? (
          <Touchable accessibilityHint={titleAccessibilityHint} onPress={onTitlePress} style={styles.titleRow}>
            {heading}
            <Icon icon={ChevronDown} color="textMuted" />
          </Touchable>
        ) : (
          <View style={styles.titleRow}>{heading}</View>
        )}
        {subtitle ? (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
});
