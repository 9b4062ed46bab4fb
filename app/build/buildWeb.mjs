import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join, relative, resolve, sep } from 'node:path'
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

/**
 * Expo has the page load whatever its later scripts share, though sign-in needs none of it. Instead the page only names
 * that script and the account's, for `loadAccountScripts`.
 */
async function deferAccountScripts() {
  const scripts = (await filesLike(/\b(__common|OpenAccount)-\w+\.js$/)).map(
    (file) => `/${relative(folder, file).replaceAll(sep, '/')}`,
  )
  const page = await readFile(join(folder, 'index.html'), 'utf8')
  const deferred = page
    .replace(/<script src="[^"]*\/__common-[^>]*><\/script>/, '')
    .replace('</head>', `<meta name="account-scripts" content="${scripts.join(' ')}" /></head>`)
  await writeFile(join(folder, 'index.html'), deferred)
}

const expo = createRequire(import.meta.url).resolve('expo/bin/cli')
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], { stdio: 'inherit' })

// sqlite-wasm names a second worker, which nothing starts.
for (const unused of await filesLike(/sqlite3-worker1-|^metadata\.json$/)) await rm(unused)

await deferAccountScripts()
await writeServiceWorker(folder)
if (!values.uncompressed) await Promise.all((await filesLike(/\.(css|html|js|svg|wasm)$/)).map(compress))
await publishBuild(folder, served)
