import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseInput, type InputProps } from './base-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { MAX_HEADER_FONT_SCALE } from './text';
import { radii, sizes, spacing } from './tokens';
import { useColors } from './use-colors';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessibility label, and the default placeholder. */
  label: string;
  clearLabel: string;
  trailing?: ReactNode;
}

export function SearchField({
  value,
  onChangeText,
  label,
  clearLabel,
  trailing,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={Search} size={20} color="textMuted" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton icon={CircleX} label={clearLabel} color="textMuted" onPress={() => onChangeText('')} />
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.md, borderRadius: radii.input },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
