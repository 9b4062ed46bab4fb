import CRC32 from 'crc-32'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fileName } from '../data/files/files'
import { nameDay } from '../format/time'
import { HandOverButton } from '../kit/HandOverButton'
import type { AddToCalendarProps, Handed } from '../kit/host'
import type { CalendarEntry, CalendarForm, FormOutcome } from '../ports'
import { Icon } from '../ui/Icon'
import { Notice } from '../ui/Notice'
import { Press, useSingleTap } from '../ui/Press'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { size, space } from '../ui/theme'
import { toast } from '../ui/toast'
import { usePorts } from './context'

const label = 'Add to calendar'
const formFailure = "Couldn't open your calendar. Check that this phone has one, and try again."

const keyOf = ({ start, end, title }: CalendarEntry): string => String(CRC32.str(`${start} ${end} ${title}`) >>> 0)

/** Opens the system's own event form, by way of a list where there are several. A browser gets them all in one file. */
export function AddToCalendar({ entries, title, style, stored }: AddToCalendarProps): ReactElement | null {
  const { toCalendar, documents } = usePorts()
  const [isListing, setListing] = useState(false)
  const [own, setOwn] = useState<Handed>({})
  const once = useSingleTap()
  const [first] = entries
  if (!first) return null

  const handed = stored?.handed ?? own
  function note(some: CalendarEntry[], outcome: FormOutcome): void {
    if (outcome === 'cancelled') return
    const more = Object.fromEntries(some.map((entry) => [keyOf(entry), outcome]))
    if (stored) stored.add(more)
    else setOwn((before) => ({ ...before, ...more }))
  }
  const outcomes = entries.map((entry) => handed[keyOf(entry)])
  const isDone = outcomes.every(Boolean)
  const unsure = 'writeFile' in toCalendar ? 'Calendar file downloaded' : 'Opened in calendar'
  const done = outcomes.includes('unknown') ? unsure : 'Added to calendar'

  const add = (): void => {
    if ('writeFile' in toCalendar) {
      const name = fileName(title ?? (entries.length === 1 ? first.title : ''), 'Events', 'ics')
      toCalendar
        .writeFile(entries)
        .then((text) => documents.save({ name, mediaType: 'text/calendar', bytes: new TextEncoder().encode(text) }))
        .then(
          () => {
            note(entries, 'unknown')
            toast.done('Open the downloaded file to add it to your calendar.')
          },
          () => toast.failed("Couldn't make the calendar file. Check your connection and try again."),
        )
    } else if (entries.length > 1) setListing(true)
    else
      toCalendar.openForm(first).then(
        (outcome) => {
          note(entries, outcome)
          if (outcome === 'saved') toast.done('Added to your calendar')
        },
        () => toast.failed(formFailure),
      )
  }
  return (
    <>
      <HandOverButton
        icon={isDone ? CalendarCheck : CalendarPlus}
        label={isDone ? done : label}
        style={style}
        onPress={() => once(add)}
      />
      {'openForm' in toCalendar && (
        <EntryList
          {...{ entries, handed }}
          form={toCalendar}
          onHanded={note}
          isOpen={isListing}
          onClose={() => setListing(false)}
        />
      )}
    </>
  )
}

const outcomeWords = { saved: 'Added', unknown: 'Opened' }

type ListProps = {
  entries: CalendarEntry[]
  handed: Handed
  form: CalendarForm
  onHanded: (entries: CalendarEntry[], outcome: FormOutcome) => void
  isOpen: boolean
  onClose: () => void
}

function EntryList({ entries, handed, form, onHanded, isOpen, onClose }: ListProps): ReactElement | null {
  const { now } = usePorts()
  const [hasFailed, setFailed] = useState(false)
  const once = useSingleTap()
  if (!isOpen) return null

  function open(entry: CalendarEntry): void {
    setFailed(false)
    form.openForm(entry).then(
      (outcome) => onHanded([entry], outcome),
      () => setFailed(true),
    )
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <Text variant="secondary" tone="muted">
        Each opens in your calendar, for you to save.
      </Text>
      {hasFailed && <Notice tone="danger" text={formFailure} />}
      {entries.map((entry, i) => {
        const outcome = handed[keyOf(entry)]
        const [day = '', time] = entry.start.split('T')
        const detail = [nameDay(day, now()), time, outcome && outcomeWords[outcome]].filter(Boolean).join(' · ')
        return (
          <Press key={i} label={`${entry.title}, ${detail}`} style={styles.row} onPress={() => once(() => open(entry))}>
            <View style={styles.words}>
              <Text strong>{entry.title}</Text>
              <Text variant="footnote" tone="muted">
                {detail}
              </Text>
            </View>
            <Icon of={outcome ? CalendarCheck : CalendarPlus} tone={outcome ? 'success' : 'accent'} />
          </Press>
        )
      })}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
})
