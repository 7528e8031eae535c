import type { ReactElement, ReactNode } from 'react';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';

import { useSheet } from '../hooks/use-sheet';
import { OptionRow } from '../ui/option-row';
import { RowGroup } from '../ui/row-group';
import { spacing } from '../ui/tokens';
import { Sheet } from './sheet';

/** Upper estimates at a font scale of 1. */
const ROW_HEIGHT = 52;
const ROW_HEIGHT_WITH_SUBTITLE = 96;
const HEADER_AND_FOOTER_HEIGHT = 200;

export interface SheetOption<Value> {
  readonly value: Value;
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

/** Returns the size to open an `OptionSheet` with: `tall`, which scrolls, if its options might not fit the window. */
export function getOptionSheetSize(options: readonly SheetOption<string>[]): 'fitted' | 'tall' {
  const { height, fontScale } = Dimensions.get('window');
  const rowHeight = options.some(({ subtitle }) => subtitle) ? ROW_HEIGHT_WITH_SUBTITLE : ROW_HEIGHT;
  return (options.length * rowHeight + HEADER_AND_FOOTER_HEIGHT) * fontScale <= height ? 'fitted' : 'tall';
}

/** Sheet content for choosing one of a few values. It closes when an option is pressed. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  footer,
}: OptionSheetProps<Value>): ReactElement {
  const { closeSheet } = useSheet();
  const rows = (
    <RowGroup role="radiogroup" aria-label={title} style={styles.rows}>
      {options.map(({ value, ...rowProps }) => (
        <OptionRow
          key={value}
          {...rowProps}
          isSelected={value === selectedValue}
          onPress={() => {
            closeSheet();
            onSelect(value);
          }}
        />
      ))}
    </RowGroup>
  );
  return (
    <Sheet title={title} footer={footer}>
      {getOptionSheetSize(options) === 'tall' ? <ScrollView nestedScrollEnabled>{rows}</ScrollView> : rows}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
