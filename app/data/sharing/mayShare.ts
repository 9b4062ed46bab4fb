import type { Unsubscribe } from '../../ports'
import type { AskSources } from '../account/openStores'
import { isCalendarConnected } from '../calendar/calendar'
import { versionName } from '../screens/screens'
import { hasAgreed, type Choices, type ConsentSettings } from './consent'
import { versionOfFact } from './facts'
import { quotesGoneEvent } from './goneEvents'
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
  events: { switch: 'shareCalendar' },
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
  /** Whether words written from these sources may go, while all that go were written from at most `most` records. */
  admit: (written: unknown, reads: Reads, most: number) => Promise<boolean>
  /** The sources of all that was admitted. Any of its records may be in those words, so each counts towards the limit. */
  reads: Reads
}

export const recordIdsIn = ({ records }: Reads): string[] => records?.ids ?? []

export function startAdmission(sources: AskSources): Admission {
  const admission: Admission = { admit, reads: {} }

  async function admit(written: unknown, reads: Reads, most: number): Promise<boolean> {
    if (!isPrivate(reads)) return true
    const joined = joinReads([admission.reads, reads])
    if (recordIdsIn(joined).length > Math.max(most, recordIdsIn(admission.reads).length)) return false
    if (!(await mayShare(reads, sources)) || (await quotesGoneEvent(written, reads, sources))) return false
    admission.reads = joined
    return true
  }

  return admission
}
