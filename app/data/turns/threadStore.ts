import type { ComponentType } from '@va/contract/kit'
import { limits } from '@va/contract/limits'
import { componentToText, parseScreen } from '@va/contract/screen/spec'
import { withResults } from '@va/contract/screen/stored'
import { truncate } from '@va/contract/text'
import { and, desc, eq, getTableColumns, isNull, lt, max, ne, notInArray, sql, type SQL } from 'drizzle-orm'
import { fold } from '../../format/words'
import type { Files, Ports, Unsubscribe } from '../../ports'
import type { Database, Db } from '../db/database'
import { putScreens, screenColumns, screens } from '../screens/screens'
import type { Attached } from './attachments'
import { hasAttachments, openDrafts, type Drafts } from './drafts'
import { savePinnedAnswers } from '../today/pins'
import { hintOf, listThreads, type ThreadPage, type ThreadQuery } from './listThreads'
import { openOutbox, type Outbox } from './outbox'
import { interruption, screenIdOf, threads, turns, type Opening, type StoredTurn, type Turn } from './turn'

/** What a follow-up builds on. */
export type Conversation = {
  opening: Opening | null
  /** The last turns that were sent, oldest first. */
  recent: StoredTurn[]
  /** The first and the last turn of the screen that the question is about, however long ago those were. */
  subject: StoredTurn[]
  /** What the user typed before `recent`. */
  earlierQuestions: string[]
}

/** Oldest first. `earlier` is the `before` of the page that comes before it. */
export type TurnPage = { turns: StoredTurn[]; earlier?: number }

const pageSize = 10
const { shape, hint, words, ...turnColumns } = getTableColumns(turns)

async function newestTurns(db: Db, threadId: string, where: SQL | undefined, most: number): Promise<StoredTurn[]> {
  const rows = await db
    .select({ ...turnColumns, ...screenColumns })
    .from(turns)
    .innerJoin(screens, eq(screens.id, turns.id))
    .innerJoin(threads, eq(threads.id, turns.threadId))
    .where(and(eq(turns.threadId, threadId), eq(threads.isHidden, false), where))
    .orderBy(desc(turns.position))
    .limit(most)
  return rows.reverse().map((row) => ({ ...row, screen: parseScreen(row.screen) ?? null }))
}

/** The last turns before a position. There are none once the thread is deleted. */
async function readTurns(db: Db, threadId: string, before?: number): Promise<TurnPage> {
  const page = await newestTurns(db, threadId, before ? lt(turns.position, before) : undefined, pageSize)
  return { turns: page, earlier: page.length === pageSize ? page[0]?.position : undefined }
}

const hasEnded = sql`${turns.state} NOT IN ('sending', 'streaming')`
/** A question that never reached the relay stays here, whatever follows it. */
const wasSent = sql`(${turns.state} = 'done' OR ${turns.provider} NOTNULL OR ${turns.errorCode} ISNULL)`

/** The last turn that had or changed this screen, or any screen. */
async function readHolder(db: Db, threadId: string, screenId?: string | null): Promise<StoredTurn | undefined> {
  const hasScreen = sql`(${screens.screen} NOTNULL OR ${turns.edit} NOTNULL)`
  const isIt = screenId ? sql`ifnull(${turns.edit} ->> 'of', ${turns.id}) = ${screenId}` : undefined
  return (await newestTurns(db, threadId, and(hasEnded, hasScreen, isIt), 1))[0]
}

async function readConversation(db: Db, threadId: string, about?: string | null): Promise<Conversation> {
  const [thread] = await db.select({ opening: threads.opening }).from(threads).where(eq(threads.id, threadId))
  const recent = await newestTurns(db, threadId, and(hasEnded, wasSent), limits.historyTurns)
  const holder = await readHolder(db, threadId, about)
  const first = holder?.edit ? await newestTurns(db, threadId, eq(turns.id, holder.edit.of), 1) : []
  const isEarlier = and(lt(turns.position, recent[0]?.position ?? 0), ne(turns.id, holder ? screenIdOf(holder) : ''))
  const typed = await db
    .select({ question: turns.question })
    .from(turns)
    .where(and(eq(turns.threadId, threadId), isEarlier, hasEnded, wasSent, isNull(turns.buttonReads)))
    .orderBy(turns.position)
  return {
    opening: thread?.opening ?? null,
    recent,
    subject: holder ? [...first, holder] : [],
    earlierQuestions: typed.map(({ question }) => question),
  }
}

