import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatCount } from '../../format/numbers'
import { nameDay, nearDay } from '../../format/time'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { ShowAll } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { size, space } from '../../ui/theme'
import { useGrowingFold } from '../growth'
import type { Host } from '../host'
import type { AgendaDay } from './agendaDays'
import { daySlots, type Clock } from './daySlots'
import { EventRow } from './EventRow'

type Props = {
  agendaDay: AgendaDay
  clock: Clock
  host: Host
  isOpen: boolean
  isGrowing: boolean
  onToggle?: (day: string) => void
}

export function DaySection({ agendaDay, clock, host, isOpen, isGrowing, onToggle }: Props): ReactElement {
  const { day } = agendaDay
  const now = host.now()
  const slots = daySlots(agendaDay, clock, now)
  const fold = useGrowingFold(slots.length, 12)
  const name = nameDay(day, now)
  const clashes = slots.reduce((sum, slot) => sum + (slot.clashes ?? 0), 0)
  const summary = [
    nearDay(day, now),
    isGrowing ? '…' : slots.length > 0 ? formatCount(slots.length, 'event') : 'Nothing scheduled',
    clashes > 0 && !isGrowing && formatCount(clashes, 'clash', 'clashes'),
  ]
    .filter(Boolean)
    .join(' · ')
  // A twelve-hour clock needs room for its AM and PM.
  const timeWidth = clock.format(0).length > 5 ? 76 : 54
  const askAbout = (title: string): void => host.draft(`About “${title}” on ${name}: `)

  const heading = (
    <View style={styles.words}>
      <Text heading={3} variant="prose" strong>
        {name}
      </Text>
      <Text variant="footnote" tone="muted">
        {summary}
      </Text>
    </View>
  )
  return (
    <View>
      {onToggle && slots.length > 0 ? (
        <Press label={`${name}, ${summary}`} aria-expanded={isOpen} style={styles.head} onPress={() => onToggle(day)}>
          {heading}
          <Icon of={isOpen ? ChevronUp : ChevronDown} tone="muted" />
        </Press>
      ) : (
        <View style={styles.head}>{heading}</View>
      )}
      {isOpen && slots.length > 0 && (
        <View style={styles.events}>
          {slots.slice(0, fold.shown).map((slot, i) => (
            <EventRow key={i} slot={slot} timeWidth={timeWidth} onPress={askAbout} />
          ))}
          <ShowAll fold={fold} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
  events: { paddingTop: space.xs },
})
