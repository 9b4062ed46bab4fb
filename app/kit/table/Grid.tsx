import { isSameJson } from '@va/contract/json'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gradient } from '../../ui/Gradient'
import { Icon } from '../../ui/Icon'
import { isRightToLeft, useContentWidth } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { textWidth, useTextScale } from '../../ui/textScale'
import { inset, size, space, typeScale, useColors } from '../../ui/theme'
import { byValueOf, useHasGrown } from '../growth'
import { RichText, usePlainText } from '../markup/RichText'
import { layOutEarly, layOutLateRow } from './earlyLayout'
import { Header, SortBar, type Sorting } from './GridHeader'
import { boxOf, fullWidthOf, star, useGridStyles, type Plan } from './gridPlan'
import { layOutColumns, type Room } from './layOutColumns'
import { Pinned, SidewaysScroll } from './sideways'

type Props = Pick<Plan, 'titles' | 'isComparison' | 'picked'> & {
  label?: string
  rows: string[][]
  /** The places in `rows` of those to draw. All rows decide the layout, so sorting and unfolding leave it alone. */
  order: number[]
  sorting?: Sorting
}

/** A table's words without their markup, and the `titles` as they were written. */
type Content = { titles: string[]; head: string[]; cells: string[][] }

const withStar = (titles: string[], picked?: number): string[] =>
  titles.map((title, i) => (i === picked ? star + title : title))

/** The cells of a table or a comparison, from one edge of a flush panel to the other. */
export function Grid({ label, titles, rows, order, sorting, isComparison, picked }: Props): ReactElement {
  const styles = useGridStyles()
  const plain = usePlainText()
  const scale = useTextScale()
  const [width, onLayout] = useContentWidth()
  const room = useMemo(
    (): Room => ({
      width,
      measure: (text, variant, isStrong) => textWidth(text, typeScale[variant].size, isStrong) * scale,
    }),
    [width, scale],
  )
  const contentOf = (): Content => {
    const [head = [], ...cells] = [withStar(titles, picked), ...rows].map((row) => row.map((cell) => plain(cell)))
    return { titles, head, cells }
  }
  // What had arrived when it was first drawn decides the layout, until an edit changes the columns.
  const hasGrown = useHasGrown()
  const [first] = useState(() => (hasGrown ? contentOf() : undefined))
  const content = first && isSameJson(first.titles, titles) ? first : contentOf()
  const isEarly = content === first
  const plan = useMemo((): Plan => {
    const { head, cells } = content
    const layout = (isEarly ? layOutEarly : layOutColumns)(head, cells, room, isComparison)
    // With very large text, a fixed column would leave no room to read the others.
    const isPinned = layout.form === 'scrolling' && (layout.columns[0]?.width ?? 0) <= room.width / 2
    const isMirrored = isRightToLeft(isComparison ? (cells[0]?.[0] ?? '') : head.join(''))
    return { ...layout, titles: withStar(content.titles, picked), isComparison, picked, isPinned, isMirrored, isEarly }
  }, [content, isEarly, room, isComparison, picked])

  const Row = plan.form === 'blocks' ? Block : isEarly ? LateRow : GridRow
  const scrolls = plan.form === 'scrolling'
  const table = (
    <View
      role="table"
      aria-label={label && plain(label, { aloud: true })}
      style={scrolls && { width: Math.max(fullWidthOf(plan), width + 2 * inset) }}
    >
      {plan.form === 'blocks' ? <SortBar plan={plan} sorting={sorting} /> : <Header plan={plan} sorting={sorting} />}
      {order.map((place) => (
        <Row key={place} plan={plan} room={room} cells={rows[place] ?? []} />
      ))}
    </View>
  )
  const pinnedWidth = plan.isPinned ? inset + (plan.columns[0]?.width ?? 0) + plan.gap / 2 : 0
  return (
    <View style={plan.isMirrored && styles.mirrored}>
      <View style={styles.ruler} onLayout={onLayout} />
      {scrolls ? (
        <TableFrame hiddenWidth={fullWidthOf(plan) - width - 2 * inset} pinnedWidth={pinnedWidth}>
          {table}
        </TableFrame>
      ) : (
        table
      )}
    </View>
  )
}

type RowProps = { plan: Plan; room: Room; cells: string[] }

