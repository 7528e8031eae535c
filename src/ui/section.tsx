import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { sizes, spacing, typography } from './tokens';
import { Touchable } from './touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Explanatory text below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textMuted" style={styles.text}>
          {title}
        </Text>
        {action ? (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="primary" style={styles.text}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
      {children}
      {footnote ? (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

/** Extends the action to a full touch target; an equal negative margin keeps the header one line high. */
const ACTION_PADDING = (sizes.touchTarget - typography.label.lineHeight) / 2;

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  text: { flexShrink: 1, paddingHorizontal: spacing.xs },
  action: {
    alignItems: 'flex-end',
    minWidth: sizes.touchTarget,
    paddingVertical: ACTION_PADDING,
    marginVertical: -ACTION_PADDING,
  },
});
