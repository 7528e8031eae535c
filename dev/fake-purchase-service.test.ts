import { createInMemoryDeviceStateStore } from '../test/services/in-memory-device-state-store';
import { FakePurchaseService } from './fake-purchase-service';

test('buy returns the premium transaction', async () => {
  expect(await new FakePurchaseService().buy()).toEqual({
    status: 'purchased',
    transaction: { productId: 'premium', transactionId: 't-001', purchaseDate: '2025-02-03T10:00:00Z' },
  });
});

test('restore finds no purchase after a cancelled buy', async () => {
  const service = new FakePurchaseService();
  service.setNextOutcome('cancelled');
  await service.buy();

  expect(await service.restore()).toEqual({ status: 'notFound' });
});

test('currentEntitlement reports a purchase from an earlier launch', async () => {
  const stateStore = createInMemoryDeviceStateStore();
  await new FakePurchaseService(stateStore).buy();

  expect(await new FakePurchaseService(stateStore).currentEntitlement()).toMatchObject({ status: 'purchased' });
});

test('restore reports an earlier refund', async () => {
  const service = new FakePurchaseService();
  await service.buy();
  service.setNextOutcome('refunded');
  await service.currentEntitlement();

  expect(await service.restore()).toEqual({ status: 'refunded' });
});
