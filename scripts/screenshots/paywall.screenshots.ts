import { FREE_TIER_LIMITS } from '../../src/domain/premium/limits';
import { test } from './screenshot-test';

const UNSUCCESSFUL_STATUSES = ['pending', 'cancelled', 'refused', 'refunded', 'unreachable'] as const;

test('paywall at each limit', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasSample: true });
  for (const limitKind of Object.keys(FREE_TIER_LIMITS)) {
    await app.pushRoute(`/paywall?limitKind=${limitKind}`);
    await page.getByRole('button', { name: t('paywall.buy') }).waitFor();
    await captureScreen(`limit-${limitKind}`);
    await page.getByRole('button', { name: t('common.close') }).click();
  }
});

test('paywall with each result', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/settings', hasSample: true });
  await captureScreen('settings-above-limit');
  await page.getByText(t('settings.tier.free.title')).click();
  const buyButton = page.getByRole('button', { name: t('paywall.buy') });
  for (const status of UNSUCCESSFUL_STATUSES) {
    await page.evaluate((outcome) => window.preview.services.purchaseService.setNextOutcome(outcome), status);
    await buyButton.click();
    await page.getByText(t(`paywall.result.${status}.title`)).waitFor();
    await captureScreen(`result-${status}`);
  }

  await buyButton.click();
  await page.getByRole('heading', { name: t('paywall.active.title') }).waitFor();
  await captureScreen('result-purchased');
  await page.getByRole('button', { name: t('paywall.active.continue') }).click();
  await captureScreen('settings-premium');
});

test('paywall during a purchase', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/paywall', hasSample: true });
  await app.evaluateWithServices((services) => (services.purchaseService.delayMs = 600_000));
  await page.getByRole('button', { name: t('paywall.buy') }).click();
  await captureScreen('busy');
});

test('paywall on a new phone', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ route: '/paywall', hasSample: true });
  await page.getByRole('button', { name: t('paywall.restore') }).click();
  await page.getByText(t('paywall.result.notFound.title')).waitFor();
  await captureScreen('result-notFound');

  await page.getByRole('button', { name: t('paywall.recoveryCode.enter') }).click();
  const restoreButton = page.getByRole('button', { name: t('paywall.recoveryCode.restore') });
  await restoreButton.waitFor();
  await captureScreen('code-empty');

  await page.getByRole('textbox', { name: t('paywall.recoveryCode.label') }).fill('7KQ2-M9XD-4HTB-W31X');
  await restoreButton.click();
  await page.getByText(t('failures.recoveryCodeUnknown')).waitFor();
  await captureScreen('code-unknown');

  await app.evaluateWithServices((services) => (services.purchaseService.delayMs = 600_000));
  await restoreButton.click();
  await captureScreen('code-busy');
});
