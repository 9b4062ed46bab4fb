require('./build/publicSettings')

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Visual Assistant',
  slug: 'visual-assistant',
  version: '1.0.0',
  scheme: 'visualassistant',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  web: { output: 'single', lang: 'en', description: 'Ask anything. The answer comes back as a screen.' },
}
