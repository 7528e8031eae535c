import { screen } from 'expo-router/testing-library';

import { createBreedingCollection } from '../breeding-builders';
import { renderApp } from '../render-app';

describe('acceptance 8: litter count validation', () => {
  test('shows an error for 4 alive of 3 born', async () => {
    const { services, dam } = await createBreedingCollection();
    const { user } = await renderApp(services, `/litter-edit?damId=${dam.id}`);

    await user.paste(await screen.findByLabelText('Born'), '3');
    await user.paste(screen.getByLabelText('Alive'), '4');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('alert')).toHaveTextContent('Cannot be more than the number born (3).');
  });
});
