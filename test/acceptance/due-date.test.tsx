import { screen } from 'expo-router/testing-library';

import { updateSpecies } from '../../src/database/species-queries';
import { createBreedingCollection } from '../breeding-builders';
import { renderApp } from '../render-app';

describe('acceptance 6: due date', () => {
  test('a plan mated on 1 March is due on 1 April for a species with 31 gestation days', async () => {
    const { services, dam } = await createBreedingCollection();
    services.clock.setCurrentTime(new Date(2027, 2, 10, 12));
    await services.database.runTransaction((transaction) =>
      updateSpecies(transaction, { id: dam.speciesId, name: null, gestationDays: 31 }),
    );
    const { user } = await renderApp(services, '/breeding');
    await screen.findByText('No active plans');

    await user.press(screen.getAllByRole('button', { name: 'Plan a mating' })[0]);
    await user.press(await screen.findByRole('button', { name: 'Choose or add dam' }));
    await user.press(await screen.findByRole('button', { name: /^Clover/ }));
    await user.paste(await screen.findByLabelText('Mating date'), '1/3/2027');
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await user.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Due 1 Apr')).toBeOnTheScreen();
  });
});
