import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '../../hooks/use-localizer';
import { IconTile } from '../../ui/icon-tile';
import { MAX_HEADER_FONT_SCALE, Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function EmptyPedigreeHint(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.row}>
      <IconTile icon={ScrollText} size={36} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.text}>
        {t('pedigree.emptyHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
