import { test } from './screenshot-test';

test.use({ expectedErrorPattern: /Invalid time value/ });

test('start-up failure', async ({ app, captureScreen }) => {
  await app.openApp({
    beforeStart: ({ sqliteDriver }) =>
      Object.assign(sqliteDriver, {
        openConnection: () => Promise.reject(new Error('database disk image is malformed')),
      }),
  });
  await captureScreen('startup-failure');
});

test('error boundary', async ({ app, captureScreen }) => {
  await app.openApp({
    beforeStart: ({ clock }) => Object.assign(clock, { getCurrentTime: () => new Date(NaN) }),
  });
  await captureScreen('error');
});

test('unknown link', async ({ app, captureScreen }) => {
  await app.openApp({ hasSample: true, route: '/no-such-route' });
  await captureScreen('not-found');
});

test('no tree', async ({ app, captureScreen }) => {
  await app.openApp({
    hasSample: true,
    beforeStart: ({ database }) => database.runQuery((session) => session.run('DELETE FROM trees')),
  });
  await captureScreen('no-tree');
});
