import { calendarWindow, dayOf } from '@va/contract/day'
import { toUnits } from '@va/contract/money'
import { sql } from 'drizzle-orm'
import type { AskSources } from '../account/openStores'
import { eventsIn } from '../calendar/calendar'
import { among, records } from '../ledger/records'
import { indexedWords } from '../ledger/searchIndex'
import { keywordsOf } from './keywordMatches'
import { mayShare } from './mayShare'
import { isPrivate, joinReads, type Reads } from './reads'

/** Decides, for one request, which of a model's earlier words may go again. */
export type Admission = {
  /** Whether words written from these sources may go, while all that go name at most `mostQuoted` records. */
  admit: (written: unknown, reads: Reads, mostQuoted: number) => Promise<boolean>
  /** The sources of all that was admitted. */
  reads: Reads
  /** The records that it may repeat. They count towards the turn's limit. */
  quotedIds: string[]
}

export function startAdmission(sources: AskSources): Admission {
  const admission: Admission = { admit, reads: {}, quotedIds: [] }

  async function admit(written: unknown, reads: Reads, mostQuoted: number): Promise<boolean> {
    if (!isPrivate(reads)) return true
    const words = wordsIn(written)
    if (!(await mayShare(reads, sources)) || (await quotesPastEvent(words, reads, sources))) return false
    const quotedIds = [...new Set([...admission.quotedIds, ...(await recordsQuoted(words, reads, sources))])]
    if (quotedIds.length > Math.max(mostQuoted, admission.quotedIds.length)) return false
    Object.assign(admission, { quotedIds, reads: joinReads([admission.reads, reads]) })
    return true
  }

  return admission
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
    // A tracker's entries differ in little, so each one that the words may be about counts.
    const parts = row.kind === 'measurement' ? [row.title, row.value, row.unit] : []
    if (parts.some((part) => part && words.includes(wordsIn(part)))) owners.set(row.id, row.id)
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
