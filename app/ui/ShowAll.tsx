import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatCount } from '../format/numbers'
import { Button } from './Button'
import { Icon } from './Icon'
import { afterPaint } from './later'
import { Press } from './Press'
import { Text } from './Text'
import { size, space } from './theme'

/** One press opens this many rows. A phone should not hold thousands of views that nobody asked for. */
const rowsPerPress = 500
/** Opened rows arrive a screenful at a time, so that the page never stops answering. */
const rowsPerPaint = 10

export type Fold = {
  /** How many rows to draw. */
  shown: number
  total: number
  /** How many rows there will be once all that were asked for have arrived. */
  opened: number
  next?: 'all' | 'more' | 'fewer'
  toggle: () => void
  /** Call it when every row changes, as after a sort, to draw them from the top again. */
  restart: () => void
}

/** Keeps a long list to its `first` rows until the user asks for the rest with `ShowAll`. One of up to `mostWhole` is never folded. */
export function useFold(total: number, first = 8, mostWhole?: number): Fold {
  const whole = mostWhole ?? first + 4
  const [asked, setAsked] = useState(0)
  const [drawn, setDrawn] = useState(rowsPerPaint)
  const opened = total <= whole ? total : Math.min(total, first + asked)
  const shown = Math.min(opened, Math.min(first, rowsPerPaint) + drawn)

  useEffect(
    () => (shown < opened ? afterPaint(() => setDrawn(drawn + rowsPerPaint)) : undefined),
    [shown, opened, drawn],
  )

  const restart = (): void => setDrawn(rowsPerPaint)
  const toggle = (): void => {
    if (opened === total) restart()
    setAsked(opened === total ? 0 : asked + rowsPerPress)
  }
  const whenFolded = total - opened > rowsPerPress ? 'more' : 'all'
  const next = opened < total ? whenFolded : 'fewer'
  return { shown, total, opened, next: total > whole ? next : undefined, toggle, restart }
}

const labels = { all: 'Show all', more: 'Show more', fewer: 'Show fewer' }

/** The line under a folded list, with no padding of its own. It draws nothing for a short list. */
export function ShowAll({ fold: { next, opened, total, toggle } }: { fold: Fold }): ReactElement | null {
  if (!next) return null
  return (
    <View style={styles.line}>
      <Press label={labels[next]} aria-expanded={next === 'fewer'} style={styles.button} onPress={toggle}>
        <Text variant="secondary" strong tone="accent">
          {labels[next]}
        </Text>
        <Icon of={next === 'fewer' ? ChevronUp : ChevronDown} size={16} tone="accent" />
      </Press>
      {opened < total && (
        <Text variant="footnote" tone="muted" tabular>
          {formatCount(total - opened)} more
        </Text>
      )}
    </View>
  )
}

type Props = { isOpen: boolean; onChange: (isOpen: boolean) => void }

/** Unfolds the text above it, with which its own words line up. */
export function MoreButton({ isOpen, onChange }: Props): ReactElement {
  return (
    <Button
      small
      kind="plain"
      label={isOpen ? 'Less' : 'More'}
      aria-expanded={isOpen}
      style={styles.more}
      onPress={() => onChange(!isOpen)}
    />
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  button: { flexGrow: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  more: { alignSelf: 'flex-start', marginStart: -space.m },
})
