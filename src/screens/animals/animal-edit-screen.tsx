import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormLoader } from '../../components/forms/form-loader';
import { NoTreeScreen } from '../../components/no-tree-screen';
import { createBlankAnimalFields } from '../../domain/animals/animal-input';
import { useAnimalDetail } from '../../hooks/use-animal';
import { useActiveTree } from '../../hooks/use-app-state';
import { useLocalizer } from '../../hooks/use-localizer';
import { AnimalForm } from './animal-form';

function StoredAnimalForm({ animalId }: { animalId: string }): ReactElement {
  const { t } = useLocalizer();
  const query = useAnimalDetail(animalId);
  return (
    <FormLoader title={t('animals.edit.editTitle')} query={query}>
      {(animal) => <AnimalForm animalId={animalId} initialFields={animal} photoFileName={animal.photoFileName} />}
    </FormLoader>
  );
}

/** Edits the animal `animalId`, or without that parameter creates one in the active tree. */
export function AnimalEditScreen(): ReactElement {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  const tree = useActiveTree();
  if (animalId) return <StoredAnimalForm animalId={animalId} />;
  if (!tree) return <NoTreeScreen />;
  return <AnimalForm animalId={null} initialFields={createBlankAnimalFields(tree.id, tree.defaultSpeciesId)} />;
}
