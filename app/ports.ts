import type { AppleCredential, Referral } from '@va/contract/account'
import type { Day } from '@va/contract/day'
import type { ComponentType } from '@va/contract/kit'
import type { Pin } from '@va/contract/kit/map'
import type { FunctionComponent } from 'react'

export type Unsubscribe = () => void

/** `denied` can be asked again; `blocked` only changes in the system's settings; `unavailable` never does. */
export type Permission = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'unavailable'

export type Guarded = {
  permission: () => Promise<Permission>
  requestPermission: () => Promise<Permission>
}

export type SqlValue = string | number | null

export type SqlConnection = {
  /** Runs one statement. Each row is its values in column order. */
  query: (sql: string, params?: SqlValue[]) => Promise<SqlValue[][]>
  /** Runs `work` with the room that was set aside for deleting on a full disk. */
  withReserve?: <Result>(work: () => Promise<Result>) => Promise<Result>
}

/** A flat folder. Store names, never URIs: a phone moves the app's folder between launches. */
export type Files = {
  write: (name: string, bytes: Uint8Array) => Promise<void>
  read: (name: string) => Promise<Uint8Array | undefined>
  /** An address that `Image` can show during this launch. */
  uri: (name: string) => Promise<string | undefined>
  list: () => Promise<string[]>
  remove: (name: string) => Promise<void>
}

export type AccountStorage = {
  sql: SqlConnection
  files: Files
  close: () => Promise<void>
  /** Closes, then removes the database and the folder. */
  erase: () => Promise<void>
}

/** A few small values that belong to the install and not to an account, the session among them. */
export type SecureStore = {
  get: (key: string) => Promise<string | undefined>
  set: (key: string, value: string) => Promise<void>
  remove: (key: string) => Promise<void>
  /** Tells of a change that another browser tab made, for as long as the page lives. */
  onChange?: (listener: () => void) => void
}

export type SpeechEnd = 'stopped' | 'interrupted' | 'not_allowed' | 'failed'

export type SpeechEvent =
  /** The utterance so far. After `isFinal`, or after a pause on some systems, the text starts afresh. */
  { type: 'text'; text: string; isFinal: boolean } | { type: 'end'; reason: SpeechEnd }

/** `onDevice` means that no audio leaves the device. */
export type Recognizer = { language: string; onDevice: boolean }

/** Speaking ends whatever else is being said. `onEnd` comes however it ends, and the result stops it. */
export type Voice = { speak: (text: string, onEnd: () => void) => Unsubscribe }

export type Speech = Guarded & {
  /** Calls back whenever the permission may have changed. */
  watchPermission: (listener: () => void) => Unsubscribe
  /** The language closest to this locale that can be recognised. */
  recognizerFor: (locale: string) => Promise<Recognizer>
  /** The last words may still arrive after `stop`. `end` is always the last event. */
  listen: (recognizer: Recognizer, onEvent: (event: SpeechEvent) => void) => { stop: () => void }
}

/** As the system gives it: an all-day event starts at UTC midnight on Android, and at local midnight on iOS. */
export type DeviceEvent = { title: string; start: Date; end: Date; allDay: boolean; location?: string }

export type Calendar = Guarded & { events: (from: Date, to: Date) => Promise<DeviceEvent[]> }

export type Recurrence = {
  frequency: 'daily' | 'weekly' | 'monthly' | 'yearly'
  onWeekdays?: boolean
  /** It falls on the last of these days that the month has. */
  lastOf?: number[]
  words: string
}

/** An event for the user's calendar. It runs between two local `YYYY-MM-DDTHH:MM`, or from one day through another. */
export type CalendarEntry = {
  title: string
  start: string
  end: string
  location?: string
  notes?: string
  repeat?: Recurrence
  /** The calendar should alert at its start. */
  alerts?: boolean
}

/** Android never tells what the user did. */
export type FormOutcome = 'saved' | 'cancelled' | 'unknown'

/** The system's own form. The user saves the event there, so the app needs no leave to write. */
export type CalendarForm = { openForm: (entry: CalendarEntry) => Promise<FormOutcome> }

export type AlertChannel = 'reminders' | 'timers'

export type Alert = {
  id: string
  channel: AlertChannel
  title: string
  body?: string
  /** A timer's chime between rounds, as against its long ring. */
  isBrief?: boolean
  /** An instant, or a time on the local clock. The system repeats from now on, whatever `day` it takes the pattern from. */
  when: Date | { day: Day; time: string; every?: 'day' | 'week' | 'month' | 'year' }
}

/** Local notifications, by id. Schedule them through `setAlerts`. */
export type Notifications = Guarded & {
  schedule: (alert: Alert) => Promise<void>
  pending: () => Promise<string[]>
  cancel: (id: string) => Promise<void>
  /** Those that have rung and are still in the system's list. */
  shown: () => Promise<string[]>
  dismiss: (id: string) => Promise<void>
  /** Calls back with the one that launched the app, and with each later one. */
  onPressed: (channel: AlertChannel, listener: (id: string) => void) => Unsubscribe
  /** Only where alerts may be late until the user allows exact alarms there. Whether they have cannot be read. */
  openAlarmSettings?: () => Promise<void>
}

