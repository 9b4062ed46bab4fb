import Trash from 'lucide-react-native/icons/trash'
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { Animated, PanResponder, Platform, StyleSheet, View, type ViewStyle } from 'react-native'
import { Icon } from '../../ui/Icon'
import { useReduceMotion } from '../../ui/motion'
import { radius, space, themedStyles } from '../../ui/theme'

const startsAt = 10
const deletesAt = 64
const exitsAt = 400

/** Its child slides away to the left, and comes back unless `onDelete` succeeds. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => Promise<boolean> }>): ReactElement {
  const styles = useStyles()
  const duration = useReduceMotion() ? 0 : 180
  const [offset] = useState(() => new Animated.Value(0))
  const [isSwiping, setSwiping] = useState(false)

  const { panHandlers } = useMemo(() => {
    const slide = (toValue: number): Promise<unknown> =>
      new Promise((done) =>
        Animated.timing(offset, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start(done),
      )
    async function release(distance: number): Promise<void> {
      if (distance >= deletesAt && (await slide(-exitsAt).then(onDelete))) return
      await slide(0)
      setSwiping(false)
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => -dx > Math.max(startsAt, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => void release(-dx),
      onPanResponderTerminate: () => void release(0),
    })
  }, [offset, duration, onDelete])

  return (
    <View style={styles.frame} {...panHandlers}>
      {isSwiping && (
        <View style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon of={Trash} tone="danger" size={24} />
        </View>
      )}
      <Animated.View style={[isSwiping && styles.untouchable, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  frame: {
    borderRadius: radius.card,
    overflow: 'hidden',
    ...Platform.select({ web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } as ViewStyle }),
  },
  behind: { alignItems: 'flex-end', justifyContent: 'center', padding: space.xl, backgroundColor: colors.dangerTint },
  // A browser would take the end of the drag for a click.
  untouchable: { pointerEvents: 'none' },
}))
