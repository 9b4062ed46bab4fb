const { testEnvironment } = require('jest-expo/jest-preset')

/** Adds `outside`: the parts that run as plain Node, beyond Jest's sandbox and its Babel. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup()
    const unregister = (await import('tsx/esm/api')).register()
    this.global.outside = (await import('./outside.ts')).outside
    await unregister()
  }
}
