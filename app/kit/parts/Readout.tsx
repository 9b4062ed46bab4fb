import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { size } from '../../ui/theme'
import { BigFigure } from './BigFigure'
import { directionOf } from './directionOf'
import { RecordsTotal } from './RecordsTotal'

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

const styles = StyleSheet.create({ figure: { minHeight: scalable(size.target), alignItems: 'center' } })
