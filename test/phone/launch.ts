// Runs one production bundle up to the sign-in screen: tsx test/phone/launch.ts PLATFORM BUNDLE
// It has a process of its own, so that anything thrown or rejected fails it, and no timer of the app's outlives it.
import { buildSync } from 'esbuild'
import { readFileSync } from 'node:fs'
import { SourceMap } from 'node:module'
import { createContext, runInContext } from 'node:vm'
import type { NativeView, standIn } from './nativeSide'

const [platform, bundle] = process.argv.slice(2)
const signInControls = ['Email', 'Send link']
let drawn: NativeView[] = []

function fail(error): never {
  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')))
  const trace = String(error?.stack ?? error).replace(/bundle:(\d+):(\d+)/g, (place, line, column) => {
    const entry = map.findEntry(line - 1, column - 1)
    return 'originalSource' in entry ? `${entry.originalSource}:${entry.originalLine + 1}` : place
  })
  console.error(`The ${platform} bundle failed. If it missed an answer from native code, see nativeSide.ts.\n${trace}`)
  process.exit(1)
}

const flatten = (views: NativeView[]): NativeView[] => views.flatMap((view) => [view, ...flatten(view.children)])

function onDraw(views: NativeView[]) {
  drawn = flatten(views)
  if (signInControls.every((name) => drawn.some(({ props }) => props.accessibilityLabel === name)))
    // The screen's effects, and the libraries' timers, run first.
    setTimeout(() => process.exit(0), 1000)
}

process.on('uncaughtException', fail)
setTimeout(
  () => fail(`No sign-in screen. It shows: ${drawn.flatMap(({ props }) => props.text ?? []).join(' ')}`),
  60_000,
)

const phone = createContext({
  setTimeout,
  clearTimeout,
  setInterval,
  clearInterval,
  queueMicrotask,
  TextEncoder,
  atob,
  btoa,
})
const entryPoints = [`${import.meta.dirname}/nativeSide.ts`]
runInContext(
  buildSync({ entryPoints, bundle: true, write: false, globalName: 'nativeSide' }).outputFiles[0].text,
  phone,
)
const setUp: typeof standIn = phone.nativeSide.standIn
setUp(platform, { onDraw, onError: fail })
runInContext(readFileSync(bundle, 'utf8'), phone, { filename: 'bundle', displayErrors: false })
phone.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true })
