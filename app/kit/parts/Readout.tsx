import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { size } from '../../ui/theme'
import { BigFigure } from './BigFigure'
import { directionOf } from './directionOf'
import { RecordsTotal } from './RecordsTotal'

type Props = { caption: string; figure: string; onOpenRecords?: () => void }

/** A named figure that changes in place. It holds its height, so what the user is touching below it stays still. */
export function Readout({ caption, figure, onOpenRecords }: Props): ReactElement {
  return (
    <View>
      <Text variant="secondary" tone="muted" numberOfLines={1}>
        {caption}
      </Text>
      <View style={[styles.figure, directionOf(caption)]}>
        {onOpenRecords ? <RecordsTotal total={figure} onPress={onOpenRecords} /> : <BigFigure text={figure} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ figure: { minHeight: scalable(size.target), alignItems: 'center' } })
