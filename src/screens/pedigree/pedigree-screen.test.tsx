import { screen } from 'expo-router/testing-library';

import { createTestCollection } from '../../../test/builders';
import {
  doubleTapChart,
  dragChart,
  finishAnimations,
  getChartTransform,
  pinchChart,
  renderPedigree,
} from '../../../test/pedigree-chart';
import { renderApp } from '../../../test/render-app';
import { savePreferences } from '../../operations/settings/save-preferences';

/** Opens the pedigree of "Kit". Its parents are "Buck 1" and "Doe 1", whose parents are "Buck 2" and "Doe 2", and so on. */
async function renderFullSiblingLine(generationCount, preferences) {
  const { services, addAnimal } = await createTestCollection();
  let parentIds = {};
  for (let generation = generationCount; generation >= 1; generation -= 1) {
    const buck = await addAnimal(`Buck ${generation}`, { sex: 'male', ...parentIds });
    const doe = await addAnimal(`Doe ${generation}`, { sex: 'female', ...parentIds });
    parentIds = { sireId: buck.id, damId: doe.id };
  }
  const kit = await addAnimal('Kit', parentIds);
  if (preferences) await savePreferences(services, preferences);
  return { ...(await renderPedigree(services, kit.id)), kit };
}

describe('chart', () => {
  test('starts at the default generation count of the settings', async () => {
    await renderFullSiblingLine(0, { defaultGenerationCount: 3 });

    expect(screen.getAllByText('Unknown')).toHaveLength(14);
  });

  test('gives a screen reader the details that a node shows', async () => {
    const { services, addAnimal } = await createTestCollection();
    const kit = await addAnimal('Kit', { sex: 'female', birthDate: '2025-03-14' });
    await renderPedigree(services, kit.id);

    expect(screen.getByRole('button', { name: 'Kit' })).toHaveAccessibilityValue({ text: /^Female\s·\s2025$/ });
  });

  test('draws the chosen number of generations', async () => {
    const { user } = await renderFullSiblingLine(0);

    await user.press(screen.getByRole('radio', { name: '5' }));
    await screen.findByText('0 of 62 known');

    expect(screen.getAllByText('Unknown')).toHaveLength(62);
  });

  test('draws a 40-generation line of full-sibling matings', async () => {
    await renderFullSiblingLine(40, { defaultGenerationCount: 5 });

    expect(screen.getAllByText(/^(Buck|Doe) [1-5]$/)).toHaveLength(62);
  });

  test('marks each position of a repeated ancestor', async () => {
    await renderFullSiblingLine(2);

    expect(screen.getAllByText('2×')).toHaveLength(4);
  });

  test('tells a screen reader that an ancestor is repeated', async () => {
    await renderFullSiblingLine(2);

    expect(screen.getByLabelText('Dam’s sire: Buck 2')).toHaveProp(
      'accessibilityHint',
      'Appears 2 times in this pedigree',
    );
  });

  test('explains how to start when no ancestor is known', async () => {
    await renderFullSiblingLine(0);

    expect(screen.getByText(/^Copying a paper pedigree\?/)).toBeOnTheScreen();
  });

  test('has no continue button beside an ancestor without parents', async () => {
    await renderFullSiblingLine(4);

    expect(screen.queryAllByLabelText(/^Continue the pedigree/)).toEqual([]);
  });

  test('explains that a deleted animal cannot be shown', async () => {
    const { services } = await createTestCollection();

    await renderApp(services, '/pedigree/deleted-id');

    expect(await screen.findByText('This record has been deleted.')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('a node opens its animal', async () => {
    const { user, kit } = await renderFullSiblingLine(1);

    await user.press(screen.getByRole('button', { name: 'Dam: Doe 1' }));
    await screen.findByRole('button', { name: 'Edit' });

    expect(screen).toHavePathname(`/animal/${kit.damId}`);
  });

  test('a continue button opens that ancestor at the same generation count', async () => {
    const { user } = await renderFullSiblingLine(4);
    await user.press(screen.getByRole('radio', { name: '3' }));

    await user.press((await screen.findAllByLabelText('Continue the pedigree from Doe 3'))[0]);

    expect(await screen.findByRole('heading', { name: 'Doe 3’s pedigree' })).toBeOnTheScreen();
    expect(screen.getByText('2 of 14 known')).toBeOnTheScreen();
  });

  test('the header button exports the generations shown', async () => {
    const { user, kit } = await renderFullSiblingLine(0);
    await user.press(screen.getByRole('radio', { name: '3' }));

    await user.press(screen.getByRole('button', { name: 'Export PDF' }));
    await finishAnimations();

    expect(screen).toHavePathnameWithParams(`/export?animalId=${kit.id}&generationCount=3`);
  });
});

describe('viewport', () => {
  test('opens with the animal at the left, centred vertically', async () => {
    await renderFullSiblingLine(0);

    expect(getChartTransform()).toEqual({ scale: 1, translateX: 0, translateY: -66 });
  });

  test('a pinch zooms about its focal point', async () => {
    await renderFullSiblingLine(0);

    await pinchChart(2, { focalX: 100, focalY: 200 });

    expect(getChartTransform()).toEqual({ scale: 2, translateX: -100, translateY: -332 });
  });

  test('a drag pans', async () => {
    await renderFullSiblingLine(0);

    await dragChart({ translationX: -120, translationY: 30 });

    expect(getChartTransform()).toEqual({ scale: 1, translateX: -120, translateY: -36 });
  });

  test('momentum stops at the edge of the chart', async () => {
    await renderFullSiblingLine(0);

    await dragChart({ translationX: -200, velocityX: -5000 });

    expect(getChartTransform().translateX).toBe(-548);
  });

  test('a double tap zooms in', async () => {
    await renderFullSiblingLine(0);

    await doubleTapChart({ x: 100, y: 200 });

    expect(getChartTransform().scale).toBe(1.5);
  });

  test('the fit button shows the whole width of 940 points', async () => {
    const { user } = await renderFullSiblingLine(0);

    await user.press(screen.getByRole('button', { name: 'Fit to screen' }));
    await finishAnimations();

    expect(getChartTransform().scale).toBe(392 / 940);
  });
});
