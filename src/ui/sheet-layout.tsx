import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footer } from './footer';
import { IconButton } from './icon-button';
import { MAX_HEADER_FONT_SCALE, Text } from './text';
import { spacing } from './tokens';
import { IsAtBottomEdgeContext } from './use-scroll-inset';

interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  closeLabel: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Rendered edge to edge, as in `Screen`. */
  children?: ReactNode;
}

/** The content of a native form sheet. It fills a sheet of fixed height, and otherwise has its content's height. */
export function SheetLayout({
  title,
  subtitle,
  closeLabel,
  onClose,
  footer,
  children,
}: SheetLayoutProps): ReactElement {
  return (
    <View style={styles.flexible}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon={X} label={closeLabel} color="textMuted" onPress={onClose} />
      </View>
      <IsAtBottomEdgeContext value={!footer}>
        <View style={styles.flexible}>{children}</View>
      </IsAtBottomEdgeContext>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  titles: { flex: 1 },
});
