import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { Pinned } from './sideways'
import type { Sort } from './sortRows'
import { useTableStyles, type Grid } from './tableStyles'

type Props = Grid & { sort?: Sort; onSort: (column: number) => void }

export function TableHeader({ columns, isMirrored, sort, onSort }: Props): ReactElement {
  const styles = useTableStyles()
  const direction = sort?.descending ? 'descending' : 'ascending'
  return (
    <View role="row" style={styles.row}>
      {columns.map(({ title, isNumeric, isPinned, box }, i) => {
        const Cell = isPinned ? Pinned : View
        const isSorted = sort?.column === i
        const { paddingLeft, paddingRight } = box
        const wholeCell = { marginLeft: -paddingLeft, marginRight: -paddingRight, paddingLeft, paddingRight }
        return (
          <Cell
            key={i}
            role="columnheader"
            aria-sort={isSorted ? direction : undefined}
            style={[isPinned && styles.pinned, box]}
          >
            <Press
              label={title.trim() || `Column ${i + 1}`}
              accessibilityHint={isSorted ? `Sorted ${direction}` : 'Sorts the table'}
              style={[styles.heading, isNumeric && !isMirrored && styles.reversed, wholeCell]}
              onPress={() => onSort(i)}
            >
              <Text
                variant="footnote"
                strong
                tone={isSorted ? 'accent' : 'muted'}
                style={[
                  styles.title,
                  isNumeric || isMirrored ? styles.right : styles.left,
                  isMirrored && styles.mirrored,
                ]}
              >
                {title}
              </Text>
              {isSorted && <Icon of={sort.descending ? ArrowDown : ArrowUp} size={12} tone="accent" />}
            </Press>
          </Cell>
        )
      })}
    </View>
  )
}
