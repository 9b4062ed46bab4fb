const withoutSettings = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'))

/** Runs Expo's commands with none of the user's settings, and with no network. */
export const expoEnvironment = (settings: Record<string, string> = {}) => ({
  ...Object.fromEntries(withoutSettings),
  EXPO_NO_DOTENV: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...settings,
})
