const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { XML } = require('expo/config-plugins');
const { PHOTO_DIRECTORY } = require('../../src/constants/records');

const RELEASE_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// Maven artifacts are not in node_modules, so these stand in for their manifests.
const MAVEN_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.READ_APP_BADGE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const getName = (element) => element.$['android:name'];
const isRemoval = (element) => element.$['tools:node'] === 'remove';

/** Returns the sorted names of the permissions that remain after the manifests are merged. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removedNames = elements.filter(isRemoval).map(getName);
  const names = new Set([...elements.map(getName), ...MAVEN_PERMISSIONS]);
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

async function readManifest(sourceSetDirectory) {
  const manifestPath = path.join(sourceSetDirectory, 'AndroidManifest.xml');
  const { manifest } = await XML.readXMLAsync({ path: manifestPath, fallback: '<manifest />' });
  return manifest;
}

function checkAndroidProject({ projectRoot, runAutolinking }) {
  const sourceRoot = path.join(projectRoot, 'android/app/src');
  const readFile = (name) => fs.readFileSync(path.join(sourceRoot, name), 'utf8');
  const readAppManifest = (sourceSet) => readManifest(path.join(sourceRoot, sourceSet));
  const readApplication = async () => (await readAppManifest('main')).application[0];
  const gradleProperties = readFile('../../gradle.properties');
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects }) => projects,
  );

  function readLibraryManifests() {
    const { dependencies } = runAutolinking('react-native-config', 'android');
    const projects = Object.values(dependencies).map(({ platforms }) => platforms.android);
    return Promise.all(
      [...expoProjects, ...projects].map(({ sourceDir }) =>
        readManifest(path.join(sourceDir, 'src/main')),
      ),
    );
  }

  async function getRemovedComponents() {
    const { service, receiver, provider } = await readApplication();
    return [...service, ...receiver, ...provider].filter(isRemoval).map(getName);
  }

  /** Follows the application's `attribute` to its XML resource. */
  async function readBackupRules(attribute) {
    const resourceName = (await readApplication()).$[attribute].replace('@', '');
    return XML.parseXMLAsync(readFile(`main/res/${resourceName}.xml`));
  }

  const getIncludes = (section) => section.include.map(({ $ }) => `${$.domain}/${$.path}`);

  test('Android: autolinking finds the cloud drive module', () => {
    const { modules } = expoProjects.find(({ name }) => name === 'cloud-drive');
    assert.equal(modules[0].classifier, 'app.boxback.clouddrive.CloudDriveModule');
  });

  test('Android: a release build has only the permissions in use, without INTERNET', async () => {
    const manifests = [
      await readAppManifest('release'),
      await readAppManifest('main'),
      ...(await readLibraryManifests()),
    ];
    assert.deepEqual(mergePermissions(manifests), RELEASE_PERMISSIONS);
  });

  test('Android: a debug build keeps INTERNET', async () => {
    const manifests = [await readAppManifest('debug'), await readAppManifest('main')];
    assert.ok(mergePermissions(manifests).includes('android.permission.INTERNET'));
  });

  test('Android: WRITE_EXTERNAL_STORAGE ends at API level 28', async () => {
    const permissions = (await readAppManifest('main'))['uses-permission'];
    const { $ } = permissions.find((element) =>
      getName(element).endsWith('WRITE_EXTERNAL_STORAGE'),
    );
    assert.equal($['android:maxSdkVersion'], '28');
    assert.equal($['tools:replace'], 'android:maxSdkVersion');
  });

  test('Android: the DataTransport and Firebase components are removed, and no other', async () => {
    const classNames = (await getRemovedComponents()).map((name) => name.split('.').at(-1));
    assert.deepEqual(classNames.sort(), [
      'AlarmManagerSchedulerBroadcastReceiver',
      'ComponentDiscoveryService',
      'ExpoFirebaseMessagingService',
      'FirebaseInitProvider',
      'FirebaseInstanceIdReceiver',
      'FirebaseMessagingService',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test('Android: the scanner uses the bundled ML Kit model, which needs no download', () => {
    const { sourceDir } = expoProjects.find(({ name }) => name === 'expo-camera');
    const buildScript = fs.readFileSync(path.join(sourceDir, 'build.gradle'), 'utf8');
    assert.match(buildScript, /com\.google\.mlkit:barcode-scanning:/);
    assert.doesNotMatch(gradleProperties, /barcode-scanner-enabled=false/);
  });

  test('Android: AsyncStorage may grow to 512 MB', () => {
    assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=512$/m);
  });

  test('Android: Auto Backup is on', async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'true');
  });

  test('Android: before version 12, a backup holds the database and no photo', async () => {
    const rules = await readBackupRules('android:fullBackupContent');
    assert.deepEqual(getIncludes(rules['full-backup-content']), ['database/.']);
  });

  test('Android: from version 12, only a device transfer holds the photos', async () => {
    const rules = (await readBackupRules('android:dataExtractionRules'))['data-extraction-rules'];
    assert.deepEqual(getIncludes(rules['cloud-backup'][0]), ['database/.']);
    assert.deepEqual(getIncludes(rules['device-transfer'][0]), [
      'database/.',
      `file/${PHOTO_DIRECTORY}`,
    ]);
  });

  test('Android: over-the-air updates are off', () => {
    assert.match(readFile('main/AndroidManifest.xml'), /updates\.ENABLED" android:value="false"/);
  });

  test('Android: orientation, appearance and layout direction follow the device', async () => {
    const application = await readApplication();
    assert.equal(application.activity[0].$['android:screenOrientation'], 'unspecified');
    assert.match(readFile('main/res/values/strings.xml'), /user_interface_style"[^>]*>automatic</);
    assert.equal(application.$['android:supportsRtl'], 'true');
  });

  test('Android: the splash screen and the accent have dark colors', () => {
    const nightColors = readFile('main/res/values-night/colors.xml');
    assert.match(nightColors, /"splashscreen_background"/);
    assert.match(nightColors, /"colorAccent"/);
  });
}

module.exports = { checkAndroidProject };
