import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { appFolder, runExpo } from './runExpo'

const entries = { ios: '/app/main.tsx', android: '/app/main.tsx', web: '/app/main.web.tsx' }

/** The app, the contract, libraries, and the few modules that Metro makes up. */
const mayShip = /^\/?(app|contract|node_modules)\/|^__prelude__$|\0/

/** Hermes has no compiler for Linux on Arm. */
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []

const kilobytes = (bytes: Buffer) => Math.round(bytes.length / 1000)

/** Exports the production bundles, and reads from their source maps what went into them. */
export function checkBundles(folder: string) {
  runExpo(appFolder, 'export', '--platform', 'all', '--source-maps', '--output-dir', folder, ...bytecode)

  const sizes = Object.entries(entries).flatMap(([platform, entry]) => {
    const scripts = join(folder, '_expo/static/js', platform)
    const bundles = readdirSync(scripts)
      .filter((name) => !name.endsWith('.map'))
      .map((name) => ({
        name,
        bytes: readFileSync(join(scripts, name)),
        sources: JSON.parse(readFileSync(join(scripts, `${name}.map`), 'utf8')).sources as string[],
      }))

    const sources = bundles.flatMap((bundle) => bundle.sources)
    assert.ok(sources.includes(entry), `The ${platform} source maps do not name ${entry}`)
    assert.deepEqual(
      sources.filter((source) => !mayShip.test(source) || /\.test\.tsx?$/.test(source)),
      [],
    )

    return bundles.map(({ name, bytes, sources }) => [
      `${platform} ${name.replace(/-[0-9a-f]{32}/, '')}`,
      { modules: sources.length, kB: kilobytes(bytes), 'kB gzipped': kilobytes(gzipSync(bytes)) },
    ])
  })
  console.table(Object.fromEntries(sizes))
  console.log('No bundle holds anything from dev/, test/, bench/ or relay/.')
}
