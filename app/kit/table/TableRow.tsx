import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../../ui/Text'
import { Pinned } from './sideways'
import { useTableStyles, type Grid } from './tableStyles'

export const TableRow = memo(function TableRow({
  cells,
  columns,
  variant,
  isMirrored,
}: Grid & { cells: string[] }): ReactElement {
  const styles = useTableStyles()
  return (
    <View role="row" style={[styles.row, styles.ruled]}>
      {columns.map(({ isNumeric, isPinned, box }, i) => {
        const text = [styles.text, isNumeric || isMirrored ? styles.right : styles.left, isMirrored && styles.mirrored]
        const Cell = isPinned ? Pinned : View
        return (
          <Cell key={i} role="cell" style={[isPinned && styles.pinned, box]}>
            <Text variant={variant} strong={i === 0} tabular={isNumeric} style={text}>
              {cells[i]}
            </Text>
          </Cell>
        )
      })}
    </View>
  )
})
