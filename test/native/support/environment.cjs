const { testEnvironment } = require('jest-expo/jest-preset')

// Jest gives a worker half a second to exit, and freeing its heap takes longer. A leaked handle still gets the warning.
process.once('beforeExit', () => process.exit())

/** Adds `outside`: the parts that run as plain Node, beyond Jest's sandbox and its Babel. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup()
    const unregister = (await import('tsx/esm/api')).register()
    this.global.outside = (await import('./outside.ts')).outside
    await unregister()
  }
}
