// Bundles an entry file that imports src/ and runs it in Node.
// Usage: node scripts/runBundled.js ENTRY_PATH [NODE_OPTION...]
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const esbuild = require('esbuild');

/** Returns the exit code of the bundled `entryPath`, run with `nodeOptions`. */
function runBundled(entryPath, nodeOptions) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'boxback-'));
  const outputPath = path.join(outputDirectory, 'bundle.js');
  try {
    esbuild.buildSync({
      entryPoints: [entryPath],
      outfile: outputPath,
      bundle: true,
      platform: 'node',
      define: { 'process.env.NODE_ENV': '"production"' },
    });
    const result = spawnSync(process.execPath, [...nodeOptions, outputPath], { stdio: 'inherit' });
    return result.status ?? 1;
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

if (require.main === module) {
  const [entryPath, ...nodeOptions] = process.argv.slice(2);
  process.exitCode = runBundled(entryPath, nodeOptions);
}

module.exports = { runBundled };
