import type { ReactElement, ReactNode } from 'react';

import { useSheet } from '../hooks/use-sheet';
import { OptionRow } from '../ui/option-row';
import { SheetRows } from '../ui/sheet-rows';
import { Sheet } from './sheet';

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

/** Content for a fitted sheet: chooses one of `options`. It closes when an option is pressed. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  footer,
}: OptionSheetProps<Value>): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title} footer={footer}>
      <SheetRows role="radiogroup" aria-label={title}>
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
      </SheetRows>
    </Sheet>
  );
}
