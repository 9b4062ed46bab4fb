import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { size } from '../../ui/theme'
import { RichText, usePlainText } from '../markup/RichText'
import { boxOf, star, useGridStyles, type Box, type Plan } from './gridPlan'
import { Pinned } from './sideways'
import type { Sort, SortKeys } from './sortRows'

export type Sorting = { keys: (SortKeys | undefined)[]; sort?: Sort; onSort: (column: number) => void }

type HeaderProps = { plan: Plan; sorting?: Sorting }

export function Header({ plan, sorting }: HeaderProps): ReactElement {
  const styles = useGridStyles()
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

/** Blocks name their own cells, so their header holds only the columns worth sorting: figures, or many words. */
export function SortBar({ plan, sorting }: HeaderProps): ReactElement | null {
  const styles = useGridStyles()
  const offered = plan.titles.flatMap((title, i) => {
    const keys = sorting?.keys[i] ?? []
    const isWorthIt = keys.length > (keys.some((key) => typeof key === 'number') ? 1 : 6)
    return title.trim() && (isWorthIt || (sorting && plan.isEarly)) ? i : []
  })
  if (offered.length === 0) return null
  const box = { paddingLeft: 6, paddingRight: 6, minWidth: size.target, maxWidth: '100%' } as const
  return (
    <View role="row" style={[styles.row, styles.header, styles.wrapped, styles.bar]}>
      <Icon of={ArrowDownUp} size={14} tone="muted" />
      {offered.map((i) => (
        <Heading key={i} plan={plan} sorting={sorting} column={i} box={box} />
      ))}
    </View>
  )
}

function Heading({ plan, sorting, column, box }: HeaderProps & { column: number; box: Box }): ReactElement {
  const styles = useGridStyles()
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
      {sorting?.keys[column] ? (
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
        <View style={[inner, sorting && plan.isEarly && styles.target]}>{words}</View>
      )}
    </Cell>
  )
}
