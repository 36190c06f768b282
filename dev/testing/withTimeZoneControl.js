/**
 * Extends a Jest environment with the global `setTimeZone(name)`. A test's own `process.env` is a
 * copy, so only the environment can change the time zone of the process. Each file starts in UTC.
 */
module.exports = function withTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.setTimeZone = (name) => {
        process.env.TZ = name;
      };
      this.global.setTimeZone('UTC');
    }
  };
};
