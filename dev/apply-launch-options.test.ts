import { hasPremium } from '../src/operations/premium/entitlement';
import { startApp } from '../src/operations/startup/start-app';
import { listTrees } from '../src/operations/trees/list-trees';
import { createTestServices, disposeTestServices } from '../test/services/create-test-services';
import { applyLaunchOptions } from './apply-launch-options';
import { parseLaunchOptions } from './launch-options';

afterEach(disposeTestServices);

async function launchApp(queryString, services = createTestServices()) {
  await applyLaunchOptions(services, parseLaunchOptions(queryString));
  await startApp(services);
  return services;
}

test('a launch without options has no trees', async () => {
  expect(await listTrees(await launchApp(''))).toEqual([]);
});

test('a second launch with "sample" adds no further trees', async () => {
  const services = await launchApp('sample');

  await launchApp('sample', services);

  expect(await listTrees(services)).toHaveLength(3);
});

test('"premium" grants the entitlement', async () => {
  expect(await hasPremium(await launchApp('premium'))).toBe(true);
});

test('"purchase" sets the result of every buy', async () => {
  const { purchaseService } = await launchApp('purchase=refused');
  await purchaseService.buy();

  expect(await purchaseService.buy()).toEqual({ status: 'refused' });
});

test('an unknown "purchase" value is rejected', () => {
  expect(() => parseLaunchOptions('purchase=declined')).toThrow('declined');
});