/** A timer's sound while the app is open. */
export type Bell = {
  /** Call it during a tap, so that a browser allows the sound later. */
  prepare?: () => void
  /** Rings until the result is called. */
  ring: () => Unsubscribe
}

export type Camera = {
  /** The photo is an upright JPEG within `limits.photoSide`, with no metadata. An unreadable file rejects. */
  photo: (source: 'camera' | 'library') => Promise<Uint8Array | 'cancelled' | 'denied'>
  /** Where the system may stop the app under its camera: gives that photo, once, after the restart. */
  leftOver?: () => Promise<Uint8Array | undefined>
}

/** `permission` is `unavailable` where the system has no tracking prompt, and the app asks by itself. */
export type Tracking = Guarded

export type AppleSignIn = {
  Button: FunctionComponent<{ onPress: () => void; dark: boolean }>
  signIn: (nonce: string) => Promise<AppleCredential | 'cancelled'>
}

export type AnalyticsEvent =
  | { name: 'question_sent' }
  | { name: 'screen_rendered'; types: ComponentType[] }
  | { name: 'turn_cancelled' }
  | { name: 'spec_invalid' }

export type Analytics = {
  /** Off at launch. Turning it off empties the queue. */
  setEnabled: (enabled: boolean) => void
  track: (event: AnalyticsEvent) => void
}

export type MapProps = {
  pins: Pin[]
  selected?: number
  onSelect: (index: number) => void
  dark: boolean
  colors: { pin: string; selected: string; onPin: string }
}

export type DatePickerProps = { value: Day; onChange: (day: Day) => void; label: string; dark: boolean; color: string }

/** `read` gives all of its bytes, or only the `first` so many. */
export type PickedFile = { name: string; size: number; read: (first?: number) => Promise<Uint8Array> }

export type Documents = {
  pick: (kind: 'csv' | 'backup' | 'attachment') => Promise<PickedFile | undefined>
  /** Hands a file to the user: the share sheet on a phone, a download in a browser. */
  save: (file: { name: string; mediaType: string; bytes: Uint8Array<ArrayBuffer> }) => Promise<void>
}

export type Links = {
  /** Calls back with the link that launched the app, and with each later one. */
  onOpened: (listener: (url: string) => void) => Unsubscribe
  open: (url: string) => Promise<void>
  openPlace: (pin: Pin) => Promise<void>
  /** Absent in a browser, which cannot open its own settings. */
  openSystemSettings?: () => Promise<void>
}

export type Mail = { subject?: string; body: string }

export type Network = {
  relayUrl: string
  fetch: (url: string, init?: RequestInit) => Promise<Response>
  /** Calls back at once, and at each change. */
  watch: (listener: (isOnline: boolean) => void) => Unsubscribe
}

type Sealing = (nonce: Uint8Array, bytes: Uint8Array) => Promise<Uint8Array>

/** AES-GCM under one key. `seal` appends a tag of 16 bytes, and `open` rejects whatever has been changed since. */
export type Cipher = { seal: Sealing; open: Sealing }

export type Region = { locale: string; timeZone: string; groupMark?: string; currency?: string; temperature: 'C' | 'F' }

/** All that the app needs from a device. An entry point hands it to `App`. */
export type Ports = {
  /** Each sign-in identity has storage of its own, which only one browser tab can hold. */
  openStorage: (authProviderId: string) => Promise<AccountStorage | 'open_elsewhere'>
  /** An account is about to open. A browser fetches what that takes, and settles once it has the account's code. */
  expectAccount?: () => Promise<void>
  /** False where a browser gives the app nowhere to keep anything. */
  canStore?: () => Promise<boolean>
  /** True where a browser may erase the app's storage by itself. */
  mayEvict?: () => Promise<boolean>
  secureStore: SecureStore
  network: Network
  now: () => Date
  region: () => Region
  newId: () => string
  /** Fit for a key. */
  randomBytes: (count: number) => Uint8Array
  nextFrame: (draw: () => void) => void
  cipher: (key: Uint8Array) => Promise<Cipher>

  speech: Speech
  /** A voice for this language that works on the device. One that would send the text to a server never counts. */
  voiceFor: (language: string) => Promise<Voice | undefined>
  calendar: Calendar
  /** A browser has no form, and writes the text of an .ics file. */
  toCalendar: CalendarForm | { writeFile: (entries: CalendarEntry[]) => Promise<string> }
  notifications: Notifications
  bell: Bell
  camera: Camera
  tracking: Tracking
  appleSignIn?: AppleSignIn
  analytics: Analytics
  referral: (install: Referral) => Promise<void>

  /** A map with tiles that fills its parent. Absent where there is no key or tile address. */
  Map?: FunctionComponent<MapProps>
  /** A compact control that opens the system's date picker. */
  DatePicker: FunctionComponent<DatePickerProps>
  documents: Documents
  links: Links
  copyText: (text: string) => Promise<void>
  /** Opens a new message with all of these words, or says why it cannot. */
  composeMail: (mail: Mail) => Promise<'opened' | 'too_long' | 'no_app'>
  /** Absent in a browser with no share sheet. */
  shareText?: (text: string) => Promise<void>
  haptic: (kind: 'select' | 'success' | 'warning') => void
  keepAwake: () => Unsubscribe
  /** Has a browser ask before it reloads or closes the page. */
  guardPage?: () => Unsubscribe
}
