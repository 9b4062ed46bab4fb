import { parseToRgba } from 'color2k'
import { useId, type ReactElement } from 'react'
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

/** A view whose ground runs through `colors` from left to right. A browser needs no more elements for that. */
export function Gradient({ colors, style, children, ...rest }: ViewProps & { colors: string[] }): ReactElement {
  const id = useId()
  const css = Platform.OS === 'web' && ({ backgroundImage: `linear-gradient(90deg, ${colors.join()})` } as ViewStyle)
  return (
    <View style={[style, css]} {...rest}>
      {!css && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={id}>
              {colors.map((color, i) => (
                <Stop key={i} offset={i / (colors.length - 1)} stopColor={color} stopOpacity={parseToRgba(color)[3]} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      )}
      {children}
    </View>
  )
}
