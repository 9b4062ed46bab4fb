import { calendarWindow, dayOf, type Day } from '@va/contract/day'
import CRC32 from 'crc-32'
import type { AskSources } from '../account/openStores'
import { eventsIn } from '../calendar/calendar'
import { indexedWords } from '../ledger/searchIndex'
import type { Reads } from './reads'

type Named = { title: string; location?: string }

/** A longer title or place is known by its first words. */
const longestPhrase = 6

const wordsIn = (text: string): string[] => indexedWords(text).split(' ').filter(Boolean)

const textsIn = (value: unknown): string[] =>
  typeof value === 'object' && value !== null ? Object.values(value).flatMap(textsIn) : [String(value ?? '')]

/** A checksum of each title and place, by which an event is known after the calendar has lost it. */
export function eventChecksums(events: Named[]): number[] {
  const phrases = events.flatMap(({ title, location = title }) => [title, location].map(wordsIn))
  return [...new Set(phrases.flatMap((words) => (words[0] ? CRC32.str(words.slice(0, longestPhrase).join(' ')) : [])))]
}

function quotedIn(written: unknown, checksums: Set<number>): number[] {
  const words = wordsIn(textsIn(written).join(' '))
  const quoted: number[] = []
  for (const from of words.keys()) {
    let checksum: number | undefined
    for (const word of words.slice(from, from + longestPhrase)) {
      checksum = checksum === undefined ? CRC32.str(word) : CRC32.str(` ${word}`, checksum)
      if (checksums.has(checksum)) quoted.push(checksum)
    }
  }
  return quoted
}

/** Whether this repeats an event that its model read, and that has since passed, been deleted or been renamed. */
export async function quotesGoneEvent(written: unknown, reads: Reads, { ports }: AskSources): Promise<boolean> {
  const { calendar: readOn, events = [] } = reads
  if (typeof readOn !== 'string') return false
  const today = dayOf(ports.now())
  const windowOf = async (day: Day): Promise<number[]> =>
    eventChecksums(await eventsIn(ports.calendar, calendarWindow(day)))
  try {
    // Turns of earlier versions have no checksums.
    const read = new Set([...events, ...(readOn === today ? [] : await windowOf(readOn))])
    const quoted = quotedIn(written, read)
    const current = new Set(quoted.length > 0 ? await windowOf(today) : [])
    return quoted.some((checksum) => !current.has(checksum))
  } catch {
    return true
  }
}
