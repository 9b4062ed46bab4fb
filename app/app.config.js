const settings = require('./build/publicSettings')

const id = settings.EXPO_PUBLIC_APP_ID || 'app.visualassistant.mobile'
const mapsKey = settings.EXPO_PUBLIC_GOOGLE_MAPS_KEY
const projectId = settings.EXPO_PUBLIC_EAS_PROJECT_ID

const relayUrl = settings.EXPO_PUBLIC_RELAY_URL
const isRelease = ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE)
if (relayUrl ? !/^https?:\/\//.test(relayUrl) || !URL.canParse(relayUrl) : isRelease) {
  throw new Error("Set EXPO_PUBLIC_RELAY_URL to the relay's address, such as https://assistant.example.com")
}
const relay = relayUrl ? new URL(relayUrl) : undefined
/** Both systems verify a link's host over HTTPS before they let it open an app. */
const linkHosts = relay?.protocol === 'https:' ? [relay.hostname] : []

const microphone = 'Visual Assistant listens only while you dictate a question.'

/** expo-notifications brings Firebase Messaging and ShortcutBadger, whose manifests Gradle merges in. */
const pushAndBadgePermissions = [
  'android.permission.READ_APP_BADGE',
  'android.permission.WAKE_LOCK',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Visual Assistant',
  slug: 'visual-assistant',
  version: '1.0.0',
  scheme: 'visualassistant',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/icon.png',
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(mapsKey), ...(projectId && { eas: { projectId } }) },

  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },

  android: {
    package: id,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon/foreground.png',
      monochromeImage: './assets/icon/foreground.png',
      backgroundColor: '#1D5FD6',
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/sign-in', '/'].map((path) => ({ scheme: 'https', host, path })),
    })),
    // Without it, Android may hold a reminder or a timer back to save power.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The template and the libraries ask for these. The app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
      ...pushAndBadgePermissions,
    ],
  },

  web: { output: 'single', lang: 'en', description: 'Ask anything. The answer comes back as a screen.' },

  plugins: [
    './build/withLeftToRightLayout',
    './build/withoutPush',
    'expo-apple-authentication',
    [
      'expo-build-properties',
      {
        // Built with the iOS 27 SDK, an app without the scene life cycle crashes at launch.
        ios: { enableSceneSupport: true },
        // Before Android 10 the camera would need access to all of the phone's storage.
        android: { minSdkVersion: 29, usesCleartextTraffic: relay?.protocol === 'http:' },
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Visual Assistant reads your events to answer questions about your day. It never changes them.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Visual Assistant uses the camera when you take a photo to ask about.',
        photosPermission: 'Visual Assistant sees only the photo that you choose to ask about.',
        microphonePermission: microphone,
      },
    ],
    // expo-audio's plugin is left out: it adds background playback and its permissions, which a timer does not use.
    ['expo-notifications', { sounds: ['./assets/sounds/timer.wav', './assets/sounds/chime.wav'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: microphone,
        speechRecognitionPermission:
          'Visual Assistant turns what you say into text, on this device where your language allows.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icon/splash.png',
        imageWidth: 112,
        backgroundColor: '#F5F5F2',
        dark: { backgroundColor: '#0E0F12' },
      },
    ],
    [
      'expo-tracking-transparency',
      {
        userTrackingPermission: 'This lets us credit the creator whose link brought you here. Nothing else is tracked.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
}
