import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { OptionSheet } from '../../components/option-sheet';
import type { Sheet } from '../../domain/import/table';
import { MAX_TREE_NAME_LENGTH } from '../../domain/trees/tree-input';
import { useAppState } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import type { ImportFile } from '../../operations/import/pick-import-file';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { InputRow } from '../../ui/input-row';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import type { ImportForm } from './use-import-form';

const NEW_TREE_VALUE = 'new-tree';

interface SourceGroupProps {
  form: ImportForm;
  file: ImportFile;
  sheet: Sheet;
  onChangeSheet: () => void;
}

/** What is imported, and into which tree. */
export function SourceGroup({ form, file, sheet, onChangeSheet }: SourceGroupProps): ReactElement {
  const { t } = useLocalizer();
  const { trees } = useAppState();
  const { openSheet } = useSheet();
  const { treeId, newTreeName } = form.destination;

  function chooseTree(): void {
    const options = [
      ...trees.map(({ id, name, speciesKey }) => ({ value: id, title: name, icon: getSpeciesIcon(speciesKey) })),
      { value: NEW_TREE_VALUE, title: t('importing.mapping.newTree'), icon: Plus },
    ].map(({ icon, ...option }) => ({ ...option, leading: <Icon icon={icon} color="primary" /> }));
    openSheet(
      <OptionSheet
        title={t('importing.mapping.destination')}
        options={options}
        selectedValue={treeId ?? NEW_TREE_VALUE}
        onSelect={(value) => form.setDestination({ treeId: value === NEW_TREE_VALUE ? null : value, newTreeName })}
      />,
      'fitted',
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={file.fileName}
        titleVariant="bodyStrong"
        subtitle={t('importing.rowCount', { count: form.table.rows.length })}
        leading={<IconTile icon={FileSpreadsheet} />}
      />
      {file.sheets.length > 1 ? (
        <ListRow title={t('importing.mapping.sheet')} value={sheet.name} onPress={onChangeSheet} />
      ) : null}
      {form.hasHeaderRow === null ? null : (
        <SwitchRow
          title={t('importing.mapping.hasHeaderRow')}
          value={form.hasHeaderRow}
          onValueChange={form.setHasHeaderRow}
        />
      )}
      <ListRow
        title={t('importing.mapping.destination')}
        value={trees.find(({ id }) => id === treeId)?.name ?? t('importing.mapping.newTree')}
        onPress={chooseTree}
      />
      {treeId === null ? (
        <InputRow
          label={t('trees.form.name')}
          value={newTreeName}
          maxLength={MAX_TREE_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
          errorMessage={newTreeName.trim() === '' ? t('failures.required') : undefined}
          onChangeText={(text) => form.setDestination({ treeId, newTreeName: text })}
        />
      ) : null}
    </RowGroup>
  );
}
