import { screen, waitFor } from '@testing-library/react-native';

import { setSaleStatus } from '../../src/operations/sales/set-sale-status';
import { createTestCollection } from '../builders';
import { renderApp } from '../render-app';

describe('acceptance 9: sale status filter', () => {
  test('lists only the animal that was set to reserved', async () => {
    const { services, addAnimal } = await createTestCollection({ isPremium: false });
    const availableIds = [(await addAnimal('Acorn')).id, (await addAnimal('Damson')).id];
    await addAnimal('Hazel');
    await setSaleStatus(services, availableIds, 'available');
    const { user } = await renderApp(services);

    await user.press(await screen.findByRole('button', { name: 'Damson, Available' }));
    await user.press(await screen.findByRole('radio', { name: 'Sales' }));
    await user.press(await screen.findByRole('radio', { name: 'Reserved' }));
    await screen.findByRole('radio', { name: 'Reserved', checked: true });
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(await screen.findByRole('button', { name: 'Filter' }));
    await user.press(await screen.findByRole('button', { name: 'Reserved' }));
    await user.press(await screen.findByRole('button', { name: 'Show 1 animal' }));

    await waitFor(() => expect(screen.queryAllByText(/Acorn|Hazel/)).toHaveLength(0));
    expect(screen.getByRole('button', { name: 'Damson, Reserved' })).toBeOnTheScreen();
  });
});
