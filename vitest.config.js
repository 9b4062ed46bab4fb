import { defineConfig } from 'vitest/config'

export default defineConfig({
  // The tests read no `.env` but for DATABASE_URL, which `createTestDatabase` looks up.
  envDir: false,
  test: {
    include: ['{app,bench,contract,dev,relay,test}/**/*.test.ts'],
    // No test mocks a module, and loading them all again for each file would take most of the time.
    isolate: false,
    setupFiles: ['test/support/setup.ts'],
    unstubEnvs: true,
    // This only ends a test that hangs. The property tests take many seconds on a busy machine.
    testTimeout: process.env.FUZZ_SECONDS ? 0 : 120_000,
    hookTimeout: 60_000,
  },
})
