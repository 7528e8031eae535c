import { useLocalSearchParams, useRouter } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSpeciesIcon } from '../../components/animal-appearance';
import { BackHeader } from '../../components/back-header';
import { StarterSection } from '../../components/custom-fields/starter-section';
import { NoTreeScreen } from '../../components/no-tree-screen';
import { ReorderableList } from '../../components/reorderable-list';
import { SpeciesPicker } from '../../components/species-picker';
import { useActiveTree, useAppState } from '../../hooks/use-app-state';
import { useCustomFields } from '../../hooks/use-custom-fields';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import { getSpeciesName } from '../../i18n/species-name';
import { reorderCustomFields } from '../../operations/custom-fields/reorder-custom-fields';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { CustomFieldRow } from './custom-field-row';

/** Starts with the fields of `speciesId`, or without that parameter those of the active tree's species. */
export function CustomFieldListScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const router = useRouter();
  const { openSheet } = useSheet();
  const tree = useActiveTree();
  const { allSpecies } = useAppState();
  const params = useLocalSearchParams<{ speciesId?: string }>();
  const [speciesId, setSpeciesId] = useState(params.speciesId ?? tree?.defaultSpeciesId ?? allSpecies[0]?.id ?? '');
  const species = allSpecies.find(({ id }) => id === speciesId);
  const fields = useCustomFields(speciesId);
  if (!species) return <NoTreeScreen />;

  const header = (
    <View style={styles.header}>
      <RowGroup>
        <ListRow
          leading={<Icon icon={getSpeciesIcon(species.builtInKey)} color="primary" />}
          title={t('animals.field.species')}
          value={getSpeciesName(localizer, species)}
          onPress={() =>
            openSheet(<SpeciesPicker selectedId={speciesId} onSelect={({ id }) => setSpeciesId(id)} />, 'tall')
          }
        />
      </RowGroup>
      {fields.length === 0 ? (
        <EmptyState icon={ListPlus} title={t('customFields.emptyTitle')} message={t('customFields.emptyMessage')} />
      ) : null}
    </View>
  );
  const addButton = (
    <Button
      icon={Plus}
      label={t('customFields.add')}
      onPress={() => router.navigate({ pathname: '/custom-field-edit', params: { speciesId } })}
    />
  );

  return (
    <Screen header={<BackHeader title={t('customFields.title')} />} footer={addButton}>
      <ReorderableList
        items={fields}
        getItemLabel={(field) => field.label}
        renderRow={(field) => <CustomFieldRow field={field} />}
        saveOrder={reorderCustomFields}
        header={header}
        footer={<StarterSection speciesId={speciesId} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.xl },
});
