import { screen } from '@testing-library/react-native';

import { getAnimalDetail } from '../../src/operations/animals/get-animal-detail';
import { createTestCollection } from '../builders';
import { renderApp } from '../render-app';

async function saveSonAsSire() {
  const { services, addAnimal } = await createTestCollection();
  const sire = await addAnimal('Alder', { sex: 'male', birthDate: '2023-01-01' });
  await addAnimal('Birch', { sex: 'male', birthDate: '2024-01-01', sireId: sire.id });
  const { user } = await renderApp(services, `/animal-edit?animalId=${sire.id}`);

  await user.press(await screen.findByRole('button', { name: 'Choose or add sire' }));
  await user.press(await screen.findByRole('button', { name: /^Birch/ }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));
  return { services, sire, errorMessage: await screen.findByRole('alert') };
}

describe('acceptance 4: cycle prevention', () => {
  test('shows a cycle message that names both animals', async () => {
    const { errorMessage } = await saveSonAsSire();

    expect(errorMessage).toHaveTextContent('Birch descends from Alder. This would create a cycle in the pedigree.');
  });

  test('leaves the stored sire unchanged', async () => {
    const { services, sire } = await saveSonAsSire();

    expect((await getAnimalDetail(services, sire.id)).sireId).toBeNull();
  });
});
