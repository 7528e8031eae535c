import { type ReactElement, useMemo } from 'react';

import { OptionSheet, type SheetOption } from '../../components/option-sheet';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import type { ColumnTarget } from '../../domain/import/column-headers';
import { type ColumnSummary, summarizeColumns } from '../../domain/import/column-mapping';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { TARGET_MESSAGE_KEYS } from '../../i18n/import-text';
import type { Localizer } from '../../i18n/localizer';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { ColumnRow } from './column-row';
import type { ImportForm } from './use-import-form';

const TARGETS = Object.keys(TARGET_MESSAGE_KEYS) as ColumnTarget[];

interface TargetOption extends SheetOption<string> {
  readonly target: ColumnTarget;
  readonly fieldLabel?: string;
}

function toOptionValue(target: ColumnTarget, fieldLabel: string | undefined): string {
  return fieldLabel === undefined ? target : `field:${fieldLabel}`;
}

/** Lists the built-in targets, then each label of `customFields` once. */
function listTargetOptions({ t }: Localizer, customFields: readonly CustomField[]): TargetOption[] {
  const typesByLabel = new Map(customFields.map(({ label, type }) => [label, type]));
  return [
    ...TARGETS.map((target) => ({ value: target, title: t(TARGET_MESSAGE_KEYS[target]), target })),
    ...[...typesByLabel].map(([fieldLabel, type]): TargetOption => {
      const target = type === 'weight' ? 'weight' : 'custom';
      return {
        value: toOptionValue(target, fieldLabel),
        title: fieldLabel,
        subtitle: t('importing.target.custom'),
        target,
        fieldLabel,
      };
    }),
  ];
}

export function ColumnsSection({ form }: { form: ImportForm }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { openSheet } = useSheet();
  const { table, mapping, fieldLabels, answers, setColumn, keepAllColumns } = form;
  const { customFields } = useAppState();
  const columns = useMemo(() => summarizeColumns(table), [table]);
  const hasOmittedColumn = columns.some(({ columnIndex }) => mapping[columnIndex] === 'omitted');

  function chooseTarget({ columnIndex, label }: ColumnSummary): void {
    const fields = customFields.filter(({ speciesId }) => !answers.speciesId || speciesId === answers.speciesId);
    const options = listTargetOptions(localizer, fields);
    openSheet(
      <OptionSheet
        title={t('importing.mapping.columnTitle', { header: label })}
        options={options}
        selectedValue={toOptionValue(mapping[columnIndex] ?? 'omitted', fieldLabels[columnIndex])}
        onSelect={(value) => {
          const option = options.find((candidate) => candidate.value === value);
          if (option) setColumn(columnIndex, option.target, option.fieldLabel);
        }}
      />,
      'fitted',
    );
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
            fieldLabel={fieldLabels[column.columnIndex]}
            onPress={() => chooseTarget(column)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