const LateRow = memo(function LateRow({ plan, room, cells }: RowProps): ReactElement {
  const plain = usePlainText()
  const [titles = [], words = []] = [plan.titles, cells].map((row) => row.map((cell) => plain(cell)))
  const layout = layOutLateRow(plan, titles, words, room)
  const Row = layout.form === 'blocks' ? Block : GridRow
  return <Row plan={{ ...plan, ...layout }} room={room} cells={cells} />
}, byValueOf('cells'))

const GridRow = memo(function GridRow({ plan, cells }: RowProps): ReactElement {
  const styles = useGridStyles()
  const plain = usePlainText()
  const { form, titles, variant, isComparison, isMirrored } = plan
  return (
    <View role="row" style={[styles.row, styles.ruled, form === 'stacked' && styles.wrapped]}>
      {plan.columns.map(({ isNumeric }, i) => {
        const cell = cells[i]?.trim() ?? ''
        const isLabel = isComparison && i === 0
        const isOption = isComparison && i > 0
        const box = boxOf(plan, i)
        const text = (
          <RichText
            key={i}
            role={isLabel ? 'rowheader' : 'cell'}
            aria-label={
              isOption ? plain(`${titles[i]?.replace(star, '')}: ${cell || 'not given'}`, { aloud: true }) : undefined
            }
            text={cell || (isOption ? '–' : '')}
            variant={isLabel ? 'footnote' : variant}
            tone={isLabel ? 'muted' : 'text'}
            strong={i === 0}
            tabular={isNumeric}
            style={[
              styles.cell,
              box,
              form === 'stacked' && (isLabel ? styles.above : styles.below),
              form !== 'stacked' && i === plan.picked && styles.picked,
              isNumeric || isMirrored ? styles.right : styles.left,
              isMirrored && [styles.mirrored, { paddingLeft: box.paddingRight, paddingRight: box.paddingLeft }],
            ]}
          />
        )
        return plan.isPinned && i === 0 ? (
          <Pinned key={i} style={styles.pinned}>
            {text}
          </Pinned>
        ) : (
          text
        )
      })}
    </View>
  )
})

const Block = memo(function Block({ plan, cells: [name = '', ...cells] }: RowProps): ReactElement {
  const styles = useGridStyles()
  const plain = usePlainText()
  const { titles, columns, isMirrored, picked } = plan
  // A bare number says nothing without its column's title.
  const heading = /\p{L}/u.test(name) ? name : `${titles[0]} ${name}`.trim()
  return (
    <View role="row" style={[styles.block, styles.ruled, isMirrored && styles.mirrored]}>
      <RichText role={plan.isComparison ? 'rowheader' : 'cell'} text={heading} variant="secondary" strong />
      {cells.map(
        (cell, i) =>
          (cell.trim() !== '' || plan.isComparison) && (
            <View key={i} role="cell" accessible style={[styles.row, styles.labelled, isMirrored && styles.reversed]}>
              <Text
                variant="footnote"
                tone={i + 1 === picked ? 'accent' : 'muted'}
                style={{ width: columns[0]?.width }}
              >
                {plain(titles[i + 1] ?? '')}
              </Text>
              <RichText text={cell.trim() || '–'} variant="cell" style={[styles.value, isMirrored && styles.right]} />
            </View>
          ),
      )}
    </View>
  )
}, byValueOf('cells'))

type TableFrameProps = PropsWithChildren<{ hiddenWidth: number; pinnedWidth: number }>

/** Scrolls a wide table sideways. A fade shows that more columns follow, and a rule that some have passed. */
function TableFrame({ hiddenWidth, pinnedWidth, children }: TableFrameProps): ReactElement {
  const { card, accentTint, hairline } = useColors()
  const [offset, setOffset] = useState(0)
  return (
    <View>
      <SidewaysScroll onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}>{children}</SidewaysScroll>
      {offset > 0 && pinnedWidth > 0 && (
        <View style={[styles.edge, { left: pinnedWidth, width: 1, backgroundColor: hairline }]} />
      )}
      {hiddenWidth - offset > space.s && (
        <Gradient aria-hidden colors={[`${card}00`, card]} style={[styles.edge, styles.end]}>
          <View style={[styles.hint, { backgroundColor: accentTint }]}>
            <Icon of={ChevronRight} size={14} tone="muted" />
          </View>
        </Gradient>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  hint: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: space.xl,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  end: { right: 0, width: space.xl },
})
