import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { NoTreeScreen } from '../../components/no-tree-screen';
import { type AnimalFilter, isRestricted } from '../../domain/animals/animal-filter';
import { parseFilterParameter } from '../../domain/animals/filter-parameter';
import type { TreeSummary } from '../../domain/trees/tree';
import { useMatchCount } from '../../hooks/use-animal-filter';
import { useActiveTree } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useLongOperation } from '../../hooks/use-long-operation';
import { joinDetails } from '../../i18n/animal-text';
import { SPREADSHEET_FILE_TYPES, type SpreadsheetFileType } from '../../operations/transfer/share-rows';
import { shareSpreadsheet } from '../../operations/transfer/share-spreadsheet';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { OptionRow } from '../../ui/option-row';
import { RowGroup } from '../../ui/row-group';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { ShareFileScreen } from './share-file-screen';

function SpreadsheetExport({ tree, filter }: { tree: TreeSummary; filter: AnimalFilter }): ReactElement {
  const { t } = useLocalizer();
  const [fileType, setFileType] = useState<SpreadsheetFileType>('xlsx');
  const animalCount = useMatchCount(filter);
  const sharing = useLongOperation((services, monitor) => shareSpreadsheet(services, monitor, filter, fileType), {
    isReadOnly: true,
  });
  const subtitle = joinDetails([
    animalCount !== undefined && t('animals.count', { count: animalCount }),
    isRestricted(filter) && t('transfer.spreadsheet.filtered'),
  ]);

  return (
    <ShareFileScreen title={t('transfer.spreadsheet.action')} sharing={sharing} isDisabled={!animalCount}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<IconTile icon={getSpeciesIcon(tree.speciesKey)} size={52} />}
            title={tree.name}
            titleVariant="name"
            subtitle={subtitle}
          />
        </RowGroup>
        <Section title={t('transfer.spreadsheet.fileType')}>
          <RowGroup role="radiogroup" aria-label={t('transfer.spreadsheet.fileType')}>
            {SPREADSHEET_FILE_TYPES.map((option) => (
              <OptionRow
                key={option}
                title={t(`transfer.spreadsheet.${option}.title`)}
                subtitle={t(`transfer.spreadsheet.${option}.hint`)}
                isSelected={option === fileType}
                onPress={() => setFileType(option)}
              />
            ))}
          </RowGroup>
        </Section>
        <Notice icon={Info} message={t('transfer.spreadsheet.contents')} />
      </ScrollContent>
    </ShareFileScreen>
  );
}

/** Exports the animals of the `filter` parameter, or without it the whole active tree. */
export function SpreadsheetExportScreen(): ReactElement {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  const tree = useActiveTree();
  return tree ? (
    <SpreadsheetExport tree={tree} filter={parseFilterParameter(filter) ?? { treeId: tree.id }} />
  ) : (
    <NoTreeScreen />
  );
}
