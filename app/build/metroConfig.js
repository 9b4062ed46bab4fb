const { getDefaultConfig } = require('expo/metro-config')
const { readdirSync } = require('node:fs')
const { dirname, join } = require('node:path')
const publicSettings = require('./publicSettings')

module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)

  // Settings are compiled in, but are no part of Metro's own cache key.
  config.cacheVersion = JSON.stringify(publicSettings)

  // A module runs when it is first used, so a start runs only what its first screen needs. Parts of arktype depend
  // on the order in which they run.
  const arktype = dirname(require.resolve('arktype'))
  const blockList = Object.fromEntries(readdirSync(arktype).map((name) => [join(arktype, name), true]))
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  })

  config.resolver.assetExts.push('wasm')
  // sqlite-wasm names a file beside it without the "./" that Metro needs.
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === 'sqlite3-worker1.mjs' ? `./${name}` : name, platform)

  return config
}
