import { batchesOf } from '@va/contract/lists'
import { and, eq, getTableColumns, gt, notInArray } from 'drizzle-orm'
import type { Stores } from '../account/openStores'
import { eachPage, type Db } from '../db/database'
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
import { threads, turns } from '../turns/turn'
import { zipWriter } from './archive'
import type { BackupItems, Folder } from './backupItems'

const recordsInPart = 500
const screensInPart = 100
const threadsInPart = 2000

/** One zip of an account's records, conversations and saved screens. Its session, consent and settings stay out. */
export async function writeBackup(
  { database, files }: Pick<Stores, 'database' | 'files'>,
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

  async function addAll(db: Db): Promise<void> {
    const isShown = eq(threads.isHidden, false)
    const hidden = db.select({ id: threads.id }).from(threads).where(eq(threads.isHidden, true))
    await eachRecordBatch(db, async (records) => {
      for (const some of batchesOf(records, recordsInPart)) await add('records', some)
    })
    for (const some of batchesOf(await listAccounts(db), recordsInPart)) await add('accounts', some)
    for (const some of batchesOf(await db.select().from(rules), recordsInPart)) await add('rules', some)
    for (const some of batchesOf(await listBudgets(db), recordsInPart)) await add('budgets', some)
    for (const some of batchesOf(await listFacts(db), recordsInPart)) await add('facts', some)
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
          rows.map(({ lastPosition, isHidden, nameWords, ...rest }) => ({ ...rest, isRenamed: nameWords !== null })),
        ),
    )
    await eachPage<typeof turns.$inferSelect & typeof screens.$inferSelect>(
      (last) =>
        db
          .select({ ...getTableColumns(turns), ...screenColumns })
          .from(turns)
          .innerJoin(screens, eq(screens.id, turns.id))
          .where(and(notInArray(turns.threadId, hidden), last && gt(turns.position, last.position)))
          .orderBy(turns.position)
          .limit(screensInPart),
      (rows) =>
        add(
          'turns',
          rows.map(({ position, shape, hint, words, ...turn }) => turn),
          rows.flatMap(filesOf),
        ),
    )
    await eachPage<SavedScreen>(
      (last) => readSaved(db, savedBefore(last), screensInPart),
      (rows) =>
        add(
          'saved',
          rows,
          rows.flatMap(({ posters }) => Object.values(posters)),
        ),
    )
  }

  await database.read(addAll)
  return zip.finish(now.toISOString())
}
