const { testEnvironment } = require('jest-expo/jest-preset')

/** Adds `outside`: the parts that run as plain Node, beyond Jest's sandbox and its Babel. */
module.exports = class extends require(testEnvironment) {
  timers = []

  async setup() {
    await super.setup()
    this.global.setTimeout = (...call) => {
      this.timers.push(setTimeout(...call))
      return this.timers.at(-1)
    }
    const unregister = (await import('tsx/esm/api')).register()
    this.global.outside = (await import('./outside.ts')).outside
    await unregister()
  }

  /** An app's timers, such as a toast's, end with its process. Here that goes on to the next file. */
  async teardown() {
    this.timers.forEach(clearTimeout)
    await super.teardown()
  }
}
