import { shareAsync } from 'expo-sharing';

import { createDeviceShareSheet } from './device-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the encoded file URI with its MIME type', async () => {
  await createDeviceShareSheet().shareFile('cache/Doe #12.pdf', 'pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/Doe%20%2312.pdf', { mimeType: 'application/pdf' });
});
