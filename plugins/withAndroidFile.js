const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` to `relativePath` under android/app/src. */
module.exports = function withAndroidFile(appConfig, { relativePath, contents }) {
  return withDangerousMod(appConfig, [
    'android',
    async (config) => {
      const filePath = path.join(config.modRequest.platformProjectRoot, 'app/src', relativePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, contents);
      return config;
    },
  ]);
};