async function readAttachments(db: Db, threadId: string): Promise<Attached[]> {
  const wasReadable = sql`${turns.errorCode} IS NOT 'unreadable_file'`
  const rows = await db
    .select({ attachments: turns.attachments })
    .from(turns)
    .where(and(eq(turns.threadId, threadId), hasAttachments, hasEnded, wasSent, wasReadable))
    .orderBy(desc(turns.position))
  return rows.flatMap(({ attachments }) => attachments)
}

const searchedCharacters = 20_000
const supporting: ComponentType[] = ['text', 'button', 'card']

/** What is kept beside a turn, so that listing and searching never parse a screen. */
export function indexTurn({ question, attachments, screen, results, edit }: Turn): {
  shape: ComponentType | null
  hint: string
  words: string
} {
  const components = screen ? withResults(screen, results) : []
  const answer = components.map(componentToText).join('\n').slice(0, searchedCharacters)
  return {
    shape: components.find(({ type }) => !supporting.includes(type))?.type ?? null,
    hint: hintOf({ screen, results, edit }),
    words: fold([question, ...attachments.map(({ name }) => name), screen?.title, answer].join('\n')),
  }
}

export const threadTitle = (question: string): string =>
  truncate(question.trim().replace(/\s+/g, ' '), limits.threadTitleCharacters) || 'Photo'

/** Adds a turn to its thread, and starts the thread if this is its first. Gives its position. */
export async function addTurn(db: Db, turn: Turn, opening: Opening | null): Promise<number> {
  const [newest] = await db.select({ position: max(turns.position) }).from(turns)
  const position = (newest?.position ?? 0) + 1
  const { threadId: id, question, createdAt } = turn
  const latest = { updatedAt: createdAt, lastPosition: position }
  await db
    .insert(threads)
    .values({
      id,
      title: threadTitle(question || (turn.attachments[0]?.name ?? '')),
      createdAt,
      isHidden: false,
      opening,
      ...latest,
    })
    .onConflictDoUpdate({ target: threads.id, set: latest })
  await db.insert(turns).values({ ...turn, ...indexTurn(turn), position })
  await putScreens(db, [turn])
  return position
}

async function saveOutcome(db: Db, turn: Turn): Promise<void> {
  const { state, screen, results, dropped, working, errorCode, provider, reads, sent, edit, changes } = turn
  await db
    .update(turns)
    .set({ state, dropped, working, errorCode, provider, reads, sent, edit, ...indexTurn(turn) })
    .where(eq(turns.id, turn.id))
  // The state is left alone, since the user may have ticked something while the answer arrived.
  await db.update(screens).set({ screen, results, changes }).where(eq(screens.id, turn.id))
  // The turn that holds a screen holds all its changes, so those that had it before need none.
  if (edit)
    await db.run(sql`UPDATE screens SET changes = '[]' WHERE changes <> '[]' AND id IN (
      SELECT id FROM turns WHERE thread_id = ${turn.threadId} AND ifnull(edit ->> 'of', id) = ${edit.of}
        AND position < (SELECT position FROM turns WHERE id = ${turn.id}))`)
}

// The condition has no bound values, because SQLite would then not use the partial index `turns_in_flight`.
const inFlight = sql`turns.state IN ('sending', 'streaming')`

/** At launch: gives the turns that can be picked up, fails those that cannot, and closes the tickets that have no turn. */
async function recoverTurns(database: Database, outbox: Outbox): Promise<StoredTurn[]> {
  const rows = await database.read((db) => db.selectDistinct({ threadId: turns.threadId }).from(turns).where(inFlight))
  const found = await database.read(async (db) =>
    (await Promise.all(rows.map(({ threadId }) => newestTurns(db, threadId, inFlight, pageSize)))).flat(),
  )
  const ticketed = outbox.turnIds()
  if (rows.length > 0)
    await database
      .write(['threads'], (db) =>
        db
          .update(turns)
          .set(interruption)
          .where(and(inFlight, notInArray(turns.id, ticketed))),
      )
      .catch(() => {})
  for (const id of ticketed) if (!found.some((turn) => turn.id === id)) await outbox.close(id)
  return found.filter(({ id }) => ticketed.includes(id))
}

async function reword(db: Db, turn: Turn, question: string): Promise<void> {
  await db
    .update(turns)
    .set({ question, ...indexTurn({ ...turn, question }) })
    .where(eq(turns.id, turn.id))
  // A thread takes the id of its first turn, and its words unless the user has named it.
  await db
    .update(threads)
    .set({ title: threadTitle(question) })
    .where(and(eq(threads.id, turn.id), isNull(threads.nameWords)))
}

