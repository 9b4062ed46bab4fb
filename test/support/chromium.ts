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

/**
 * The same engine for little more than half the CPU, and so unfit for timings. The headless shell builds no window for
 * each test, nothing imitates a GPU, and a page lives too briefly to repay V8's optimising compilers.
 */
export const thriftyChromium = {
  executablePath:
    process.env.CHROMIUM_PATH ?? which.sync('chromium-headless-shell', { nothrow: true }) ?? executablePath,
  args: [
    '--disable-gpu',
    '--disable-software-rasterizer',
    '--js-flags=--max-opt=1 --liftoff-only --wasm-lazy-validation --min-semi-space-size=32',
  ],
}
