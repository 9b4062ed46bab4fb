import { scaleLinear } from 'd3-scale'
import { useId, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { themedStyles, useColors } from '../../ui/theme'

export type Range = { lowC: number; highC: number }

/** The temperature at which each of the theme's `warmth` colours stands. */
const warmthAtC = [-2, 7, 14, 20, 27, 36]
const thickness = 6

/** A day's low to high, placed on the scale that all the days share. */
export function RangeBar({ day, scale }: { day: Range; scale: Range }): ReactElement {
  const styles = useStyles()
  const gradient = useId()
  const colorAt = scaleLinear(warmthAtC, useColors().warmth).clamp(true)
  const span = day.highC - day.lowC
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flexGrow: day.lowC - scale.lowC }} />
      <View style={[styles.range, { flexGrow: span }]}>
        <Svg width="100%" height={thickness} style={styles.paint}>
          <Defs>
            <LinearGradient id={gradient}>
              {[0, 0.33, 0.67, 1].map((share) => (
                <Stop key={share} offset={share} stopColor={colorAt(day.lowC + span * share)} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={thickness} fill={`url(#${gradient})`} />
        </Svg>
      </View>
      <View style={{ flexGrow: scale.highC - day.highC }} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    flex: 1,
    height: thickness,
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: thickness,
    backgroundColor: colors.fill,
  },
  range: { minWidth: thickness, borderRadius: thickness, overflow: 'hidden' },
  paint: { position: 'absolute' },
}))
