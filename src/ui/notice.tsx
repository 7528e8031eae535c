import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { radii, spacing, type Tone, toneColorNames } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useColors } from './use-colors';
import { useIsLargeText } from './use-is-large-text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message: string;
  /** Set for the result of an action, which a screen reader must speak. True by default for the `danger` tone. */
  isAnnounced?: boolean;
  /** Actions below the message. */
  children?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  isAnnounced = tone === 'danger',
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = toneColorNames[tone];
  useAnnouncement(isAnnounced && title, isAnnounced && message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.summary}>
        {icon && !isLargeText ? <Icon icon={icon} color={foreground} /> : null}
        <View style={styles.texts}>
          {title ? (
            <Text variant="bodyStrong" color={tone === 'neutral' ? 'text' : foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderCurve: 'continuous' },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
