import type { PropsOf } from '@va/contract/kit'
import { scaleBand, scaleLinear } from 'd3-scale'
import { arc, line, pie } from 'd3-shape'
import type { ReactElement } from 'react'
import Svg, { G, Path, Rect } from 'react-native-svg'
import { slicesOf } from '../../../kit/chart/slicesOf'
import { useColors } from '../../../ui/theme'
import { canvas, canvasProps } from './canvas'

const margin = 20
const mostMarks = 31

export function ChartPreview({ kind, series }: PropsOf<'chart'>): ReactElement {
  const { chart } = useColors()
  if (kind === 'pie' && series.every(({ value }) => value >= 0)) {
    const angles = pie<number>().sortValues(null).padAngle(0.05)(slicesOf(series).map(({ value }) => value))
    return (
      <Svg {...canvasProps}>
        <G transform={`translate(${canvas.width / 2} ${canvas.height / 2})`}>
          {angles.map((angle, i) => (
            <Path
              key={i}
              d={arc().cornerRadius(2)({ ...angle, innerRadius: 26, outerRadius: 41 }) ?? ''}
              fill={chart[i]}
            />
          ))}
        </G>
      </Svg>
    )
  }

  const values = series.filter((_, i) => i % Math.ceil(series.length / mostMarks) === 0).map(({ value }) => value)
  const x = scaleBand([...values.keys()], [margin, canvas.width - margin]).padding(0.25)
  const y = scaleLinear([Math.min(0, ...values), Math.max(0, ...values)], [canvas.height - margin, margin])
  const points = values.map((value, i): [number, number] => [x(i) ?? 0, y(value)])
  return (
    <Svg {...canvasProps}>
      {kind === 'line' && values.length > 1 ? (
        <Path
          d={line().x(([left]) => left + x.bandwidth() / 2)(points) ?? ''}
          fill="none"
          stroke={chart[0]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : (
        points.map(([left, end], i) => (
          <Rect
            key={i}
            x={left}
            y={Math.min(end, y(0))}
            width={x.bandwidth()}
            height={Math.abs(end - y(0))}
            rx={3}
            fill={chart[0]}
          />
        ))
      )}
    </Svg>
  )
}
