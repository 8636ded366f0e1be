// Generates the native projects in a temporary directory and checks their configuration.
// It needs neither a network nor a native SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { checkAndroidProject } = require('./prebuild/checkAndroidProject');
const { checkIosProject } = require('./prebuild/checkIosProject');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const INPUT_PATHS = ['app.json', 'package.json', 'modules', 'plugins', 'src/images'];

const projectRoot = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'boxback-prebuild-')));
process.on('exit', () => fs.rmSync(projectRoot, { recursive: true }));

function runNodeScript(scriptId, parameters) {
  return execFileSync(process.execPath, [require.resolve(scriptId), ...parameters], {
    cwd: projectRoot,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function runAutolinking(command, platform) {
  const parameters = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeScript('expo/bin/autolinking', parameters));
}

for (const inputPath of INPUT_PATHS) {
  fs.cpSync(path.join(REPOSITORY_ROOT, inputPath), path.join(projectRoot, inputPath), {
    recursive: true,
  });
}
fs.symlinkSync(
  path.join(REPOSITORY_ROOT, 'node_modules'),
  path.join(projectRoot, 'node_modules'),
  'junction',
);
runNodeScript('expo/bin/cli', ['prebuild', '--no-install']);

checkAndroidProject({ projectRoot, runAutolinking });
checkIosProject({ projectRoot, runAutolinking });
