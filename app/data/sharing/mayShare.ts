import { calendarWindow, dayOf } from '@va/contract/day'
import { toUnits } from '@va/contract/money'
import { sql } from 'drizzle-orm'
import type { Unsubscribe } from '../../ports'
import type { AskSources } from '../account/openStores'
import { eventsIn, isCalendarConnected } from '../calendar/calendar'
import { among, records } from '../ledger/records'
import { indexedWords } from '../ledger/searchIndex'
import { versionName } from '../screens/screens'
import { hasAgreed, type Choices, type ConsentSettings } from './consent'
import { versionOfFact } from './facts'
import { keywordsOf } from './pickRecords'
import { areUnchanged, isPrivate, joinReads, readsOfBudgets, type Reads } from './reads'

type PrivateSource = {
  switch: keyof Choices
  /** Whether what was read of it is still there, as it was. */
  isIntact?: (reads: Reads, sources: AskSources) => Promise<boolean>
}

async function areStillSaved({ saved = {} }: Reads, { stores }: AskSources): Promise<boolean> {
  for (const [id, version] of Object.entries(saved)) {
    const screen = await stores.saved.get(id)
    if (!screen || versionName(id, screen) !== version) return false
  }
  return true
}

async function areStillFacts({ facts = [] }: Reads, { stores }: AskSources): Promise<boolean> {
  const present = (await stores.facts.list()).map(versionOfFact)
  return facts.every((version) => present.includes(version))
}

async function areStillBudgets({ budgets = [] }: Reads, { stores }: AskSources): Promise<boolean> {
  const { budgets: present = [] } = await stores.database.read(readsOfBudgets)
  return budgets.every((checksum) => present.includes(checksum))
}

/** A new source takes a key in `Reads` and a row here. History, buttons, offers and live turns then obey it. */
const privateSources: Record<keyof Reads, PrivateSource> = {
  photos: { switch: 'sharePhotos' },
  files: { switch: 'shareFiles' },
  calendar: { switch: 'shareCalendar', isIntact: (_, sources) => isCalendarConnected(sources) },
  facts: { switch: 'shareAboutMe', isIntact: areStillFacts },
  budgets: { switch: 'shareRecords', isIntact: areStillBudgets },
  saved: { switch: 'shareRecords', isIntact: areStillSaved },
  records: {
    switch: 'shareRecords',
    isIntact: ({ records }, { stores }) => stores.database.read(async (db) => !records || areUnchanged(db, records)),
  },
}

export const sourcesIn = (reads: Reads): (keyof Reads)[] =>
  (Object.keys(privateSources) as (keyof Reads)[]).filter((name) => reads[name])

/** The part of `mayShare` that needs no waiting. */
export const isConsented = (reads: Reads, consent: ConsentSettings): boolean =>
  hasAgreed(consent) && consent.shareQuestions && sourcesIn(reads).every((name) => consent[privateSources[name].switch])

/** Whether something written from these sources may still leave. A source that cannot be checked may not. */
export async function mayShare(reads: Reads, sources: AskSources): Promise<boolean> {
  for (const name of sourcesIn(reads))
    if ((await privateSources[name].isIntact?.(reads, sources).catch(() => false)) === false) return false
  return isConsented(reads, sources.stores.consent.getState())
}

/** Tells when `mayShare` may have come to answer differently. */
export function onSourceChange({ stores }: AskSources, listener: () => void): Unsubscribe {
  const stops = [
    stores.consent.subscribe(listener),
    stores.settings.subscribe(listener),
    stores.database.onChange(listener),
  ]
  return () => stops.forEach((stop) => stop())
}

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
