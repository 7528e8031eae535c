import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { spacing, type TextVariant } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function ListRow({
  leading,
  trailing,
  onPress,
  isDestructive = false,
  ...textProps
}: ListRowProps): ReactElement {
  const titleColor = textProps.value === undefined ? 'text' : 'textMuted';
  const content = (
    <>
      {leading}
      <RowText titleColor={isDestructive ? 'danger' : titleColor} {...textProps} />
      {trailing}
    </>
  );
  if (!onPress) {
    // An accessible view hides its children from VoiceOver, and `trailing` can be a control.
    return (
      <View accessible={!trailing} style={rowStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable feedback="highlight" onPress={onPress} style={rowStyles.row}>
      {content}
      {!trailing && !isDestructive ? (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -spacing.xs, opacity: 0.75 },
});
