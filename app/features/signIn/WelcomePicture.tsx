import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { radius, space, useColors } from '../../ui/theme'

const bars = [34, 58, 44, 84, 66]
const ticks = [72, 52, 64]

/** Three small answers: a chart, a route and a checklist. */
export function WelcomePicture(): ReactElement {
  const { card, fill, accent, accentTint, onAccent, outline, chart } = useColors()
  return (
    <View aria-hidden style={{ aspectRatio: 340 / 176, marginBottom: space.l }}>
      <Svg width="100%" height="100%" viewBox="0 0 340 176">
        <Rect width={184} height={176} rx={radius.card} fill={card} />
        <Rect x={18} y={20} width={64} height={8} rx={4} fill={fill} />
        <Rect x={18} y={36} width={104} height={14} rx={7} fill={fill} />
        {bars.map((height, i) => (
          <Rect
            key={i}
            x={18 + i * 31}
            y={158 - height}
            width={24}
            height={height}
            rx={6}
            fill={i === 3 ? accent : accentTint}
          />
        ))}

        <Rect x={194} width={146} height={76} rx={radius.card} fill={card} />
        <Path
          d="M222 50C244 50 244 24 268 26S292 52 314 42"
          stroke={outline}
          strokeWidth={2}
          strokeDasharray="1 6"
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={222} cy={50} r={8} fill={chart[1]} />
        <Circle cx={268} cy={26} r={8} fill={chart[1]} />
        <Circle cx={314} cy={42} r={8} fill={chart[1]} />

        <Rect x={194} y={86} width={146} height={90} rx={radius.card} fill={card} />
        {ticks.map((width, i) => (
          <G key={i} transform={`translate(220 ${108 + i * 23})`}>
            <Circle r={8} fill={i < 2 ? chart[2] : fill} />
            {i < 2 && (
              <Path
                d="M-3.5 0l2.5 2.5 4.5-5"
                stroke={onAccent}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
                fill="none"
              />
            )}
            <Rect x={18} y={-4} width={width} height={8} rx={4} fill={fill} />
          </G>
        ))}
      </Svg>
    </View>
  )
}
