const { TestEnvironment } = require('jest-environment-node');

// A test's process.env is a copy, so only the environment can move the real time zone.
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone('UTC');
  }
};
