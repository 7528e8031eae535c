import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { BackHeader } from '../../components/back-header';
import { countDataRows, findHeaderRow, type Sheet } from '../../domain/import/table';
import { useLocalizer } from '../../hooks/use-localizer';
import { joinDetails } from '../../i18n/animal-text';
import { abbreviateText } from '../../i18n/import-text';
import type { ImportFile } from '../../operations/import/pick-import-file';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { QuestionFrame } from './question-frame';

function describeHeaders(sheet: Sheet): string {
  return abbreviateText(sheet.rows[findHeaderRow(sheet).index]?.cells.filter(Boolean).join(', ') ?? '');
}

export function SheetStep({ file, onSelect }: { file: ImportFile; onSelect: (sheet: Sheet) => void }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen header={<BackHeader title={t('importing.title')} />}>
      <ScrollContent>
        <QuestionFrame title={t('importing.question.sheet')} hint={file.fileName} isAnswered={false}>
          <RowGroup>
            {file.sheets.map((sheet) => (
              <ListRow
                key={sheet.name}
                title={sheet.name}
                titleVariant="bodyStrong"
                subtitle={joinDetails([
                  t('importing.rowCount', { count: countDataRows(sheet) }),
                  describeHeaders(sheet),
                ])}
                leading={<IconTile icon={Table} />}
                onPress={() => onSelect(sheet)}
              />
            ))}
          </RowGroup>
        </QuestionFrame>
      </ScrollContent>
    </Screen>
  );
}
