import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { spacing, type Tone } from './tokens';
import { useAnnouncement } from './use-announcement';

/** At a font scale of 1. */
const MAX_TEXT_WIDTH = 288;

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  /** The action buttons. */
  children?: ReactNode;
}

/** Centred in the available space, and scrollable when it does not fit. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isError = tone === 'warning' || tone === 'danger';
  useAnnouncement(isError && title, isError && message);

  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={96} />
      <View style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" style={styles.text}>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
  texts: { width: '100%', gap: spacing.sm },
  text: { textAlign: 'center' },
  actions: { minWidth: 184, maxWidth: '100%', gap: spacing.sm },
});
