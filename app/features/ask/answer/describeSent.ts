import type { Sent, Turn } from '../../../data/turns/turn'
import { formatCount } from '../../../format/numbers'
import { formatPeriod } from '../../../format/time'

const sentences = (...all: (string | false)[]): string => all.filter(Boolean).join(' ')

function describeRecipient({ provider, sent: { providers } }: Turn): string {
  const { primary = 'The primary AI provider', alternate = 'the alternate one' } = providers ?? {}
  if (provider === 'alternate') return `${primary}, which was unavailable, and then ${alternate}`
  return provider ? primary : `${primary}, if the request got that far`
}

function describeRecords({ status, ids, totals, omitted }: Sent['records'], titles: string[]): string {
  if (status === 'off') return 'None: not shared'
  if (ids.length + totals === 0) return status === 'empty' ? 'None: you had none' : 'None: none matched'
  const deleted = ids.length - titles.length
  const named = [...titles, ...(deleted > 0 ? [`${deleted} since deleted`] : [])]
  return sentences(
    ids.length > 0 && `${ids.length} of ${formatCount(ids.length + omitted, 'record')}: ${named.join(', ')}.`,
    totals > 0 && `${formatCount(totals, 'total')} of all your spending, by month, category and currency.`,
  )
}

function describeCalendar({ status, events, ...days }: Sent['calendar'], now: Date): string {
  if (status === 'off') return 'None: not shared'
  if (status === 'not_connected') return 'None: no access'
  return `${formatCount(events, 'event')}, ${formatPeriod(days, now)}`
}

function describeHistory({ questions, screens, withFigures, withEvents }: Sent['history']): string {
  if (questions === 0) return 'None'
  return sentences(
    `${formatCount(questions, 'question')} and ${formatCount(screens, 'answer')}.`,
    withFigures > 0 && `${withFigures} held values from your records.`,
    withEvents > 0 && `${withEvents} held your agenda.`,
  )
}

/** What left the device for a turn. `titles` are those of its records that still exist. */
export function describeSent(turn: Turn, titles: string[], now: Date): [name: string, account: string][] {
  const { records, calendar, history, hasPhoto, hasHomeTown } = turn.sent
  return [
    ['To', describeRecipient(turn)],
    ['Your words', `With your ${hasHomeTown ? 'home town, ' : ''}local time, time zone, language and temperature unit`],
    ['Earlier turns', describeHistory(history)],
    ['Records', describeRecords(records, titles)],
    ['Calendar', describeCalendar(calendar, now)],
    ['Photo', hasPhoto ? '1 photo, without its location or camera details' : 'None'],
  ]
}
