const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = Number(process.env.PREVIEW_PORT ?? 8190);
const baseURL = `http://localhost:${port}`;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: __dirname,
    // The first request for the bundle builds it.
    url: `${baseURL}/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    env: { CI: '1' },
    timeout: 600_000,
  },
});
