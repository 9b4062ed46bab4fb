const { createHash } = require('node:crypto')
const { cpSync, readdirSync, readFileSync } = require('node:fs')
const { join } = require('node:path')
const metroConfig = require('../app/build/metroConfig')

const appFolder = join(__dirname, '../app')
const sha1 = (content) => createHash('sha1').update(content).digest()

// Expo takes the page from a `public` folder inside the project, and refuses a link to another.
cpSync(join(appFolder, 'public'), join(__dirname, 'public'), { recursive: true })

/**
 * For the tests, which have just built the app with no settings. This reads what that build compiled, but for the files
 * that hold a setting, and writes only under keys of its own.
 */
function reusingAppBuild() {
  const config = metroConfig(appFolder)
  const [store] = config.cacheStores
  const ownKey = (key) => Buffer.concat([key, sha1(config.cacheVersion)])
  // A key holds the hash of its file.
  const withSettings = readdirSync(join(appFolder, 'device'), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(join(appFolder, 'device', name)))
    .filter((source) => source.includes('process.env.EXPO_PUBLIC_'))
    .map(sha1)
  const fromApp = (key) => (withSettings.some((hash) => key.includes(hash)) ? null : store.get(key))
  const cache = {
    get: async (key) => (await fromApp(key)) ?? store.get(ownKey(key)),
    set: (key, compiled) => store.set(ownKey(key), compiled),
    clear: () => store.clear(),
  }
  return { ...config, cacheVersion: JSON.stringify({}), cacheStores: [cache] }
}

module.exports = process.env.REUSE_APP_BUILD ? reusingAppBuild() : metroConfig(__dirname)
