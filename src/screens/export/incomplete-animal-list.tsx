import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalRow } from '../../components/animal-row';
import { useLocalizer } from '../../hooks/use-localizer';
import type { DetailedAnimal } from '../../operations/export/load-detailed-animals';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { RowGroup } from '../../ui/row-group';
import { spacing } from '../../ui/tokens';

const COLLAPSED_ROW_COUNT = 3;

/** Links each animal that lacks a printed field to its form. */
export function IncompleteAnimalList({ animals }: { animals: readonly DetailedAnimal[] }): ReactElement | null {
  const { t } = useLocalizer();
  const router = useRouter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (animals.length === 0) return null;

  function openForm({ id, missingFields }: DetailedAnimal): void {
    router.navigate({ pathname: '/animal-edit', params: { animalId: id, focusedFieldId: missingFields[0]?.id } });
  }

  const visibleAnimals = isExpanded ? animals : animals.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.list}>
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t('certificate.export.incompleteTitle', { count: animals.length })}
        message={t('certificate.export.incompleteMessage')}
      />
      <RowGroup>
        {visibleAnimals.map((animal) => (
          <AnimalRow
            key={animal.id}
            animal={animal}
            avatarSize={40}
            subtitle={t('certificate.export.missingFields', {
              labels: animal.missingFields.map((field) => field.label).join(', '),
            })}
            trailing={<Icon icon={Pencil} size={18} color="primary" />}
            onPress={() => openForm(animal)}
          />
        ))}
        {visibleAnimals.length < animals.length ? (
          <Button
            variant="plain"
            label={t('certificate.export.showAllIncomplete', { total: animals.length })}
            onPress={() => setIsExpanded(true)}
          />
        ) : null}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
