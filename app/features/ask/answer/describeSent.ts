import { joinLines } from '@va/contract/text'
import type { Sent } from '../../../data/sharing/reads'
import type { Turn } from '../../../data/turns/turn'
import { formatCount } from '../../../format/numbers'
import { formatPeriod } from '../../../format/time'

const sentences = (...all: (string | false)[]): string => all.filter(Boolean).join(' ')

function describeRecipient({ provider, sent: { providers } }: Turn): string {
  const { primary = 'The primary AI provider', alternate = 'the alternate one' } = providers ?? {}
  if (provider === 'alternate') return `${primary}, which was unavailable, and then ${alternate}`
  return provider ? primary : `${primary}, if the request got that far`
}

/** By id, for the records, facts and saved screens that still exist. */
type Titles = Record<string, string | undefined>

function nameRecords(ids: string[], titles: Titles): string {
  const named = ids.flatMap((id) => titles[id] ?? [])
  const deleted = ids.length - named.length
  return [...named, ...(deleted > 0 ? [`${deleted} since deleted`] : [])].join(', ')
}

function describeRecords(
  { status, ids, partIds = [], totals, omitted, calls = 0 }: Sent['records'],
  titles: Titles,
): string {
  if (status === 'off') return 'None: not shared'
  if (status === 'empty') return 'None: you had none'
  const lines = [
    ids.length > 0 && `${ids.length} of ${formatCount(ids.length + omitted, 'record')}: ${nameRecords(ids, titles)}.`,
    partIds.length > 0 &&
      `${partIds.length} that an earlier answer could draw on, or alone in a total: ${nameRecords(partIds, titles)}.`,
    totals > 0 &&
      `${formatCount(totals, 'total')} of ${calls > 0 ? 'your spending, income or budgets' : 'all your spending, by month, category and currency'}.`,
  ].filter(Boolean)
  return joinLines(
    lines.join('\n') || 'None: none matched',
    calls > 0 ? `Includes the AI’s ${formatCount(calls, 'look-up')}.` : '',
  )
}

function describeCalendar({ status, events, ...days }: Sent['calendar'], now: Date): string {
  if (status === 'off') return 'None: not shared'
  if (status === 'not_connected') return 'None: no access'
  return `${formatCount(events, 'event')}, ${formatPeriod(days, now)}`
}

function describeFacts(
  { status, versions }: Sent['aboutMe'] = { status: 'off', versions: [] },
  titles: Titles,
): string {
  if (status !== 'included') return status === 'off' ? 'None: not shared' : 'None: you had none'
  const named = versions.flatMap((version) => titles[version] ?? [])
  const changed = versions.length - named.length
  return [...named, ...(changed > 0 ? [`${changed} since edited or deleted`] : [])].join('; ')
}

function describeHistory({ questions, screens, withFigures = 0, withEvents = 0 }: Sent['history']): string {
  if (questions === 0) return 'None'
  return sentences(
    `${formatCount(questions, 'question')} and ${formatCount(screens, 'answer')}.`,
    withFigures > 0 && `${withFigures} held values from your records.`,
    withEvents > 0 && `${withEvents} held your agenda.`,
  )
}

/** What left the device for a turn. */
export function describeSent(turn: Turn, titles: Titles, now: Date): [name: string, account: string][] {
  const { records, calendar, history, savedIds, files, hasPhoto, hasHomeTown, isLocal } = turn.sent
  if (isLocal) return [['Nothing', 'This answer was made on your device']]
  return [
    ['To', describeRecipient(turn)],
    ['Your words', `With your ${hasHomeTown ? 'home town, ' : ''}local time, time zone, language and temperature unit`],
    ['Earlier turns', describeHistory(history)],
    ['Records', describeRecords(records, titles)],
    ...(savedIds ? [['Saved screens', nameRecords(savedIds, titles)] as [string, string]] : []),
    ['Calendar', describeCalendar(calendar, now)],
    ['About me', describeFacts(turn.sent.aboutMe, titles)],
    ['Photo', hasPhoto ? '1 photo, without its location or camera details' : 'None'],
    ['Files', files?.names.join(', ') || 'None'],
  ]
}
