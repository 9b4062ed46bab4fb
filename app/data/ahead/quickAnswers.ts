import { calendarWindow, dayOf } from '@va/contract/day'
import type { Query } from '@va/contract/query/query'
import { queryOf } from '@va/contract/query/meaning'
import { alternativesOf } from '@va/contract/text'
import { parseWritten } from '@va/contract/screen/shorthand'
import type { ScreenSpec } from '@va/contract/screen/spec'
import { decimalMarkOf } from '../../format/numbers'
import type { AskSources } from '../account/openStores'
import type { Db } from '../db/database'
import { recordsById, recordsRevision } from '../ledger/records'
import { moneyKinds } from '@va/contract/money'
import { resolve } from '../query/resolve'
import { listRecords, type RecordFilter } from '../query/select'
import { noRecords } from '../sharing/pickRecords'
import { readsOfRecords, type Reads } from '../sharing/reads'
import { unanswered } from '../turns/sender'
import type { StoredTurn } from '../turns/turn'
import type { QuickAnswer, Unopened } from './answer'
import { sumAnswer } from './arithmetic'
import { findAnswers } from './findAnswers'
import { readNames, type Names } from './names'
import { readScreens, type Screens } from './screenAnswers'

/** Answers made on the device while a question is typed. It is handed no relay, so it can call none. */
export type QuickAnswers = {
  /** The best first. An empty text reads the names ahead of the first key. It rejects, and reads no more, once `signal` is aborted. */
  find: (text: string, signal?: AbortSignal) => Promise<QuickAnswer[]>
  /** Stores the screen as a finished turn, in a thread or else at the start of a new one. */
  open: (screen: Unopened, question: string, threadId?: string) => Promise<StoredTurn>
}

/** Anything longer is a message for the model. */
const longestQuestion = 160
const mostRemembered = 200

/** For each name in a query, the filter that finds a record which bears it. */
function bearersOf({ source, category, payee, match, except }: Query): RecordFilter[] {
  if (source === 'measurements') return [{ kind: 'measurement', tracker: category }]
  if (source !== 'spending') return []
  return [
    ...[category ?? [], alternativesOf(except)].flat().map((name) => ({ category: name })),
    ...[payee, except].flatMap(alternativesOf).map((name) => ({ payee: name })),
    ...alternativesOf(match).map((words) => ({ match: words })),
  ].map((filter) => ({ ...filter, kind: moneyKinds }))
}

/** Words that the device put in a query or title are records, so a follow-up sends them only through the gate. */
async function readsOf(
  db: Db,
  screen: ScreenSpec,
  { revision, ids = [], hasTotals }: NonNullable<Unopened['from']>,
): Promise<Reads> {
  const query = screen.components[0] && queryOf(screen.components[0])
  const named = [...(await recordsById(db, ids)).values()]
  for (const filter of query ? bearersOf(query) : []) named.push(...(await listRecords(db, filter, { limit: 1 })))
  // The name of a budget or an account is private even where no record bears it.
  const { records = { ids: [], asOf: '' } } = await readsOfRecords(db, named, hasTotals ?? query?.source === 'spending')
  // If the records have changed since the row was made, its words may be those of one that is gone.
  return { records: { ...records, ...(revision !== (await recordsRevision(db)) && { hasUnknown: true }) } }
}

type Kept<Value> = { value?: Value; load: () => Promise<Value>; drop: () => void }

/** `value` is there, with no waiting, from the end of a load until the next drop. A load that fails is tried again. */
function keptUntilDropped<Value>(read: () => Promise<Value>): Kept<Value> {
  let loading: Promise<Value> | undefined
  const kept: Kept<Value> = {
    drop: () => (loading = kept.value = undefined),
    load() {
      const own = (loading ??= read())
      own.then((value) => loading === own && (kept.value = value), kept.drop)
      return own
    },
  }
  return kept
}

export function createQuickAnswers({ stores, ports }: Pick<AskSources, 'stores' | 'ports'>): QuickAnswers {
  const { database } = stores
  const remembered = new Map<string, unknown>()
  const decimalMark = decimalMarkOf(ports.region().locale)
  const [names, screens] = [keptUntilDropped(() => readNames(database)), keptUntilDropped(() => readScreens(database))]
  database.onChange((topic) => {
    if (topic === 'pins') return
    remembered.clear()
    if (topic === 'records') names.drop()
    else screens.drop()
  })

  async function search(
    text: string,
    known: [Names, Screens],
    turn: Promise<Db>,
    signal?: AbortSignal,
  ): Promise<QuickAnswer[]> {
    const [names, screens] = known
    const today = dayOf(ports.now())

    async function read<Result>(what: unknown, work: (db: Db) => Promise<Result>): Promise<Result> {
      const key = JSON.stringify([today, what])
      if (remembered.has(key)) return remembered.get(key) as Result
      const db = await turn
      if (signal?.aborted) throw new Error('Newer words were typed.')
      // The key before may have read the same in the meantime.
      const result = remembered.has(key) ? (remembered.get(key) as Result) : await work(db)
      if (remembered.size >= mostRemembered) remembered.clear()
      remembered.set(key, result)
      return result
    }

    return findAnswers(text, { names, today, read }, screens)
  }

  async function find(text: string, signal?: AbortSignal): Promise<QuickAnswer[]> {
    if (text.length > longestQuestion) return []
    const sum = sumAnswer(text, decimalMark)
    if (sum) return [sum]
    const known: [Names, Screens] = [names.value ?? (await names.load()), screens.value ?? (await screens.load())]
    if (signal?.aborted || text.trim().length < 2) return []
    // It takes its place in the database's queue at once, ahead of the same key's draft, whose write waits for the disk.
    const turn = new Promise<Db>((resolve) => {
      void database.read(async (db) => {
        resolve(db)
        await answers.catch(() => {})
      })
    })
    const answers = search(text, known, turn, signal)
    return answers
  }

  async function open(
    { title, ui, from, reads = {} }: Unopened,
    question: string,
    threadId?: string,
  ): Promise<StoredTurn> {
    const now = ports.now()
    const components = ui.flatMap((written, i) => parseWritten(written, `c${i + 1}`)?.component ?? [])
    const screen: ScreenSpec = { version: 1, title, components }
    const id = ports.newId()
    const typed = question.toLowerCase().split(/[\s,?!]+/)
    const isTyped = from?.onlyWords?.every((word) => typed.includes(word))
    return stores.threads.add({
      ...unanswered,
      id,
      threadId: threadId ?? id,
      question: question.trim(),
      photo: null,
      attachments: [],
      buttonReads: null,
      about: null,
      state: 'done',
      screen,
      results: await resolve(screen, { stores, ports }, dayOf(now)),
      reads: from && !isTyped ? await database.read((db) => readsOf(db, screen, from)) : reads,
      sent: nothingSent(now),
      createdAt: now.toISOString(),
    })
  }

  return { find, open }
}

export const nothingSent = (now: Date): StoredTurn['sent'] => ({
  isLocal: true,
  records: noRecords('off').sent,
  calendar: { status: 'off', events: 0, ...calendarWindow(dayOf(now)) },
  history: { questions: 0, screens: 0 },
  hasPhoto: false,
  hasHomeTown: false,
})
