import assert from 'node:assert/strict'
import { execFileSync, spawnSync } from 'node:child_process'
import { appendFileSync, readdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { appFolder, runExpo } from '../support/expoEnvironment'

const entries = { ios: '/app/main.tsx', android: '/app/main.tsx', web: '/app/main.web.tsx' }

/** The app, the contract, libraries, and the few modules that Metro makes up. */
const mayShip = /^\/?(app|contract|node_modules)\/|^__prelude__$|\0/

const packages = createRequire(import.meta.url)
const compilers = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }

/** What a phone ships. Hermes has no compiler for Linux on Arm. */
function compile(bundle: string) {
  if (process.platform === 'linux' && process.arch === 'arm64') return readFileSync(bundle)
  const compiler = join(packages.resolve('hermes-compiler/package.json'), '../hermesc', compilers[process.platform])
  execFileSync(compiler, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', `${bundle}.hbc`, bundle])
  return readFileSync(`${bundle}.hbc`)
}

const launch = (platform: string, bundle: string) =>
  spawnSync(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'launch.ts'), platform, bundle], {
    encoding: 'utf8',
  })

function checkLaunch(platform: string, bundle: string) {
  const { status, stderr } = launch(platform, bundle)
  assert.equal(status, 0, stderr)

  // The same bundle must fail once it uses something that Node has and Hermes lacks.
  appendFileSync(bundle, '\n;[].toSorted()')
  assert.match(launch(platform, bundle).stderr, /toSorted is not a function/)
  console.log(`The ${platform} bundle reaches the sign-in screen without what Hermes lacks.`)
}

const kilobytes = (bytes: Buffer) => Math.round(bytes.length / 1000)

/** Exports the production bundles, reads from their source maps what went into them, and runs the phones'. */
export function checkBundles(folder: string) {
  runExpo(appFolder, 'export', '--platform', 'all', '--source-maps', '--output-dir', folder, '--no-bytecode')

  const sizes = Object.entries(entries).flatMap(([platform, entry]) => {
    const scripts = join(folder, '_expo/static/js', platform)
    const bundles = readdirSync(scripts)
      .filter((name) => !name.endsWith('.map'))
      .map((name) => ({
        name,
        bytes: (platform === 'web' ? readFileSync : compile)(join(scripts, name)),
        sources: JSON.parse(readFileSync(join(scripts, `${name}.map`), 'utf8')).sources as string[],
      }))

    const sources = bundles.flatMap((bundle) => bundle.sources)
    assert.ok(sources.includes(entry), `The ${platform} source maps do not name ${entry}`)
    assert.deepEqual(
      sources.filter((source) => !mayShip.test(source) || /\.test\.tsx?$/.test(source)),
      [],
    )

    if (platform !== 'web') checkLaunch(platform, join(scripts, bundles[0].name))

    return bundles.map(({ name, bytes, sources }) => [
      `${platform} ${name.replace(/-[0-9a-f]{32}/, '')}`,
      { modules: sources.length, kB: kilobytes(bytes), 'kB gzipped': kilobytes(gzipSync(bytes)) },
    ])
  })
  console.table(Object.fromEntries(sizes))
  console.log('No bundle holds anything from dev/, test/, bench/ or relay/.')
}
