// A Jest environment whose global `setTimeZone(name)` changes the process's time zone.
// Test code cannot do that itself, because Jest gives it a copy of process.env.
const { TestEnvironment } = require('jest-environment-node');

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
