import { useId, type ReactElement } from 'react'
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg'
import { useColors } from '../../ui/theme'
import type { Frame } from './plotFrame'
import { barPath, barsPath, linePaths } from './plotPaths'
import type { Point } from './readChart'

type Props = { series: Point[]; frame: Frame; selected?: number }

const roomForDots = 20

export function LineMarks({ series, frame, selected }: Props): ReactElement {
  const { chart, card, outline } = useColors()
  const [color] = chart
  const fade = useId()
  const { stroke, under } = linePaths(series, frame)
  const marked = selected ?? series.length - 1
  const x = frame.x(marked)
  return (
    <>
      <Defs>
        <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.24} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={under} fill={`url(#${fade})`} />
      <Path d={stroke} fill="none" stroke={color} strokeWidth={frame.band < 2 ? 1.5 : 2.5} strokeLinejoin="round" />
      {frame.band >= roomForDots &&
        series.map(({ value }, i) => (
          <Circle key={i} cx={frame.x(i)} cy={frame.y(value)} r={3} fill={card} stroke={color} strokeWidth={2} />
        ))}
      {selected !== undefined && <Line x1={x} x2={x} y1={0} y2={frame.height} stroke={outline} />}
      <Circle cx={x} cy={frame.y(series[marked]?.value ?? 0)} r={6} fill={color} stroke={card} strokeWidth={2} />
    </>
  )
}

export function BarMarks({ series, frame, selected }: Props): ReactElement {
  const [color] = useColors().chart
  const bars = barsPath(series, frame)
  return (
    <>
      <Path d={bars} fill={color} opacity={selected === undefined ? 1 : 0.35} />
      {selected !== undefined && (
        <Path d={barPath([frame.x(selected), frame.y(series[selected]?.value ?? 0)], frame)} fill={color} />
      )}
    </>
  )
}
