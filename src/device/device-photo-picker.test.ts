import * as ImagePicker from 'expo-image-picker';

import { createDevicePhotoPicker } from './device-photo-picker';
import { createEmptyFile, getFile } from './storage-files';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker');

const picker = createDevicePhotoPicker();

function createAsset(name, exif = null) {
  const file = createEmptyFile(`cache/ImagePicker/${name}.heic`);
  file.write(name);
  return { uri: file.uri, exif };
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

test('returns library photos in the order of selection', async () => {
  const assets = [createAsset('first'), createAsset('second')];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  const { photos } = await picker.pickFromLibrary('multiple');

  expect(photos.map(({ path }) => getFile(path).textSync())).toEqual(['first', 'second']);
});

test.each([
  ['single', false],
  ['multiple', true],
])('a %s selection sets allowsMultipleSelection to %s', async (selection, expected) => {
  await picker.pickFromLibrary(selection);

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].allowsMultipleSelection).toBe(expected);
});

test('reports a cancelled picker', async () => {
  expect(await picker.pickFromLibrary('multiple')).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.takePhoto()).toEqual({ status: 'permissionDenied' });
});

test('reports a denied storage permission on Android 9', async () => {
  const error = Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ImagePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await picker.takePhoto()).toEqual({ status: 'permissionDenied' });
});

test.each([
  ['2026:05:17 23:45:10', new Date(2026, 4, 17, 23, 45, 10).toISOString()],
  ['0000:00:00 00:00:00', null],
  ['    :  :     :  :  ', null],
  [undefined, null],
])('converts the EXIF time "%s" to %s', async (exifTime, expected) => {
  const assets = [createAsset('photo', { DateTimeOriginal: exifTime })];
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets });

  expect((await picker.takePhoto()).photos[0].takenAt).toBe(expected);
});

test('recovers a photo that was taken while Android destroyed the activity', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [createAsset('pending')] });

  const [photo] = await picker.recoverPendingPhotos();

  expect(getFile(photo.path).textSync()).toBe('pending');
});

test('recovers no photos without a pending result', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await picker.recoverPendingPhotos()).toEqual([]);
});

test('rejects when the pending result is an error', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_READ_FILE', message: 'Unreadable' });

  await expect(picker.recoverPendingPhotos()).rejects.toThrow('ERR_FAILED_TO_READ_FILE');
});
