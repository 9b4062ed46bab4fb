import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { memo, useMemo, type ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Icon } from '../../ui/Icon'
import { isRightToLeft, useContentWidth } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { textWidth, useTextScale } from '../../ui/textScale'
import { inset, size, space, themedStyles } from '../../ui/theme'
import { RichText, usePlainText } from '../markup/RichText'
import { fullWidthOf, layOutColumns, type Layout } from './layOutColumns'
import { Pinned } from './sideways'
import type { Sort } from './sortRows'
import { TableFrame } from './TableFrame'

type Sorting = { sortable: boolean[]; sort?: Sort; onSort: (column: number) => void }

type Props = {
  label?: string
  titles: string[]
  rows: string[][]
  /** The places in `rows` of those to draw. All rows decide the layout, so sorting and unfolding leave it alone. */
  order: number[]
  sorting?: Sorting
  /** The first column labels the rows, and each other is an option. */
  isComparison?: boolean
  /** The column of the option that is recommended. */
  picked?: number
}

/** What the header and every row share. */
type Plan = Layout &
  Pick<Props, 'titles' | 'isComparison' | 'picked'> & {
    /** A right-to-left table is drawn mirrored, and each text mirrored back, so that it scrolls from the right. */
    isMirrored: boolean
    /** The first column stays in view while the others scroll. */
    isPinned: boolean
  }

const star = '★\u00A0'

