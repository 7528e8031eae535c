import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from '../ui/icon';
import { rowStyles } from '../ui/row-styles';
import { RowText } from '../ui/row-text';
import { Touchable } from '../ui/touchable';

/** The last row of a group of inputs, which adds one more. */
export function InlineAddRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable feedback="highlight" onPress={onPress} style={rowStyles.row}>
      <Icon icon={Plus} size={20} color="primary" />
      <RowText title={label} titleVariant="bodyMedium" titleColor="primary" />
    </Touchable>
  );
}
