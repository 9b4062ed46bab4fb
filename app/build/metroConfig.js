const { getDefaultConfig } = require('expo/metro-config')
const { readdirSync, statSync } = require('node:fs')
const { tmpdir } = require('node:os')
const { dirname, join } = require('node:path')
const publicSettings = require('./publicSettings')

/** Parts of arktype depend on the order in which they run. The navigators can run while the database opens. */
const runWhole = [
  'arktype',
  // Otherwise scrypt would look a module up for each rotation in its innermost loop.
  '@noble/hashes',
  ...['core', 'native', 'native-stack', 'bottom-tabs'].map((name) => `@react-navigation/${name}`),
]

function filesOf(library) {
  const folder = dirname(require.resolve(library))
  return readdirSync(folder, { recursive: true }).map((name) => join(folder, name))
}

module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)

  // Settings are compiled in, but are no part of Metro's own cache key.
  config.cacheVersion = JSON.stringify(publicSettings)

  // Metro cannot write to a cache that another user of this computer made, and would build afresh each time.
  const [shared, uid] = [join(tmpdir(), 'metro-cache'), process.getuid?.() ?? 0]
  if ((statSync(shared, { throwIfNoEntry: false })?.uid ?? uid) !== uid)
    config.cacheStores = config.cacheStores.map((store) => new store.constructor({ root: `${shared}-${uid}` }))

  // A module runs when it is first used, so a start runs only what its first screen needs.
  const blockList = Object.fromEntries(runWhole.flatMap(filesOf).map((file) => [file, true]))
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  })

  config.resolver.assetExts.push('wasm')
  // sqlite-wasm names a file beside it without the "./" that Metro needs.
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === 'sqlite3-worker1.mjs' ? `./${name}` : name, platform)

  return config
}
