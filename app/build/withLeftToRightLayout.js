const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

/**
 * On an Arabic or Hebrew phone, Android would mirror every view but no drawing, which moves pins off their places and
 * labels off their bars. The app is in English, and turns right-to-left content round by itself.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false'
    return mod
  })
