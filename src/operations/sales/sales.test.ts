import { createTestCollection, GERMAN_LOCALE } from '../../../test/builders';
import { getSale } from './get-sale';
import { saveSaleDetails } from './save-sale-details';
import { setSaleStatus } from './set-sale-status';

const DETAILS = { priceText: '1.250,50', currency: 'EUR', buyerNote: ' Maya ', saleDate: '2026-01-05' };
const OFFER_TIME = '2026-03-01T09:00:00.000Z';
const CURRENT_TIME = '2026-04-01T09:00:00.000Z';

async function createAvailableAnimal() {
  const { services, addAnimal } = await createTestCollection({ deviceLocale: GERMAN_LOCALE });
  const { id } = await addAnimal('Acorn');
  services.clock.setCurrentTime(new Date(OFFER_TIME));
  await setSaleStatus(services, [id], 'available');
  services.clock.setCurrentTime(new Date(CURRENT_TIME));
  return { services, addAnimal, id };
}

test('a new animal is not for sale, in the currency of the device', async () => {
  const { services, addAnimal } = await createTestCollection({ deviceLocale: { currencyCode: 'CHF' } });
  const { id } = await addAnimal('Acorn');

  expect(await getSale(services, id)).toMatchObject({ status: 'not_for_sale', currency: 'CHF', priceMinor: null });
});

test('a status change sets statusChangedAt', async () => {
  const { services, id } = await createAvailableAnimal();

  await setSaleStatus(services, [id], 'sold');

  expect(await getSale(services, id)).toMatchObject({ status: 'sold', statusChangedAt: CURRENT_TIME });
});

test('setting the same status keeps statusChangedAt', async () => {
  const { services, id } = await createAvailableAnimal();

  await setSaleStatus(services, [id], 'available');

  expect((await getSale(services, id)).statusChangedAt).toBe(OFFER_TIME);
});

test('a status change keeps the details', async () => {
  const { services, id } = await createAvailableAnimal();
  await saveSaleDetails(services, id, { ...DETAILS, currency: 'GBP' });

  await setSaleStatus(services, [id], 'not_for_sale');

  expect(await getSale(services, id)).toMatchObject({ priceMinor: 125050, currency: 'GBP', buyerNote: 'Maya' });
});

test('sets the status of every stored animal in the selection', async () => {
  const { services, addAnimal, id } = await createAvailableAnimal();
  const { id: otherId } = await addAnimal('Damson');

  await setSaleStatus(services, [id, 'deleted', otherId], 'reserved');

  const sales = [await getSale(services, id), await getSale(services, otherId)];
  expect(sales.map(({ status }) => status)).toEqual(['reserved', 'reserved']);
});

test('saving details keeps the status', async () => {
  const { services, id } = await createAvailableAnimal();

  await saveSaleDetails(services, id, DETAILS);

  expect(await getSale(services, id)).toMatchObject({ status: 'available', statusChangedAt: OFFER_TIME });
});

test('blank price text clears the price', async () => {
  const { services, id } = await createAvailableAnimal();
  await saveSaleDetails(services, id, DETAILS);

  await saveSaleDetails(services, id, { ...DETAILS, priceText: ' ' });

  expect((await getSale(services, id)).priceMinor).toBeNull();
});

test.each([
  [{ priceText: 'ask' }, 'priceText', { code: 'invalidPrice', currency: 'EUR', example: '45,50' }],
  [{ currency: 'JPY' }, 'priceText', { code: 'invalidPrice', currency: 'JPY', example: '4550' }],
  [{ currency: 'XYZ' }, 'currency', { code: 'invalidValue' }],
  [{ saleDate: '2026-04-03' }, 'saleDate', { code: 'dateInFuture' }],
  [{ saleDate: '2026' }, 'saleDate', { code: 'incompleteDate' }],
])('rejects %j', async (changes, field, failure) => {
  const { services, id } = await createAvailableAnimal();

  await expect(saveSaleDetails(services, id, { ...DETAILS, ...changes })).rejects.toMatchObject({
    issues: [{ field, failure }],
  });
});
