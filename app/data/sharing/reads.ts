import type { Choices } from './consent'
import type { Census, RecordsRead } from './recordsRead'

/** The private sources that a model could read when it wrote something, also by way of earlier turns. */
export type Reads = { records?: RecordsRead; calendar?: true; photos?: true }

export const isPrivate = ({ records, calendar, photos }: Reads): boolean => Boolean(records ?? calendar ?? photos)

export const isConsented = ({ records, calendar, photos }: Reads, consent: Choices): boolean =>
  consent.shareQuestions &&
  (!records || consent.shareRecords) &&
  (!calendar || consent.shareCalendar) &&
  (!photos || consent.sharePhotos)

const latest = (all: (Census | undefined)[]): Census | undefined =>
  all.reduce((best, each) => (each && each.upTo >= (best?.upTo ?? 0) ? each : best), undefined)

/** Joins reads of which no record has been deleted, so the latest census covers the earlier ones. */
export function joinReads(all: Reads[]): Reads {
  const records = all.flatMap((each) => each.records ?? [])
  return {
    ...(records.length > 0 && {
      records: {
        ids: [...new Set(records.flatMap(({ ids }) => ids))],
        summed: latest(records.map(({ summed }) => summed)),
        listed: latest(records.map(({ listed }) => listed)),
      },
    }),
    ...(all.some((each) => each.calendar) && { calendar: true }),
    ...(all.some((each) => each.photos) && { photos: true }),
  }
}

/** No record has a `seq` of 0, so one always seems to be missing. */
const neverMet: Census = { upTo: 0, count: 1 }

/** A census of another database cannot be checked against this one, so its records count as deleted. */
export const fromElsewhere = (reads: Reads): Reads =>
  reads.records?.summed || reads.records?.listed ? { ...reads, records: { ids: [], listed: neverMet } } : reads
