import { defineConfig } from 'vitest/config'

export default defineConfig({
  // The tests read no `.env` but for DATABASE_URL, which `createTestDatabase` looks up.
  envDir: false,
  test: {
    include: ['{app,bench,contract,dev,relay,test}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
})
