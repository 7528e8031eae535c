import type { ReactElement, ReactNode } from 'react';

import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { SelectionIndicator } from './selection-indicator';
import { Touchable } from './touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  subtitle,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isSelected} feedback="highlight" onPress={onPress} style={rowStyles.row}>
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <SelectionIndicator role={role} isSelected={isSelected} />
    </Touchable>
  );
}
