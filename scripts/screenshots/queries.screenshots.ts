import { test } from './screenshot-test';

const SAMPLE = { hasSample: true, hasPremium: true };

const ROUTES_BY_SCREEN = {
  list: '/',
  breeding: '/breeding',
  detail: '/animal/sample-clover',
  pedigree: '/pedigree/sample-clover',
  plan: '/plan/sample-plan-pregnant',
  mates: '/mates/sample-clover',
  edit: '/animal-edit?animalId=sample-clover',
};

test('loading states', async ({ app, page, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/trees' });
  await app.evaluateWithServices(({ database }) => {
    Object.assign(database, { runQuery: () => new Promise(() => undefined) });
  });
  for (const [screenName, route] of Object.entries(ROUTES_BY_SCREEN)) {
    await app.pushRoute(route);
    await page.getByRole('progressbar').last().waitFor();
    await captureScreen(`${screenName}-loading`);
  }
});

test('error states', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ ...SAMPLE, route: '/trees' });
  await app.evaluateWithServices(({ database }) => {
    Object.assign(database, { runQuery: () => Promise.reject(new Error('disk I/O error')) });
  });
  for (const [screenName, route] of Object.entries(ROUTES_BY_SCREEN)) {
    await app.pushRoute(route);
    await page
      .getByRole('button', { name: t('common.retry') })
      .last()
      .waitFor();
    await captureScreen(`${screenName}-error`);
  }
});
