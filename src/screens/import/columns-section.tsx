import { type ReactElement, useMemo } from 'react';

import { getOptionSheetSize, OptionSheet } from '../../components/option-sheet';
import type { ColumnTarget } from '../../domain/import/column-headers';
import { assignTarget, type ColumnSummary, summarizeColumns } from '../../domain/import/column-mapping';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { TARGET_MESSAGE_KEYS } from '../../i18n/import-text';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { ColumnRow } from './column-row';
import type { ImportForm } from './use-import-form';

const TARGETS = Object.keys(TARGET_MESSAGE_KEYS) as ColumnTarget[];

export function ColumnsSection({ form: { table, mapping, setMapping } }: { form: ImportForm }): ReactElement {
  const { t } = useLocalizer();
  const { openSheet } = useSheet();
  const columns = useMemo(() => summarizeColumns(table), [table]);
  const hasOmittedColumn = columns.some(({ columnIndex }) => mapping[columnIndex] === 'omitted');

  function chooseTarget({ columnIndex, label }: ColumnSummary): void {
    const options = TARGETS.map((value) => ({ value, title: t(TARGET_MESSAGE_KEYS[value]) }));
    openSheet(
      <OptionSheet
        title={t('importing.mapping.columnTitle', { header: label })}
        options={options}
        selectedValue={mapping[columnIndex] ?? null}
        onSelect={(target) => setMapping(assignTarget(mapping, columnIndex, target))}
      />,
      getOptionSheetSize(options),
    );
  }

  function keepAllColumns(): void {
    setMapping(mapping.map((target) => (target === 'omitted' ? 'custom' : target)));
  }

  return (
    <Section
      title={t('importing.mapping.columns')}
      action={hasOmittedColumn ? { label: t('importing.mapping.keepAll'), onPress: keepAllColumns } : undefined}
      footnote={t('importing.mapping.columnsHint')}
    >
      <RowGroup>
        {columns.map((column) => (
          <ColumnRow
            key={column.columnIndex}
            column={column}
            target={mapping[column.columnIndex] ?? 'omitted'}
            onPress={() => chooseTarget(column)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