export type ThreadStore = {
  drafts: Drafts
  outbox: Outbox
  /** The turns that were still in flight when the account was opened. */
  inFlight: StoredTurn[]
  count: () => Promise<number>
  list: (query?: ThreadQuery) => Promise<ThreadPage>
  ofTurn: (turnId: string) => Promise<{ id: string; title: string } | undefined>
  turns: (threadId: string, before?: number) => Promise<TurnPage>
  conversation: (threadId: string, about?: string | null) => Promise<Conversation>
  /** What the thread's questions have sent, newest first. */
  attachments: (threadId: string) => Promise<Attached[]>
  /** The turn that holds a screen's newest version. */
  holderOf: (threadId: string, screenId: string) => Promise<StoredTurn | undefined>

  add: (turn: Turn, opening?: Opening | null) => Promise<StoredTurn>
  saveOutcome: (turn: Turn) => Promise<void>
  reword: (turn: Turn, question: string) => Promise<void>
  rename: (threadId: string, title: string) => Promise<void>

  /** Deletes a thread as far as the user can see. `purge`, or the next launch, makes that final. */
  hide: (threadId: string) => Promise<boolean>
  /** Gives false if it is too late. */
  unhide: (threadId: string) => Promise<boolean>
  purge: (threadId: string) => Promise<void>
  deleteAll: () => Promise<void>
  /** Tells of threads that were hidden or deleted, so that their live turns can stop. */
  onRemoved: (listener: (threadIds: Set<string>) => void) => Unsubscribe
}

export async function openThreads(
  database: Database,
  files: Files,
  { newId, now }: Pick<Ports, 'newId' | 'now'>,
): Promise<ThreadStore> {
  const isHidden = eq(threads.isHidden, true)
  const [outbox, drafts, hiddenCount] = await Promise.all([
    openOutbox(database, now),
    openDrafts(database, files, newId),
    database.read((db) => db.$count(threads, isHidden)),
  ])
  const listeners = new Set<(threadIds: Set<string>) => void>()
  const tellRemoved = (ids: string[]): void => listeners.forEach((listener) => listener(new Set(ids)))
  const write = <Result>(work: (db: Db) => PromiseLike<Result>): Promise<Result> => database.write(['threads'], work)

  async function setHidden(id: string, isHidden: boolean): Promise<boolean> {
    const found = await database.erase(['threads'], (db) =>
      db.update(threads).set({ isHidden }).where(eq(threads.id, id)).returning({ id: threads.id }),
    )
    if (isHidden) tellRemoved([id])
    return found.length > 0
  }

  async function erase(where?: SQL): Promise<void> {
    const erased = await database.erase(['threads', 'saved'], async (db) => {
      await savePinnedAnswers(db, { newId, now }, where)
      return db.delete(threads).where(where).returning({ id: threads.id })
    })
    if (where && erased.length === 0) return
    const ids = erased.map(({ id }) => id)
    tellRemoved(ids)
    await drafts.clear(ids)
    await drafts.sweepFiles()
    await database.scrub()
  }

  // A full disk must not keep the account from opening. What is left undone is done at the next launch.
  if (hiddenCount > 0) await erase(isHidden).catch(() => {})

  return {
    drafts,
    outbox,
    inFlight: await recoverTurns(database, outbox),
    count: () => database.read((db) => db.$count(threads, eq(threads.isHidden, false))),
    list: (query = {}) => database.read((db) => listThreads(db, query)),
    async ofTurn(turnId) {
      const isIts = sql`NOT is_hidden AND id = (SELECT thread_id FROM turns WHERE id = ${turnId})`
      return (
        await database.read((db) => db.select({ id: threads.id, title: threads.title }).from(threads).where(isIts))
      )[0]
    },
    turns: (threadId, before) => database.read((db) => readTurns(db, threadId, before)),
    conversation: (threadId, about) => database.read((db) => readConversation(db, threadId, about)),
    attachments: (threadId) => database.read((db) => readAttachments(db, threadId)),
    holderOf: (threadId, screenId) => database.read((db) => readHolder(db, threadId, screenId)),
    add: async (turn, opening = null) => ({ ...turn, position: await write((db) => addTurn(db, turn, opening)) }),
    saveOutcome: (turn) => write((db) => saveOutcome(db, turn)),
    reword: (turn, question) => write((db) => reword(db, turn, question)),
    async rename(threadId, title) {
      await write((db) =>
        db
          .update(threads)
          .set({ title: threadTitle(title), nameWords: fold(title) })
          .where(eq(threads.id, threadId)),
      )
    },
    hide: (threadId) => setHidden(threadId, true),
    unhide: (threadId) => setHidden(threadId, false),
    purge: (threadId) => erase(and(isHidden, eq(threads.id, threadId))),
    deleteAll: () => erase(),
    onRemoved(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
