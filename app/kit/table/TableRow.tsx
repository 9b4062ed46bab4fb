import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../../ui/Text'
import { Pinned } from './sideways'
import { useTableStyles, type Grid } from './tableStyles'

export const TableRow = memo(function TableRow({
  cells,
  columns,
  isMirrored,
}: Grid & { cells: string[] }): ReactElement {
  const styles = useTableStyles()
  return (
    <View role="row" style={[styles.row, styles.ruled]}>
      {columns.map(({ isNumeric, box }, i) => {
        const text = [styles.text, isNumeric || isMirrored ? styles.right : styles.left, isMirrored && styles.mirrored]
        return i === 0 ? (
          <Pinned key={i} role="cell" style={[styles.cell, styles.pinned, box]}>
            <Text variant="secondary" strong style={text}>
              {cells[i]}
            </Text>
          </Pinned>
        ) : (
          <View key={i} role="cell" style={[styles.cell, box]}>
            <Text variant="secondary" tabular={isNumeric} style={text}>
              {cells[i]}
            </Text>
          </View>
        )
      })}
    </View>
  )
})
