import { defineConfig } from '@playwright/test'
import { availableParallelism } from 'node:os'
import { thriftyChromium } from './test/support/chromium'

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism(),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: thriftyChromium,
    viewport: { width: 412, height: 892 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // Only the tests of a cold start offline need the worker, and filling its cache is slow.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
