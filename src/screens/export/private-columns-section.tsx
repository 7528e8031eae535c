import type { ReactElement } from 'react';

import { toggleValue } from '../../domain/animals/animal-filter';
import { MAX_REPORT_NOTE_LENGTH, PRIVATE_COLUMNS, type PrivateColumn } from '../../domain/documents/report';
import { useLocalizer } from '../../hooks/use-localizer';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';

interface PrivateColumnsSectionProps {
  privateColumns: readonly PrivateColumn[];
  onChange: (privateColumns: readonly PrivateColumn[]) => void;
}

export function PrivateColumnsSection({ privateColumns, onChange }: PrivateColumnsSectionProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Section
      title={t('report.private.title')}
      footnote={t('report.private.footnote', { maxLength: MAX_REPORT_NOTE_LENGTH })}
    >
      <RowGroup>
        {PRIVATE_COLUMNS.map((column) => (
          <SwitchRow
            key={column}
            title={t(`report.private.${column}`)}
            value={privateColumns.includes(column)}
            onValueChange={() => onChange(toggleValue(privateColumns, column))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
