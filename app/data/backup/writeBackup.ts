import { batchesOf } from '@va/contract/lists'
import { and, eq, getTableColumns, gt, notInArray } from 'drizzle-orm'
import type { Stores } from '../account/openStores'
import { eachPage, isOutOfRoom, type Db } from '../db/database'
import { pause } from '../files/files'
import { listAccounts } from '../ledger/accounts'
import { listPins } from '../today/pins'
import { listBudgets } from '../ledger/budgets'
import { eachRecordBatch } from '../ledger/records'
import { rules } from '../ledger/rules'
import { tombstones } from '../ledger/tombstones'
import { receipts } from '../proposals/receipts'
import { readSaved, savedBefore, type SavedScreen } from '../screens/savedStore'
import { screenColumns, screens } from '../screens/screens'
import { listFacts } from '../sharing/facts'
import { filesOf } from '../turns/attachments'
import { screenIdOf, threads, turns } from '../turns/turn'
import { zipWriter } from './archive'
import type { BackupItems, Folder } from './backupItems'
import { openHistory, type History, type Tracked } from './history'
import {
  trackedAccount,
  trackedAnswer,
  trackedBudget,
  trackedFact,
  trackedRecord,
  trackedRule,
  trackedSaved,
  trackedSettings,
  trackedThread,
  type Holder,
} from './tracked'

const recordsInPart = 500
const screensInPart = 100
const threadsInPart = 2000

/** One zip of an account's records, conversations and saved screens. Its session and consent stay out. */
export async function writeBackup(
  { database, files, settings }: Pick<Stores, 'database' | 'files' | 'settings'>,
  now: Date,
): Promise<Uint8Array<ArrayBuffer>> {
  const zip = zipWriter()
  const added = new Set<string>()
  let parts = 0

  async function add<Name extends Folder>(folder: Name, items: BackupItems[Name], names: string[] = []): Promise<void> {
    zip.addJson(`${folder}/${String(++parts).padStart(5, '0')}.json`, items)
    for (const name of names) {
      // A retried turn shares its files with the first try.
      const bytes = added.has(name) ? undefined : await files.read(name)
      if (bytes) zip.addFile(`files/${name}`, bytes)
      added.add(name)
    }
  }

  async function addAll(db: Db): Promise<History> {
    const history = await openHistory(db)
    function stamped<Item, Given extends Item>(tracked: Tracked<Item>, items: Given[]): Given[] {
      for (const item of items) history.stamp(tracked, item)
      return items
    }
    const isShown = eq(threads.isHidden, false)
    const hidden = db.select({ id: threads.id }).from(threads).where(eq(threads.isHidden, true))
    await eachRecordBatch(db, async (records) => {
      for (const some of batchesOf(records, recordsInPart)) await add('records', stamped(trackedRecord, some))
    })
    for (const some of batchesOf(await listAccounts(db), recordsInPart))
      await add('accounts', stamped(trackedAccount, some))
    for (const some of batchesOf(await db.select().from(rules), recordsInPart))
      await add('rules', stamped(trackedRule, some))
    for (const some of batchesOf(await listBudgets(db), recordsInPart))
      await add('budgets', stamped(trackedBudget, some))
    for (const some of batchesOf(await listFacts(db), recordsInPart)) await add('facts', stamped(trackedFact, some))
    for (const some of batchesOf(await db.select().from(receipts), screensInPart)) await add('receipts', some)
    const pinned = (await listPins(db)).map(({ id, threadId, pinnedAt }) => ({ id, threadId, pinnedAt }))
    for (const some of batchesOf(pinned, recordsInPart)) await add('pins', some)
    for (const some of batchesOf(await db.select().from(tombstones), threadsInPart)) await add('tombstones', some)
    await eachPage<typeof threads.$inferSelect>(
      (last) =>
        db
          .select()
          .from(threads)
          .where(and(isShown, last && gt(threads.id, last.id)))
          .orderBy(threads.id)
          .limit(threadsInPart),
      (rows) =>
        add(
          'threads',
          stamped(
            trackedThread,
            rows.map(({ lastPosition, isHidden, nameWords, ...rest }) => ({ ...rest, isRenamed: nameWords !== null })),
          ),
        ),
    )
    const holders = new Map<string, Holder>()
    await eachPage<typeof turns.$inferSelect & typeof screens.$inferSelect>(
      (last) =>
        db
          .select({ ...getTableColumns(turns), ...screenColumns })
          .from(turns)
          .innerJoin(screens, eq(screens.id, turns.id))
          .where(and(notInArray(turns.threadId, hidden), last && gt(turns.position, last.position)))
          .orderBy(turns.position)
          .limit(screensInPart),
      (rows) => {
        for (const { id, edit, changes, viewState, screen } of rows)
          if (screen) holders.set(screenIdOf({ id, edit }), { id, edit, changes: changes.slice(-1), viewState })
        return add(
          'turns',
          rows.map(({ position, shape, hint, words, ...turn }) => turn),
          rows.flatMap(filesOf),
        )
      },
    )
    stamped(trackedAnswer, [...holders.values()])
    await eachPage<SavedScreen>(
      (last) => readSaved(db, savedBefore(last), screensInPart),
      (rows) =>
        add(
          'saved',
          stamped(trackedSaved, rows),
          rows.flatMap(({ posters }) => Object.values(posters)),
        ),
    )
    const { homeTown, temperature } = settings.getState()
    await add('settings', stamped(trackedSettings, [{ id: 'weather' as const, homeTown, temperature }]))
    for (const some of batchesOf(history.stamped(), threadsInPart)) await add('versions', some).then(pause)
    return history
  }

  const history = await database.read(addAll)
  // A full disk must not stop a backup. Without its stamps, restoring it here asks about what has been edited since.
  await database.write([], history.store).catch((error: unknown) => {
    if (!isOutOfRoom(error)) throw error
  })
  return zip.finish(now.toISOString())
}
