import { expect } from '@playwright/test';

import { test } from './preview-test';
import { dispatchPinch, dispatchTouches } from './touch-gestures';

test.describe('the photo viewer', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openApp({ hasSample: true });
    await app.pushRoute('/photo-viewer?animalId=sample-clover');
    await expect(page.getByTestId('full-photo').first()).toBeVisible();
  });

  test('a swipe shows the next photo', async ({ page }) => {
    await dispatchTouches(page, (progress) => [{ x: 350 - 320 * progress, y: 420 }]);

    await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  });

  test('a pinch zooms in to at most 4x', async ({ page }) => {
    await dispatchPinch(page, { x: 195, y: 420 }, 20, 260);

    await expect
      .poll(() => page.getByTestId('full-photo').first().boundingBox())
      .toMatchObject({ width: expect.closeTo(1560, 0) });
  });

  test('a pull downwards closes it', async ({ page }) => {
    await dispatchTouches(page, (progress) => [{ x: 195, y: 300 + 250 * progress }]);

    await expect(page.getByRole('button', { name: 'Delete photo' })).toBeHidden();
  });
});
