import type { ReactElement } from 'react'
import { View } from 'react-native'
import { transition } from './motion'
import { radius, themedStyles } from './theme'

/** Drawn, because react-native-web's switch holds an input, which may not sit inside another control. */
export function SwitchMark({ value }: { value: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.track, value && styles.on]}>
      <View style={[styles.thumb, value && styles.moved]} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    ...transition(150, 'background-color'),
  },
  on: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
    ...transition(150, 'transform'),
  },
  moved: { transform: [{ translateX: 20 }] },
}))
