const { getDefaultConfig } = require('expo/metro-config')
const publicSettings = require('./publicSettings')

module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)

  // Settings are compiled in, but are no part of Metro's own cache key.
  config.cacheVersion = JSON.stringify(publicSettings)

  config.resolver.assetExts.push('wasm')
  // sqlite-wasm names a file beside it without the "./" that Metro needs.
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === 'sqlite3-worker1.mjs' ? `./${name}` : name, platform)

  return config
}
