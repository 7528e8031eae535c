import { screen } from '@testing-library/react-native';

import { createLineBredFamily } from '../../../test/line-bred-family';
import { renderApp } from '../../../test/render-app';

test('marks the litter as planned', async () => {
  const { services, rowan, clover } = await createLineBredFamily();
  await renderApp(services, `/trial-pedigree?sireId=${rowan.id}&damId=${clover.id}`);

  expect(await screen.findByText('Planned litter')).toBeOnTheScreen();
});

test('exports the pairing at the displayed depth', async () => {
  const { services, rowan, clover } = await createLineBredFamily();
  const { user } = await renderApp(services, `/trial-pedigree?sireId=${rowan.id}&damId=${clover.id}`);

  await user.press(await screen.findByRole('radio', { name: '3' }));
  await screen.findByText('7 of 14 known');
  await user.press(screen.getByRole('button', { name: 'Export PDF' }));

  expect(screen).toHaveSearchParams({ sireId: rowan.id, damId: clover.id, generationCount: '3' });
});
