import which from 'which'

const candidates = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

const executablePath =
  process.env.CHROMIUM_PATH ?? candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')

/** Playwright's launch options for the installed Chromium. */
export const chromium = { executablePath }
