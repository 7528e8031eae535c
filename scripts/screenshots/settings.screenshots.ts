import { test } from './screenshot-test';

test('settings with premium', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/settings', hasSample: true, hasPremium: true });
  await captureScreen('premium');

  await page.getByText(t('settings.about.privacy')).scrollIntoViewIfNeeded();
  await captureScreen('end');

  await page.getByRole('button', { name: t('settings.dateFormat.title') }).click();
  await page.getByRole('radio', { name: t('settings.dateFormat.device') }).waitFor();
  await captureScreen('date-format');
});

test('settings in the free tier', async ({ app, captureScreen }) => {
  await app.openApp({ route: '/settings', hasSample: true });
  await captureScreen('free');
});
