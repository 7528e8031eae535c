import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_HEADER_FONT_SCALE, Text } from './text';
import { sizes, spacing } from './tokens';
import { Touchable } from './touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isProminent?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({ label, onPress, isProminent = false, isDisabled }: HeaderButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      <Text variant={isProminent ? 'bodyStrong' : 'body'} color="primary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
