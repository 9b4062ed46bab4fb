import { useEffect, useState, type ReactElement } from 'react'
import { Path, Rect } from 'react-native-svg'
import { useColors } from '../../ui/theme'
import { landPath, showsLand } from './landPath'
import type { PlotView } from './plotView'

function grid({ width, height }: PlotView, cell: number, inset: number): string {
  const lines = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / cell) }, (_, i) => inset + i * cell)
  return [
    ...lines(width).map((x) => `M${x} 0V${height}`),
    ...lines(height).map((y) => `M0 ${height - y}H${width}`),
  ].join('')
}

type Props = {
  view: PlotView
  /** The side of a grid square, and how far from the bottom left corner the grid starts. */
  cell: number
  inset: number
}

/** Land and sea at the scale of countries. At that of a city, and until the atlas has loaded, a plain grid. */
export function Ground({ view, cell, inset }: Props): ReactElement {
  const colors = useColors()
  const [land, setLand] = useState<{ view: PlotView; path: string }>()
  useEffect(() => {
    if (!showsLand(view)) return undefined
    let isCurrent = true
    // If the atlas cannot be fetched, the grid still shows the pins truly.
    landPath(view).then(
      (path) => isCurrent && setLand({ view, path }),
      () => {},
    )
    return () => void (isCurrent = false)
  }, [view])

  const hasLand = land?.view === view
  return (
    <>
      <Rect width={view.width} height={view.height} fill={hasLand ? colors.water : colors.land} />
      {hasLand ? (
        <Path
          testID="land"
          d={land.path}
          fill={colors.land}
          stroke={colors.border}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
      ) : (
        <Path d={grid(view, cell, inset)} stroke={colors.border} strokeOpacity={0.5} />
      )}
    </>
  )
}
