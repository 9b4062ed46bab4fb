import type { Settings, Stores } from '../account/openStores'
import type { Db } from '../db/database'
import type { UserRecord } from '../ledger/userRecord'
import { mergeReceipts } from '../proposals/receipts'
import { savedScreens } from '../screens/screens'
import { mergePins } from '../today/pins'
import { filesOfTurns } from '../turns/drafts'
import { unpack } from './archive'
import { openHistory, type History } from './history'
import { mergeLedger } from './mergeLedger'
import { mergeSaved, saveOtherVersions } from './mergeScreens'
import { mergeThreads } from './mergeThreads'
import type { Backup } from './readBackup'
import { trackedSettings } from './tracked'

type Rarer = 'accounts' | 'rules' | 'budgets' | 'facts' | 'pins' | 'settings' | 'otherVersions'

/** How many of each were added or brought up to date. `otherVersions` are screens that are now kept twice. */
export type Restored = Record<'records' | 'threads' | 'saved', number> &
  Partial<Record<Rarer, number>> & {
    /** The plans and screens that a backup from before stamps gave a tick, which the user may have removed since. */
    reticked?: string[]
    /** Pending rows here that the backup's later rows show were never paid. A restore deletes nothing, so they are offered. */
    lapsed?: UserRecord[]
  }

const folder = 'files/'

async function filesInUse(db: Db): Promise<Set<string>> {
  const saved = await db.select({ posters: savedScreens.posters }).from(savedScreens)
  return new Set([...(await filesOfTurns(db)), ...saved.flatMap(({ posters }) => Object.values(posters))])
}

function settingsToTake(own: Settings, { settings: [theirs] }: Backup, history: History): Partial<Settings> {
  if (!theirs) return {}
  const ours = { ...own, id: theirs.id }
  const { takesTheirs, settleOn } = history.compare(trackedSettings, ours, theirs)
  const fields = (['homeTown', 'temperature'] as const).filter(takesTheirs)
  const taken = Object.fromEntries(fields.map((field) => [field, theirs[field]]))
  settleOn({ ...ours, ...taken })
  return taken
}

/** Merges a backup into the account, all of it or nothing. */
export async function restoreBackup(
  { database, files, settings, viewStates }: Pick<Stores, 'database' | 'files' | 'settings' | 'viewStates'>,
  backup: Backup,
): Promise<Restored> {
  const written: string[] = []
  const remove = (names: string[]): Promise<unknown> => Promise.allSettled(names.map((name) => files.remove(name)))
  async function write(name: string, bytes?: Uint8Array): Promise<void> {
    written.push(name)
    if (bytes) await files.write(name, bytes)
  }

  /** Writes only names that a checked row holds, and never over an image of the device's own. Gives those now unused. */
  async function bringFiles(db: Db, before: Set<string>, copies: [name: string, source: string][]): Promise<string[]> {
    const after = await filesInUse(db)
    const own = new Set((await files.list()).filter((name) => before.has(name)))
    const wanted = new Set([...after].filter((name) => !own.has(name)).map((name) => folder + name))
    for (const [path, bytes] of unpack(backup.zip, (path) => wanted.has(path)))
      await write(path.slice(folder.length), bytes)
    for (const [name, source] of copies.filter(([name]) => wanted.has(folder + name))) {
      const [packed] = unpack(backup.zip, (path) => path === folder + source)
      await write(name, packed?.[1] ?? (await files.read(source)))
    }
    return [...before].filter((name) => !after.has(name))
  }

  try {
    const { restored, replaced, applySettings } = await database.write(
      ['records', 'threads', 'thread', 'saved', 'pins'],
      async (db) => {
        const before = await filesInUse(db)
        const history = await openHistory(db, backup)
        const { records, ownLapsed, ...ledger } = await mergeLedger(db, backup, history)
        const threads = await mergeThreads(db, backup, history)
        const saved = await mergeSaved(db, backup.saved, history)
        const others = [...threads.others, ...saved.others]
        const taken = settingsToTake(settings.getState(), backup, history)
        const rarer = {
          ...ledger,
          otherVersions: await saveOtherVersions(db, others),
          pins: await mergePins(db, backup.pins),
          settings: Object.keys(taken).length,
        }
        await mergeReceipts(db, backup.receipts)
        await history.store(db)
        const copies = others.flatMap(({ copiedFrom }) => copiedFrom)
        return {
          restored: {
            ...{ records, threads: threads.changed.length, saved: saved.changed.length },
            ...Object.fromEntries(Object.entries(rarer).filter(([, count]) => count > 0)),
            ...(history.reticked.size > 0 && { reticked: [...history.reticked] }),
            ...(ownLapsed.length > 0 && { lapsed: ownLapsed }),
          },
          applySettings: rarer.settings > 0 ? await settings.stage(db, taken) : undefined,
          replaced: await bringFiles(db, before, copies),
        }
      },
    )
    applySettings?.()
    // State still held in memory would hide the restored state, and then overwrite it.
    viewStates.forget()
    await remove(replaced)
    return restored
  } catch (error) {
    await remove(written)
    throw error
  }
}
