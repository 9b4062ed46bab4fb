// The native app is built from `app`; this project only serves other JavaScript to it.
const { icon, plugins, ios, android, ...config } = require('../app/app.config')

module.exports = { ...config, ios: { bundleIdentifier: ios.bundleIdentifier }, android: { package: android.package } }
