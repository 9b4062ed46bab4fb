import { EventEmitter } from 'node:events'

type Answer = 'undetermined' | 'granted' | 'denied' | 'blocked'
export type Guard = 'microphone' | 'calendar' | 'camera' | 'tracking' | 'notifications'

const factorySettings = () => ({
  permissions: {} as Partial<Record<Guard, Answer>>,
  keychain: new Map<string, string>(),
  databases: new Map<string, ReturnType<typeof outside.memoryStorage>>(),
  /** What native code emits: the recogniser's events, and `network`. */
  emitter: new EventEmitter(),
  languages: { locales: ['de-DE', 'en-GB', 'en-US'], installedLocales: ['en-US'] },
  events: [] as object[],
  notifications: new Map<string, { identifier: string; content: object; trigger: object }>(),
  presented: new Set<string>(),
  channels: new Set<string>(),
  /** The notification that launched the app. */
  lastResponse: null as object | null,
  hasGoogleMapsKey: false,
})

/** What the system holds for the app. It outlives a restart of the app, and is reset for each test. */
export const phone = { ...factorySettings(), reset: () => void Object.assign(phone, factorySettings()) }

export async function permission(guard: Guard) {
  const answer = phone.permissions[guard] ?? 'undetermined'
  const status = answer === 'blocked' ? 'denied' : answer
  return { status, granted: answer === 'granted', canAskAgain: answer !== 'blocked', expires: 'never' }
}

/** The user allows whatever they have not refused before. */
export function request(guard: Guard) {
  phone.permissions[guard] ??= 'granted'
  return permission(guard)
}
