import { toUnits } from '@va/contract/money'
import type { EarlierTurn } from '@va/contract/ask'
import { calendarWindow, dayOf } from '@va/contract/day'
import { limits } from '@va/contract/limits'
import { queryOf } from '@va/contract/query/query'
import { unfilled, type KitComponent } from '@va/contract/screen/spec'
import { sql } from 'drizzle-orm'
import type { AskSources } from '../account/openStores'
import { eventsIn } from '../calendar/calendar'
import { among, records } from '../ledger/records'
import { indexedWords } from '../ledger/searchIndex'
import type { Conversation } from '../turns/threadStore'
import type { Opening, Turn } from '../turns/turn'
import { keywordsOf } from './keywordMatches'
import { mayShare } from './mayShare'
import { firstPickShare } from './pickRecords'
import { isPrivate, joinReads, type Reads } from './reads'

type Asked = Pick<Turn, 'question' | 'buttonReads'>
type Earlier = Asked & Pick<Turn, 'reads' | 'screen'>

/** `quotedIds` are the records that a model's earlier words may repeat. They count towards the turn's limit. */
type SharedHistory = { turns: EarlierTurn[]; reads: Reads; quotedIds: string[] }

/**
 * What may still be sent of a thread's last turns: what the model wrote, and never what the device filled in.
 * Gives nothing if a button wrote the new question, and that may not be sent.
 */
export async function shareHistory(
  { opening, finished }: Conversation,
  asked: Asked,
  sources: AskSources,
): Promise<SharedHistory | undefined> {
  // A model that is shown the broken reply which a Retry replaces tends to write it again.
  const questions = [...finished, asked].map(({ question }) => question)
  const standing = finished.filter(({ errorCode, question }, i) => !(errorCode && questions.includes(question, i + 1)))
  const earlier = [...(opening ? [fromOpening(opening)] : []), ...standing].slice(-limits.historyTurns)
  const history: SharedHistory = { turns: [], reads: {}, quotedIds: [] }

  async function admit(written: unknown, reads: Reads, mostQuoted: number): Promise<boolean> {
    if (!isPrivate(reads)) return true
    const words = wordsIn(written)
    if (!(await mayShare(reads, sources)) || (await quotesPastEvent(words, reads, sources))) return false
    const quotedIds = [...new Set([...history.quotedIds, ...(await recordsQuoted(words, reads, sources))])]
    if (quotedIds.length > Math.max(mostQuoted, history.quotedIds.length)) return false
    Object.assign(history, { quotedIds, reads: joinReads([history.reads, reads]) })
    return true
  }

  if (!(await admit(asked.question, asked.buttonReads ?? {}, limits.sharedRecords))) return undefined
  for (const [age, { question, buttonReads, reads, screen: stored }] of earlier.reverse().entries()) {
    // The newest screen is what a follow-up is about. Older ones give way to the records that it needs.
    const mostQuoted = limits.sharedRecords * (age === 0 ? 1 : firstPickShare)
    if (buttonReads && !(await admit(question, buttonReads, mostQuoted))) continue
    const turn = { question, ...(buttonReads && { fromButton: true }) }
    const screen = stored && { ...stored, components: stored.components.flatMap(asNamed) }
    if (screen && (await admit([screen.title, screen.components.map(({ props }) => props)], reads, mostQuoted)))
      history.turns.unshift({ ...turn, screen, ...(isPrivate(reads) && { private: true }) })
    else if (question) history.turns.unshift(turn)
  }
  return history
}

/** A stored spec holds no filled values, but one can come from a backup, which is a file from anywhere. */
const asNamed = (component: KitComponent): KitComponent | [] =>
  queryOf(component) ? (unfilled(component) ?? []) : { ...component, typeset: undefined }

/** In a screen that the first release saved, a category chip wrote the user's own category into query and title. */
function fromOpening({ screen, reads }: Opening): Earlier {
  const components = screen.components.filter((each) => {
    const category = queryOf(each)?.category
    return !category || !('title' in each.props) || each.props.title !== category
  })
  return { question: 'Open my saved screen', buttonReads: reads, reads, screen: { ...screen, components } }
}

const textsIn = (value: unknown): string[] =>
  typeof value === 'object' && value !== null ? Object.values(value).flatMap(textsIn) : [String(value ?? '')]

/** With a space at each end, so that a phrase is found only whole. */
const wordsIn = (value: unknown): string => ` ${indexedWords(textsIn(value).join(' '))} `

/** A shorter word says too little to be a quotation. */
const shortestTellingWord = 4

/**
 * The records, of those that the model could read, that these words name by title or by a word that no other has.
 * A title that several share counts once, and again for each of their amounts.
 */
async function recordsQuoted(words: string, reads: Reads, { stores }: AskSources): Promise<string[]> {
  const ids = reads.records?.ids ?? []
  if (ids.length === 0) return []
  const rows = await stores.database.read((db) =>
    db
      .select()
      .from(records)
      .where(sql`id IN ${among(ids)}`),
  )
  const written = new Set(keywordsOf(words).filter((word) => word.length >= shortestTellingWord))
  const owners = new Map<string, string | undefined>()
  for (const row of rows) {
    for (const word of new Set(row.words.split(' ')))
      if (written.has(word)) owners.set(word, owners.has(word) ? undefined : row.id)
    const title = wordsIn(row.title)
    const hasAmount = row.amount && words.includes(` ${Math.trunc(toUnits(row.amount, row.currency ?? undefined))} `)
    if (words.includes(title)) owners.set(hasAmount ? row.id : title, row.id)
  }
  return [...new Set(owners.values())].flatMap((id) => id ?? [])
}

/** Whether these words repeat an event that was in the calendar's window when they were written, and has left it. */
async function quotesPastEvent(words: string, { calendar }: Reads, { ports }: AskSources): Promise<boolean> {
  const today = dayOf(ports.now())
  if (typeof calendar !== 'string' || calendar === today) return false
  const phrasesFrom = async (day: string): Promise<string[]> =>
    (await eventsIn(ports.calendar, calendarWindow(day))).flatMap(({ title, location = title }) => [title, location])
  try {
    const current = new Set(await phrasesFrom(today))
    return (await phrasesFrom(calendar)).some((phrase) => !current.has(phrase) && words.includes(wordsIn(phrase)))
  } catch {
    return true
  }
}
