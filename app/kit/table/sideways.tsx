import { createContext, use, useState, type ReactElement } from 'react'
import { Animated, type ScrollViewProps, type ViewProps } from 'react-native'

const Offset = createContext<Animated.Value | 0>(0)

export function SidewaysScroll({ onScroll, ...rest }: ScrollViewProps): ReactElement {
  const [x] = useState(() => new Animated.Value(0))
  const follow = Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
    useNativeDriver: true,
    listener: onScroll,
  })
  return (
    <Offset value={x}>
      <Animated.ScrollView horizontal bounces={false} overScrollMode="never" onScroll={follow} {...rest} />
    </Offset>
  )
}

/** Stays in place while the `SidewaysScroll` around it moves. It follows on the UI thread, so it never lags. */
export function Pinned({ style, ...rest }: ViewProps): ReactElement {
  return <Animated.View style={[style, { zIndex: 1, transform: [{ translateX: use(Offset) }] }]} {...rest} />
}
