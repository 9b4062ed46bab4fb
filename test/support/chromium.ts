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

/** A test's page lives too briefly to repay V8's optimising compilers, but for its very hottest code. */
const forBriefPages = [
  ...['--invocation-count-for-maglev=5000', '--invocation-count-for-turbofan=20000'],
  ...['--liftoff-only', '--wasm-lazy-validation', '--min-semi-space-size=32'],
]

/** Far less CPU, and unfit for timings. The headless shell builds no window for each test, and nothing imitates a GPU. */
export const thriftyChromium = {
  executablePath:
    process.env.CHROMIUM_PATH ?? which.sync('chromium-headless-shell', { nothrow: true }) ?? executablePath,
  args: ['--disable-gpu', '--disable-software-rasterizer', `--js-flags=${forBriefPages.join(' ')}`],
}
