const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { default: plist } = require('@expo/plist');

function checkIosProject({ projectRoot, runAutolinking }) {
  const readFile = (name) => fs.readFileSync(path.join(projectRoot, 'ios/Boxback', name), 'utf8');
  // The copy has the prototype that deepEqual expects.
  const readPlist = (name) => structuredClone(plist.parse(readFile(name)));
  const info = readPlist('Info.plist');
  const privacy = readPlist('PrivacyInfo.xcprivacy');

  test('iOS: autolinking finds the cloud drive module', () => {
    const { modules } = runAutolinking('resolve', 'apple');
    const cloudDrive = modules.find(({ packageName }) => packageName === 'cloud-drive');
    assert.equal(cloudDrive.pods[0].podName, 'CloudDrive');
    assert.equal(cloudDrive.modules[0].class, 'CloudDriveModule');
  });

  test('iOS: the entitlements are those of iCloud Drive, without aps-environment', () => {
    const containerIds = [`iCloud.${require('../../app.json').expo.ios.bundleIdentifier}`];
    assert.deepEqual(readPlist('Boxback.entitlements'), {
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': containerIds,
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': containerIds,
    });
  });

  test('iOS: there is no background mode', () => {
    assert.equal(info.UIBackgroundModes, undefined);
  });

  test('iOS: only the camera and the photo library have a usage description', () => {
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('iOS: no usage description is a library default', () => {
    assert.doesNotMatch(readFile('Info.plist'), /Allow \$\(PRODUCT_NAME\)/);
  });

  test('iOS: the privacy manifest declares no tracking and no collected data', () => {
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.deepEqual(privacy.NSPrivacyTrackingDomains, []);
    assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  });

  test('iOS: the privacy manifest covers each required-reason API in use', () => {
    const apiTypes = privacy.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
    assert.deepEqual(apiTypes.sort(), [
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ]);
  });

  test('iOS: device backups include AsyncStorage', () => {
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
  });

  test('iOS: over-the-air updates are off', () => {
    assert.equal(readPlist('Supporting/Expo.plist').EXUpdatesEnabled, false);
  });

  test('iOS: an iPad gets all four orientations and split view', () => {
    assert.match(readFile('../Boxback.xcodeproj/project.pbxproj'), /DEVICE_FAMILY = "1,2"/);
    assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
    assert.equal(info.UIRequiresFullScreen, false);
  });

  test('iOS: appearance and layout direction follow the device', () => {
    assert.equal(info.UIUserInterfaceStyle, 'Automatic');
    assert.equal(info.ExpoLocalization_supportsRTL, true);
  });

  test('iOS: the splash screen has a dark image', () => {
    assert.match(readFile('Images.xcassets/SplashScreenLogo.imageset/Contents.json'), /"dark"/);
  });
}

module.exports = { checkIosProject };
