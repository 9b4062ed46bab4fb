import type { SpendingQuery } from '@va/contract/query/query'
import type { Coverage } from '@va/contract/screen/spec'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BigFigure } from '../../ui/Figures'
import { Icon } from '../../ui/Icon'
import { directionOf } from '../../ui/layout'
import { Notice } from '../../ui/Notice'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { size, space, typeScale } from '../../ui/theme'
import type { Host } from '../host'
import { remarksOn, type Remark } from './headlines'
import type { Filled } from './wording'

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
export function recordsOpener({ props, origin, coverage, host }: Filled & { host: Host }): OpenRecords | undefined {
  if (origin !== 'records' || !props?.spending || !coverage) return undefined
  const { vs, per, ...sums } = props.spending
  // Without them, a sum of repeating payments would turn into a list.
  const terms = sums.recurring ? props.spending : sums
  // Each currency is drawn apart, and stands only for its own records.
  const query = { ...terms, ...(coverage.currency && !terms.in && { currency: coverage.currency }) }
  return (title, labels) => host.showRecords({ title, query, labels, counted: coverage })
}

type HeadlineProps = { coverage?: Coverage; query?: SpendingQuery; host: Host }

/** What the device itself says of a figure. */
export function Headline({ coverage, query, host }: HeadlineProps): ReactElement | null {
  const remarks = remarksOn(coverage, query, host.now())
  if (remarks.length === 0) return null
  return (
    <View style={styles.headline}>
      {remarks.map((remark, i) =>
        remark.role === 'notice' ? <Notice key={i} text={remark.words} /> : <Sentence key={i} {...remark} />,
      )}
    </View>
  )
}

function Sentence({ role, words, sign, tone: given }: Remark): ReactElement {
  const tone = given ?? (role === 'answer' ? 'text' : 'muted')
  return (
    <View style={styles.sentence}>
      {sign !== undefined && (
        <View style={styles.trend}>
          <Icon of={sign < 0 ? TrendingDown : TrendingUp} size={18} tone={tone} />
        </View>
      )}
      <Text
        variant={role === 'answer' ? 'secondary' : 'cell'}
        strong={role === 'answer'}
        tone={tone}
        style={styles.words}
        selectable
      >
        {words}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  total: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  headline: { gap: space.xs, paddingBottom: space.xs },
  sentence: { flexDirection: 'row', gap: 6 },
  trend: { height: scalable(typeScale.secondary.line), justifyContent: 'center' },
  words: { flexShrink: 1 },
  figure: { minHeight: scalable(size.target), alignItems: 'center' },
})