/** The cells of a table or a comparison, from one edge of a flush panel to the other. */
export function Grid({ label, titles, rows, order, sorting, isComparison, picked }: Props): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const scale = useTextScale()
  const [width, onLayout] = useContentWidth()
  const plan = useMemo((): Plan => {
    const measure = (text: string, size: number, isStrong: boolean): number => textWidth(text, size, isStrong) * scale
    const starred = titles.map((title, i) => (i === picked ? star + title : title))
    const [head = [], ...cells] = [starred, ...rows].map((row) => row.map((cell) => plain(cell)))
    const layout = layOutColumns(head, cells, { width, measure }, isComparison)
    // With very large text, a fixed column would leave no room to read the others.
    const isPinned = layout.form === 'scrolling' && (layout.columns[0]?.width ?? 0) <= width / 2
    const isMirrored = isRightToLeft(isComparison ? (rows[0]?.[0] ?? '') : titles.join(''))
    return { ...layout, titles: starred, isComparison, picked, isPinned, isMirrored }
  }, [titles, rows, width, scale, isComparison, picked, plain])

  const Row = plan.form === 'blocks' ? Block : GridRow
  const scrolls = plan.form === 'scrolling'
  const table = (
    <View
      role="table"
      aria-label={label && plain(label, { aloud: true })}
      style={scrolls && { width: Math.max(fullWidthOf(plan), width + 2 * inset) }}
    >
      {plan.form === 'blocks' ? (
        rows.length > 2 && <SortBar plan={plan} sorting={sorting} />
      ) : (
        <Header plan={plan} sorting={sorting} />
      )}
      {order.map((place) => (
        <Row key={place} plan={plan} cells={rows[place] ?? []} />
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

type Box = Pick<ViewStyle, 'width' | 'minWidth' | 'maxWidth' | 'flexGrow'> & {
  paddingLeft: number
  paddingRight: number
}

/** A cell holds half of the gap on either side, and the panel's inset at either end, so that a tint has no breaks. */
function boxOf({ columns, gap, form }: Plan, column: number): Box {
  const isAlone = form === 'stacked' && column === 0
  const paddingLeft = column <= Number(form === 'stacked') ? inset : gap / 2
  const paddingRight = isAlone || column === columns.length - 1 ? inset : gap / 2
  const width = Math.floor((columns[column]?.width ?? 0) + paddingLeft + paddingRight)
  return { width: isAlone ? '100%' : width, flexGrow: 1, paddingLeft, paddingRight }
}

type HeaderProps = { plan: Plan; sorting?: Sorting }

function Header({ plan, sorting }: HeaderProps): ReactElement {
  const styles = useStyles()
  return (
    <View role="row" style={[styles.row, styles.header, plan.form === 'stacked' && styles.wrapped]}>
      {plan.titles.map((_, i) =>
        plan.isComparison && i === 0 ? (
          // It stands for the column of labels, so that a screen reader pairs each title with its own values.
          <View key={i} role="cell" style={boxOf(plan, i)} />
        ) : (
          <Heading key={i} plan={plan} sorting={sorting} column={i} box={boxOf(plan, i)} />
        ),
      )}
    </View>
  )
}

/** Blocks name their own cells, so their header holds only the columns that sort. */
function SortBar({ plan, sorting }: HeaderProps): ReactElement | null {
  const styles = useStyles()
  if (!sorting?.sortable.includes(true)) return null
  const box = { paddingLeft: 6, paddingRight: 6, minWidth: size.target, maxWidth: '100%' } as const
  return (
    <View role="row" style={[styles.row, styles.header, styles.wrapped, styles.bar]}>
      <Icon of={ArrowDownUp} size={14} tone="muted" />
      {sorting.sortable.map(
        (sorts, i) => sorts && <Heading key={i} plan={plan} sorting={sorting} column={i} box={box} />,
      )}
    </View>
  )
}

function Heading({ plan, sorting, column, box }: HeaderProps & { column: number; box: Box }): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const { paddingLeft, paddingRight, ...outer } = box
  const title = plan.titles[column] ?? ''
  const isNumeric = plan.columns[column]?.isNumeric
  const isPinned = plan.isPinned && column === 0
  const isPicked = column === plan.picked
  const sort = sorting?.sort?.column === column ? sorting.sort : undefined
  const direction = sort && (sort.descending ? 'descending' : 'ascending')
  const Cell = isPinned ? Pinned : View
  const inner = [styles.heading, isNumeric && !plan.isMirrored && styles.reversed, { paddingLeft, paddingRight }]
  const words = (
    <RichText
      text={title}
      variant="footnote"
      strong
      tone={isPicked ? 'onAccent' : sort || plan.isComparison ? 'accent' : 'text'}
      style={[
        styles.title,
        isNumeric || plan.isMirrored ? styles.right : styles.left,
        plan.isMirrored && styles.mirrored,
      ]}
    />
  )
  return (
    <Cell
      role="columnheader"
      aria-sort={direction}
      {...(isPicked && { accessible: true, 'aria-label': `${plain(title.replace(star, ''))}, recommended` })}
      style={[outer, isPinned && styles.header, isPicked && styles.pickedHeading]}
    >
      {sorting?.sortable[column] ? (
        <Press
          label={plain(title, { aloud: true }).trim() || `Column ${column + 1}`}
          accessibilityHint={direction ? `Sorted ${direction}` : 'Sorts the table'}
          style={[inner, styles.target]}
          onPress={() => sorting.onSort(column)}
        >
          {words}
          {sort && (
            <View style={[styles.arrow, isNumeric && !plan.isMirrored && styles.arrowBefore]}>
              <Icon of={sort.descending ? ArrowDown : ArrowUp} size={12} tone="accent" />
            </View>
          )}
        </Press>
      ) : (
        <View style={inner}>{words}</View>
      )}
    </Cell>
  )
}

type RowProps = { plan: Plan; cells: string[] }

const GridRow = memo(function GridRow({ plan, cells }: RowProps): ReactElement {
  const styles = useStyles()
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
  const styles = useStyles()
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
})

const useStyles = themedStyles((colors) => ({
  ruler: { marginHorizontal: inset },
  row: { flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse' },
  wrapped: { flexWrap: 'wrap' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  mirrored: { transform: [{ scaleX: -1 }] },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },

  header: { backgroundColor: colors.accentTint },
  bar: { alignItems: 'center', columnGap: space.xs, paddingHorizontal: inset },
  heading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  target: { minHeight: size.target, outlineOffset: -2 },
  title: { flexShrink: 1, minWidth: 0, paddingVertical: 9 },
  pickedHeading: { backgroundColor: colors.accent },
  // It hangs in the gap, so that sorting never wraps a title.
  arrow: { width: 0, alignItems: 'flex-start' },
  arrowBefore: { alignItems: 'flex-end' },

  cell: { paddingVertical: space.s },
  above: { paddingBottom: 0 },
  below: { paddingTop: 1 },
  picked: { backgroundColor: colors.accentWash },
  pinned: { backgroundColor: colors.card },

  block: { gap: 3, paddingHorizontal: inset, paddingVertical: 10 },
  labelled: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
}))
