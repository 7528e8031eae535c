import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';
import sharp from 'sharp';

import { expo as appConfig } from '../app.json';
import { generateNativeConfig, listAndroidLibraryDirectories } from './native-config';

const USAGE_DESCRIPTION_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const LOCALES = ['en', 'de', 'fr', 'es', 'it', 'pt-BR', 'nl'];

const { android, ios } = generateNativeConfig();

function listPermissions({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    maxSdkVersion: $['android:maxSdkVersion'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

function readLibraryManifests() {
  const paths = listAndroidLibraryDirectories().map((directory) => join(directory, 'src/main/AndroidManifest.xml'));
  return Promise.all(paths.filter(existsSync).map((path) => XML.readXMLAsync({ path })));
}

/** Applies the rule of Gradle's manifest merger: every declared permission, except those marked as removed. */
function mergePermissionNames(manifests) {
  const permissions = manifests.flatMap(listPermissions);
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const names = new Set(permissions.map(({ name }) => name));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

describe('Android', () => {
  test('the merged manifest requests only the permissions that the app uses', async () => {
    const libraryManifests = await readLibraryManifests();

    expect(mergePermissionNames([android.manifest, ...libraryManifests])).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the storage permission for the camera ends with Android 9', () => {
    const permissions = listPermissions(android.manifest).filter(({ name }) => name.endsWith('WRITE_EXTERNAL_STORAGE'));

    expect(permissions).toMatchObject([{ maxSdkVersion: '28' }]);
  });

  test.each([
    ['colors', '#1F5740'],
    ['colorsNight', '#86CDA8'],
  ])('%s gives system dialogs the accent colour %s', (resourceName, color) => {
    expect(android[resourceName].resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: color });
  });

  test('reminders use the notification icon', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  test('the notification icon has transparency, from which Android takes its shape', async () => {
    const [, { icon }] = appConfig.plugins.find(([name]) => name === 'expo-notifications');

    const { isOpaque } = await sharp(join(__dirname, '..', icon)).stats();

    expect(isOpaque).toBe(false);
  });
});

describe('iOS', () => {
  test('the app has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('the app has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('Info.plist describes only the permissions that the app uses', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('Info.plist declares the seven languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LOCALES);
  });

  test.each(USAGE_DESCRIPTION_KEYS)('%s has a distinct text in each language', (key) => {
    const texts = LOCALES.map((locale) => appConfig.locales[locale].ios[key]).filter(Boolean);

    expect(new Set(texts).size).toBe(7);
  });
});
