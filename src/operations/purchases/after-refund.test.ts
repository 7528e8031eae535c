import { createTestCollection } from '../../../test/builders';
import { createTestLocalizer } from '../../../test/certificate-builders';
import { UNMONITORED } from '../../domain/progress';
import { saveAnimal } from '../animals/save-animal';
import { shareCertificates } from '../export/share-certificates';
import { listTrees } from '../trees/list-trees';
import { refreshEntitlement } from './refresh-entitlement';

async function createRefundedCollection() {
  const collection = await createTestCollection({ animalCount: 7 });
  const clover = await collection.addAnimal('Clover');
  collection.services.purchaseService.setNextOutcome('refunded');
  await refreshEntitlement(collection.services);
  return { ...collection, clover };
}

test('the animals above the limit stay readable', async () => {
  const { services } = await createRefundedCollection();

  expect(await listTrees(services)).toMatchObject([{ animalCount: 8 }]);
});

test('an animal above the limit stays editable', async () => {
  const { services, clover } = await createRefundedCollection();

  expect(await saveAnimal(services, clover.id, { ...clover, name: 'Hazel' })).toMatchObject({ name: 'Hazel' });
});

test('an animal above the limit stays exportable', async () => {
  const { services, clover } = await createRefundedCollection();

  await shareCertificates(services, UNMONITORED, createTestLocalizer(), { animalIds: [clover.id], title: 'Clover' });

  expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Clover.pdf' }]);
});

test('a new animal follows the free limit', async () => {
  const { addAnimal } = await createRefundedCollection();

  await expect(addAnimal('Barley')).rejects.toMatchObject({ failure: { code: 'limitReached', limitKind: 'animals' } });
});
