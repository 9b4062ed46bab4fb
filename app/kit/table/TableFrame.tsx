import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gradient } from '../../ui/Gradient'
import { Icon } from '../../ui/Icon'
import { size, space, useColors } from '../../ui/theme'
import { SidewaysScroll } from './sideways'

type Props = PropsWithChildren<{ hiddenWidth: number; pinnedWidth: number }>

/** Scrolls a wide table sideways. A fade shows that more columns follow, and a rule that some have passed. */
export function TableFrame({ hiddenWidth, pinnedWidth, children }: Props): ReactElement {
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
