import { screen } from '@testing-library/react-native';

import { createTestCollection, US_LOCALE } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

async function openSaleForm() {
  const { services, addAnimal } = await createTestCollection({ deviceLocale: US_LOCALE });
  const { id } = await addAnimal('Acorn');
  const { user } = await renderApp(services, `/animal/${id}`);
  await user.press(await screen.findByRole('radio', { name: 'Sales' }));
  await user.press(await screen.findByRole('button', { name: 'Add price, buyer or date' }));
  return user;
}

test('shows the saved price in the chosen currency', async () => {
  const user = await openSaleForm();

  await user.paste(await screen.findByLabelText('Price in USD'), '1500');
  await user.press(screen.getByRole('button', { name: /Currency/ }));
  await user.paste(await screen.findByLabelText('Search'), 'ariary');
  await user.press(await screen.findByRole('radio', { name: /MGA/ }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('MGA 1,500.00')).toBeOnTheScreen();
});

test('shows an invalid price beside its field', async () => {
  const user = await openSaleForm();

  await user.paste(await screen.findByLabelText('Price in USD'), '4.5.0');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter a price in USD, such as 45.50.')).toBeOnTheScreen();
});
