// Exports the iOS and Android production bundles, prints their sizes and checks what they hold.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev|test|node_modules\/(react-native-web|zxing-wasm|idb-keyval))\//;
const EXPECTED_FONT_COUNT = 2;

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--source-maps',
      ...platformOptions,
      ...bytecodeOptions,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

const readJson = (relativePath) =>
  JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
const getByteCount = (relativePath) => fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

function checkBundle(platform, { bundle, assets }) {
  const { sources } = readJson(`${bundle}.map`);
  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle holds development code`,
  );
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  assert.equal(fontCount, EXPECTED_FONT_COUNT, `The ${platform} bundle has ${fontCount} fonts`);

  const assetByteCount = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  console.log(
    `${platform}: ${sources.length} modules, bundle ${formatMegabytes(getByteCount(bundle))}, ` +
      `assets ${formatMegabytes(assetByteCount)}, no development code`,
  );
}

exportBundles();
const { fileMetadata } = readJson('metadata.json');
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform]));
