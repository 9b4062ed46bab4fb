import plugins from 'expo/config-plugins.js'
import assert from 'node:assert/strict'
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs'
import { join, relative } from 'node:path'
import { appFolder, runExpo } from '../support/expoEnvironment'

const { Manifest } = plugins.AndroidConfig

const allowed = {
  // The development client adds the local network, and a build step of its own takes it out of a release.
  ios: [
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'LocalNetwork',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
    'UserTracking',
  ],
  // The calendar library refuses to read without leave to write. Alarms are set again after a reboot.
  android: [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'WRITE_CALENDAR',
  ],
}

const sounds = ['chime.wav', 'timer.wav']

/** Generates the native projects in a copy of the app, and checks how they launch and what they ask of the user. */
export async function checkProjects(folder: string) {
  const copy = join(folder, 'app')
  const generated = ['ios', 'android', 'dist', '.expo']
  cpSync(appFolder, copy, { recursive: true, filter: (path) => !generated.includes(relative(appFolder, path)) })
  symlinkSync(join(appFolder, '../node_modules'), join(folder, 'node_modules'), 'junction')
  runExpo(copy, 'prebuild', '--no-install')

  checkIos(join(copy, 'ios/VisualAssistant'))
  await checkAndroid(join(copy, 'android/app'))
}

function checkIos(project: string) {
  const info = readFileSync(join(project, 'Info.plist'), 'utf8')
  const prompts = [...info.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g)]
  assert.deepEqual(prompts.map(([, name]) => name).sort(), allowed.ios)
  for (const [, name, text] of prompts) assert.doesNotMatch(text, /PRODUCT_NAME/, `${name} has its library's wording`)
  assert.match(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
  assert.doesNotMatch(info, /UIBackgroundModes/)
  for (const sound of sounds) assert.ok(existsSync(join(project, sound)), `iOS lacks ${sound}`)

  // Without a scene, and an app delegate that can start React Native in it, iOS 27 ends the app at launch.
  assert.match(info, /<key>UIApplicationSceneManifest<\/key>[^]*<string>EXExpoAppSceneDelegate<\/string>/)
  assert.match(readFileSync(join(project, 'AppDelegate.swift'), 'utf8'), /ExpoReactNativeFactoryProvider/)

  const entitlements = readFileSync(join(project, 'VisualAssistant.entitlements'), 'utf8')
  assert.deepEqual(entitlements.match(/(?<=<(key|string)>)[^<]+/g), [
    ...['com.apple.developer.applesignin', 'Default'],
    ...['com.apple.developer.associated-domains', 'applinks:relay.example'],
  ])
  console.log(`iOS asks for: ${allowed.ios.join(', ')}`)
}

async function checkAndroid(project: string) {
  const own = await Manifest.readAndroidManifestAsync(join(project, 'src/main/AndroidManifest.xml'))
  // Gradle merges each library's manifest into the app's.
  const { packages } = JSON.parse(readFileSync(join(appFolder, '../package-lock.json'), 'utf8'))
  const libraries = Object.keys(packages)
    .map((library) => join(appFolder, '..', library, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
  const manifests = [own, ...(await Promise.all(libraries.map(Manifest.readAndroidManifestAsync)))]
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $)

  const asked = new Set(entries.map((entry) => entry['android:name']))
  for (const entry of entries) if (entry['tools:node'] === 'remove') asked.delete(entry['android:name'])
  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), allowed.android)
  for (const sound of sounds) assert.ok(existsSync(join(project, 'src/main/res/raw', sound)), `Android lacks ${sound}`)

  const application = Manifest.getMainApplicationOrThrow(own).$
  assert.equal(application['android:allowBackup'], 'false')
  assert.equal(application['android:supportsRtl'], 'false')
  assert.equal(application['android:usesCleartextTraffic'], 'false')
  const links = Manifest.getMainActivityOrThrow(own)['intent-filter']!.find(({ $ }) => $?.['android:autoVerify'])
  assert.deepEqual(
    links?.data?.map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:path']}`),
    ['https://relay.example/sign-in', 'https://relay.example/'],
  )
  console.log(`Android asks for: ${allowed.android.join(', ')}`)
}
