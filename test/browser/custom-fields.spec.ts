import { expect } from '@playwright/test';

import { test } from './preview-test';

const LABEL_QUERY =
  "SELECT label FROM custom_fields JOIN species ON species.id = species_id WHERE built_in_key = 'rabbit' ORDER BY sort_order";

test('dragging a field by its handle saves the new order', async ({ app, page }) => {
  await app.openApp({ route: '/custom-fields', hasSample: true });
  const handle = page.getByRole('button', { name: 'Reorder Ear number, 1 of 2' });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();

  await page.mouse.down();
  await expect.poll(async () => (await handle.boundingBox()).height).toBeGreaterThan(height);
  await page.mouse.move(x + width / 2, y + 2 * height, { steps: 20 });
  await page.mouse.up();

  await expect.poll(() => app.executeSql(LABEL_QUERY)).toEqual([['Weight'], ['Ear number']]);
});
