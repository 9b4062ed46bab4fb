import type { ReactElement } from 'react'
import { Switch, View } from 'react-native'
import { useColors } from './theme'

/** The system's switch, as a picture: the row around it takes the press and speaks. */
export function SwitchMark({ value }: { value: boolean }): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={value} thumbColor={colors.thumb} trackColor={{ true: colors.accent, false: colors.outline }} />
    </View>
  )
}
