import { axisCharacter, type Frame } from './plotFrame'
import type { Chart } from './readChart'

export type AxisName = { name: string; left: number; width: number; textAlign: 'left' | 'center' | 'right' }

const sampled = 12

/** As many evenly spaced labels as fit under a plot. One that would stick out is held to the plot's edge. */
export function axisNames({ series, axisNameOf }: Chart, { width, band, x }: Frame, textScale: number): AxisName[] {
  const widthOf = (name: string): number => Math.min(name.length * axisCharacter * textScale, width / 2 - 4)
  const widest = Math.max(...series.slice(-sampled).map((point) => widthOf(axisNameOf(point))))
  const overhang = Math.max(0, (widest - band) / 2)
  const needed = overhang > 0 ? Math.ceil(Math.max(widest + overhang + 8, width / 7) / band) : 1
  const last = series.length - 1
  const stride = Math.min(last, Math.max(needed, Math.ceil(series.length / 31)))

  return series.flatMap((point, i): AxisName[] => {
    if (i % stride !== 0) return []
    const name = axisNameOf(point)
    const room = stride * band
    const half = widthOf(name) / 2
    const atEdge = Math.min(width / 2 - 4, Math.max(widest, band))
    if (x(i) < half) return [{ name, left: 0, width: atEdge + 4, textAlign: 'left' }]
    if (x(i) > width - half) return [{ name, left: width - atEdge - 4, width: atEdge + 4, textAlign: 'right' }]
    const box = Math.min(room, Math.max(widest + 8, band))
    return [{ name, left: x(i) - box / 2, width: box, textAlign: 'center' }]
  })
}
