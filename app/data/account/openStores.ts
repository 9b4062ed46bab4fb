import type { About } from '@va/contract/about'
import type { User } from '@va/contract/account'
import type { AccountStorage, Files, Permission, Ports } from '../../ports'
import type { BackupNote } from '../backup/isBackupDue'
import { openDatabase, type Database } from '../db/database'
import { openPreference, type Preference } from '../db/preference'
import { budgetStore, type BudgetStore } from '../ledger/budgets'
import { ledgerStore, type LedgerStore } from '../ledger/ledgerStore'
import { recordStore, type RecordStore } from '../ledger/recordStore'
import type { RelayClient } from '../relay/relayClient'
import { createSavedStore, type SavedStore } from '../screens/savedStore'
import { createViewStates, openTimers, type TimerStore, type ViewStates } from '../screens/screens'
import { openConsent, type ConsentStore } from '../sharing/consent'
import { factStore, type FactStore } from '../sharing/facts'
import { pinStore, type PinStore } from '../today/pins'
import { openThreads, type ThreadStore } from '../turns/threadStore'
import type { SessionStore } from './session'

export type Settings = {
  /** Absent means the region's own unit. */
  temperature?: 'C' | 'F'
  homeTown: string
  /** The user pressed Connect. Reading events also takes the system's permission. */
  calendarConnected: boolean
}

export type Microphone = {
  /** As last seen. A phone restarts the app when it is revoked, and only this tells that it was. */
  permission: Permission
  /** The user has read that their speech is recognised on a server. */
  acceptsServer: boolean
}

/** Everything that one account keeps on this device. */
export type Stores = {
  database: Database
  files: Files
  saved: SavedStore
  pins: PinStore
  threads: ThreadStore
  timers: TimerStore
  viewStates: ViewStates
  consent: ConsentStore
  records: RecordStore
  ledger: LedgerStore
  budgets: BudgetStore
  facts: FactStore
  settings: Preference<Settings>
  microphone: Preference<Microphone>
  /** The notices that the user has dismissed. */
  notices: Preference<{ eviction?: boolean; backup?: BackupNote; earlierImports?: boolean; lateAlerts?: boolean }>
  /** What the relay last said of itself, so that consent and credits read the same offline. */
  relayInfo: Preference<{ about?: About }>
}

export async function openStores(
  { sql, files }: AccountStorage,
  user: User,
  ports: Pick<Ports, 'now' | 'newId'>,
): Promise<Stores> {
  const database = await openDatabase(sql)
  const [threads, timers, consent, settings, microphone, notices, relayInfo] = await Promise.all([
    openThreads(database, files, ports),
    openTimers(database),
    openConsent(database, user.id, ports.now),
    openPreference<Settings>(database, 'settings', { homeTown: '', calendarConnected: false }),
    openPreference<Microphone>(database, 'microphone', { permission: 'undetermined', acceptsServer: false }),
    openPreference(database, 'notices', {}),
    openPreference(database, 'relayInfo', {}),
  ])
  return {
    database,
    files,
    saved: createSavedStore(database, files, ports, threads.drafts),
    threads,
    viewStates: createViewStates(database),
    pins: pinStore(database, ports.now),
    timers,
    consent,
    settings,
    microphone,
    notices,
    relayInfo,
    records: recordStore(database, ports.now),
    ledger: ledgerStore(database, ports.now),
    budgets: budgetStore(database, ports.now),
    facts: factStore(database, ports.now),
  }
}

/** All that asking needs. */
export type AskSources = {
  stores: Stores
  ports: Pick<Ports, 'analytics' | 'calendar' | 'newId' | 'now' | 'region'>
  relay: RelayClient
  session: SessionStore
}
