const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const UNUSED_PERMISSIONS = [
  // Expo's template and expo-* packages
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
  // Firebase Messaging (expo-notifications), DataTransport (expo-camera) and Glide (expo-image)
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer (expo-application, which expo-notifications depends on)
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger (expo-notifications)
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

// Only the release build type merges this manifest. Debug builds need the network for Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** expo-image-picker refuses to open the camera without this permission below API level 29. */
function withLegacyStoragePermission(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const permission = config.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = '28';
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return config;
  });
}

/** Removes the Android permissions that libraries add and that Boxback does not use. */
module.exports = function withMinimalPermissions(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    [withAndroidFile, { relativePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST }],
    withLegacyStoragePermission,
  ]);
};
