const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

/** Permissions that libraries declare for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  // React Native's debug overlay.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system's photo and document pickers need no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  // `performAndroidHapticsAsync` needs no permission.
  'android.permission.VIBRATE',
  // Remote images in expo-image.
  'android.permission.ACCESS_NETWORK_STATE',
  // androidx.biometric, a dependency of expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Firebase Messaging and the Play install referrer, dependencies of expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const ANDROID_9_API_LEVEL = '28';

/** Up to Android 9, expo-image-picker does not open the camera without WRITE_EXTERNAL_STORAGE. */
function limitStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permissions = manifestConfig.modResults.manifest['uses-permission'];
    const permission = permissions.find(({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE');
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return manifestConfig;
  });
}

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** Must be the first plugin in app.json, because Expo applies the plugins' modifications in reverse order. */
function withMinimalPermissions(config) {
  return withPlugins(config, [
    limitStoragePermission,
    removePushEntitlement,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
  ]);
}

module.exports = withMinimalPermissions;
