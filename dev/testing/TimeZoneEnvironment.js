const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `globalThis.setTimeZone`. Their own process.env is a copy, which Date ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
