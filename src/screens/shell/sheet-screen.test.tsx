import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { createTestCollection } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';

test('limits a fitted sheet to the height of a short window', async () => {
  Dimensions.set({ window: { width: 568, height: 320, scale: 2, fontScale: 2 } });
  const { user } = await renderApp((await createTestCollection()).services);

  await user.press(screen.getByRole('button', { name: 'Holland Lops' }));

  expect(await screen.findByTestId('fitted-sheet')).toHaveStyle({ maxHeight: 296 });
});
