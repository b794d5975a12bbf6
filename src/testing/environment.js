const { testEnvironment } = require('jest-expo/jest-preset')

/** Adds `setZone`. A test's own `process.env` is a copy that `Date` ignores. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup()
    this.global.setZone = (zone) => {
      process.env.TZ = zone
    }
  }

  handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_start')
      process.env.TZ = 'Europe/Berlin'
  }
}
