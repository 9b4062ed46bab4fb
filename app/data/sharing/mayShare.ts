import type { Unsubscribe } from '../../ports'
import type { AskSources } from '../account/openStores'
import { isCalendarConnected } from '../calendar/calendar'
import { versionName } from '../screens/versions'
import { hasAgreed, type Choices, type ConsentSettings } from './consent'
import { versionOfFact } from './facts'
import { areUnchanged, type Reads } from './reads'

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

/** A new source takes a key in `Reads` and a row here. History, buttons, offers and live turns then obey it. */
const privateSources: Record<keyof Reads, PrivateSource> = {
  photos: { switch: 'sharePhotos' },
  files: { switch: 'shareFiles' },
  calendar: { switch: 'shareCalendar', isIntact: (_, sources) => isCalendarConnected(sources) },
  facts: { switch: 'shareAboutMe', isIntact: areStillFacts },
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
