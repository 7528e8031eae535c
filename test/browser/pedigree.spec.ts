import { expect } from '@playwright/test';

import { test } from './preview-test';
import { dispatchPinch, dispatchTouches, getCenter } from './touch-gestures';

function readChartTransform(page) {
  return page.getByTestId('pedigree-chart').evaluate((element) => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: matrix.a, translateX: matrix.e };
  });
}

/** React reports each commit to the DevTools hook, in production builds too. */
function installCommitCounter() {
  window.commitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.commitCount++,
  };
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(installCommitCounter);
  await app.openApp({ hasSample: true, hasPremium: true });
  await app.pushRoute(`/pedigree/${await app.findAnimalId('Clover')}`);
  await expect(page.getByTestId('pedigree-chart')).toHaveCSS('opacity', '1');
});

test('a pinch zooms in to at most 3x', async ({ page }) => {
  await dispatchPinch(page, { x: 195, y: 420 }, 20, 280);

  await expect.poll(() => readChartTransform(page)).toMatchObject({ scale: 3 });
});

test('a pinch zooms out to at least 0.3x', async ({ page }) => {
  await dispatchPinch(page, { x: 195, y: 390 }, 260, 20);

  await expect.poll(() => readChartTransform(page)).toMatchObject({ scale: expect.closeTo(0.3) });
});

// In a browser, gesture handler reports the focal point relative to the page, so only its x matches a phone's.
test('the node between the fingers keeps its x during a pinch', async ({ page }) => {
  const sireNode = page.getByRole('button', { name: 'Sire: Barley', exact: true });
  const focalPoint = await getCenter(sireNode);

  await dispatchPinch(page, focalPoint, 40, 130);

  await expect.poll(async () => (await readChartTransform(page)).scale).toBeGreaterThan(1.5);
  const center = await getCenter(sireNode);
  expect(Math.abs(center.x - focalPoint.x)).toBeLessThan(8);
});

test('a pinch that starts on a node causes no React render', async ({ page }) => {
  const focalPoint = await getCenter(page.getByRole('button', { name: 'Clover', exact: true }));
  const initialCommitCount = await page.evaluate(() => window.commitCount);
  expect(initialCommitCount).toBeGreaterThan(0);

  await dispatchPinch(page, focalPoint, 20, 280);

  await expect.poll(() => readChartTransform(page)).toMatchObject({ scale: 3 });
  expect(await page.evaluate(() => window.commitCount)).toBe(initialCommitCount);
});

test('a drag that starts on a node pans without opening it', async ({ page }) => {
  const { x, y } = await getCenter(page.getByRole('button', { name: 'Sire’s dam: Juniper', exact: true }));

  await dispatchTouches(page, (progress) => [{ x: x - 200 * progress, y }]);

  await expect.poll(async () => (await readChartTransform(page)).translateX).toBeLessThan(-150);
  await expect(page).toHaveURL(/\/pedigree\//);
});

test('a node opens its animal after a pinch', async ({ app, page }) => {
  const damNode = page.getByRole('button', { name: 'Dam: Hazel', exact: true });
  await dispatchPinch(page, await getCenter(damNode), 40, 90);

  await damNode.tap();

  await expect(page).toHaveURL(new RegExp(`/animal/${await app.findAnimalId('Hazel')}`));
});

test('Save and next returns the focus to the name', async ({ page }) => {
  await page.getByRole('button', { name: 'Dam’s dam: Unknown', exact: true }).tap();
  const nameInput = page.getByRole('textbox', { name: 'Name', exact: true });
  await expect(nameInput).toBeFocused();
  await page.keyboard.type('Lavender');
  await page.getByRole('textbox', { name: 'Colour' }).fill('Lilac');

  await page.getByRole('button', { name: 'Save and next' }).tap();

  await expect(nameInput).toHaveValue('');
  await expect(nameInput).toBeFocused();
});
