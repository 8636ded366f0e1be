const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: __dirname,
  outputDir: `../../${baseConfig.outputDir}`,
};
