const { TestEnvironment } = require('jest-environment-node');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Exposes the real `process.env.TZ`; inside a test file, `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.hostEnvironment = process.env;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = initialTimeZone;
  }
};
