import { getDocumentAsync } from 'expo-document-picker';

import { createDeviceDocumentPicker } from './device-document-picker';
import { createEmptyFile } from './storage-files';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns a cached copy under the original file name', async () => {
  const { uri } = createEmptyFile('cache/Inbox/Würfe.csv');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Würfe.csv' }] });

  expect(await createDeviceDocumentPicker().pickDocument()).toEqual({
    fileName: 'Würfe.csv',
    path: 'cache/picked/uuid',
  });
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceDocumentPicker().pickDocument()).toBeNull();
});
