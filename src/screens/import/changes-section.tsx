import Columns3 from 'lucide-react-native/icons/columns-3';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { type ReactElement, useMemo } from 'react';

import { summarizeColumns } from '../../domain/import/column-mapping';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { describeSkippedRow } from '../../i18n/import-text';
import type { ImportPreview } from '../../operations/import/preview-import';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';

const MAX_LISTED_ROW_COUNT = 20;

/** What the import creates besides animals, and what it leaves out. */
export function ChangesSection({ preview: { request, plan } }: { preview: ImportPreview }): ReactElement | null {
  const localizer = useLocalizer();
  const { table, mapping } = request;
  const columns = useMemo(() => summarizeColumns(table), [table]);
  const omittedColumns = columns.filter(({ columnIndex }) => mapping[columnIndex] === 'omitted');
  const skippedRows = plan.skippedRows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => describeSkippedRow(localizer, row));
  if (plan.skippedRows.length > MAX_LISTED_ROW_COUNT) skippedRows.push('…');
  const changes = [
    { key: 'newSpecies', icon: PawPrint, text: joinDetails(plan.newSpecies.map(({ name }) => name)) },
    { key: 'newFields', icon: ListPlus, text: joinDetails([...new Set(plan.newFields.map(({ label }) => label))]) },
    { key: 'omittedColumns', icon: Columns3, text: joinDetails(omittedColumns.map(({ label }) => label)) },
    { key: 'skippedRows', icon: Rows3, text: skippedRows.join('\n') },
  ] as const;
  const listedChanges = changes.filter(({ text }) => text !== '');

  if (listedChanges.length === 0) return null;
  return (
    <Section title={localizer.t('importing.preview.details')}>
      <RowGroup>
        {listedChanges.map(({ key, icon, text }) => (
          <ListRow
            key={key}
            title={localizer.t(`importing.preview.${key}`)}
            titleVariant="bodyMedium"
            subtitle={text}
            leading={<Icon icon={icon} color="primary" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
