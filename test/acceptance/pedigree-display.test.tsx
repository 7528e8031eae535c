import { screen } from '@testing-library/react-native';

import { createTestCollection } from '../builders';
import { getChartTransform, pinchChart, renderPedigree } from '../pedigree-chart';

describe('acceptance 5: pedigree display', () => {
  beforeEach(async () => {
    const { services, addAnimal } = await createTestCollection();
    const juniper = await addAnimal('Juniper', { sex: 'female' });
    const barley = await addAnimal('Barley', { sex: 'male', damId: juniper.id });
    const hazel = await addAnimal('Hazel', { sex: 'female' });
    const clover = await addAnimal('Clover', { sireId: barley.id, damId: hazel.id });
    await renderPedigree(services, clover.id);
  });

  test('opens at 4 generations', () => {
    expect(screen.getByRole('radio', { name: '4' })).toBeChecked();
  });

  test('shows the known nodes', () => {
    for (const name of ['Clover', 'Sire: Barley', 'Dam: Hazel', 'Sire’s dam: Juniper']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('shows the other 27 ancestors as Unknown', () => {
    expect(screen.getAllByText('Unknown')).toHaveLength(27);
  });

  test('zooms on a pinch', async () => {
    await pinchChart(2);

    expect(getChartTransform().scale).toBe(2);
  });
});
