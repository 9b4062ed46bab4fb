import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { parseArgs, promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { publishBuild } from './publishBuild.mjs'
import { writeServiceWorker } from './writeServiceWorker.mjs'

const { values } = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist' }, uncompressed: { type: 'boolean' } },
})
const served = resolve(values['output-dir'])
// Expo empties its folder first, and a relay may be serving the last build.
const folder = await mkdtemp(join(tmpdir(), 'web-build-'))
process.on('exit', () => rmSync(folder, { recursive: true, force: true }))

const filesLike = async (pattern) =>
  (await readdir(folder, { recursive: true })).filter((name) => pattern.test(name)).map((name) => join(folder, name))

async function compress(file) {
  const bytes = await readFile(file)
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }))
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes))
}

const expo = createRequire(import.meta.url).resolve('expo/bin/cli')
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], { stdio: 'inherit' })

// sqlite-wasm names a second worker, which nothing starts.
for (const unused of await filesLike(/sqlite3-worker1-|^metadata\.json$/)) await rm(unused)

await writeServiceWorker(folder)
if (!values.uncompressed) await Promise.all((await filesLike(/\.(css|html|js|svg|wasm)$/)).map(compress))
await publishBuild(folder, served)
