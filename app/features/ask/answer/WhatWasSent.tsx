import { joinLines } from '@va/contract/text'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { versionOfFact } from '../../../data/sharing/facts'
import type { Sent } from '../../../data/sharing/reads'
import type { Turn } from '../../../data/turns/turn'
import { formatCount } from '../../../format/numbers'
import { formatPeriod } from '../../../format/time'
import { usePorts, useStores } from '../../../host/context'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'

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
      `${partIds.length} in part, in an earlier answer or alone in a total: ${nameRecords(partIds, titles)}.`,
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

export function WhatWasSent({ turn }: { turn: Turn }): ReactElement {
  const { records, saved, facts } = useStores()
  const { now } = usePorts()
  // The turn keeps only ids, so a deleted record leaves no title behind.
  const ids = [...turn.sent.records.ids, ...(turn.sent.records.partIds ?? [])]
  const { data: titles } = useStored(['records', 'sent', turn.id, ...ids], async () => {
    const found = (await Promise.all(ids.map(records.get))).flatMap((record) => record ?? [])
    return Object.fromEntries([
      ...(await facts.list()).map((fact) => [versionOfFact(fact), fact.text]),
      ...found.map(({ id, title, updatedAt }) => [id, updatedAt > turn.createdAt ? `${title} (edited since)` : title]),
    ])
  })
  const { data: names } = useStored(['saved', 'sent', turn.id], async () => {
    const found = (await Promise.all((turn.sent.savedIds ?? []).map(saved.get))).flatMap((screen) => screen ?? [])
    return Object.fromEntries(found.map(({ id, title }) => [id, title]))
  })
  return (
    <View style={styles.list}>
      <Text heading={turn.screen ? 3 : 2} variant="secondary" strong>
        What was sent
      </Text>
      {titles &&
        names &&
        describeSent(turn, { ...titles, ...names }, now()).map(([name, account]) => (
          <View key={name} accessible style={styles.line}>
            <Text variant="footnote" tone="muted" style={styles.name}>
              {name}
            </Text>
            <Text variant="footnote" style={styles.account}>
              {account}
            </Text>
          </View>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  name: { minWidth: 88 },
  account: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
})
