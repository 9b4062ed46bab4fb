import type { Coverage } from '@va/contract/screen/spec'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BigFigure } from '../../ui/Figures'
import { Icon } from '../../ui/Icon'
import { directionOf } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { size, space } from '../../ui/theme'
import type { ViewProps } from '../host'

/** A total that opens the records behind it. */
export function RecordsTotal({ total, onPress }: { total: string; onPress: () => void }): ReactElement {
  return (
    <Press label={`${total}, show records`} style={styles.total} onPress={onPress}>
      <BigFigure text={total} />
      <Icon of={ChevronRight} tone="muted" />
    </Press>
  )
}

type Props = {
  caption: string
  figure: string
  /** The caption never changes, so it may take more than one line. */
  wraps?: boolean
  onOpenRecords?: () => void
}

/** A named figure that changes in place. It holds its height, so what the user is touching below it stays still. */
export function Readout({ caption, figure, wraps, onOpenRecords }: Props): ReactElement {
  return (
    <View>
      <Text variant="secondary" tone="muted" numberOfLines={wraps ? undefined : 1}>
        {caption}
      </Text>
      <View style={[styles.figure, directionOf(caption)]}>
        {onOpenRecords ? <RecordsTotal total={figure} onPress={onOpenRecords} /> : <BigFigure text={figure} />}
      </View>
    </View>
  )
}

export type OpenRecords = (title: string, labels?: string[]) => void

/** How to list the records behind a component's figures, or nothing where they did not come from records. */
export function recordsOpener({
  props,
  origin,
  coverage,
  host,
}: ViewProps<'card' | 'chart' | 'table'>): OpenRecords | undefined {
  if (origin !== 'records' || !props.spending) return undefined
  // One query fills a component for each currency, and this one stands only for its own.
  const query = { ...props.spending, ...(coverage?.currency && { currency: coverage.currency }) }
  return (title, labels) => host.showRecords({ title, query, labels })
}

/** A total of only the `top` records of a query must not pass for the total of all. */
export const totalNameOf = (coverage?: Coverage): string => (coverage?.of ? 'Total of these' : 'Total')

const styles = StyleSheet.create({
  total: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  figure: { minHeight: scalable(size.target), alignItems: 'center' },
})
