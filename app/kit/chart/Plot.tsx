import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg from 'react-native-svg'
import { useTextScale } from '../../ui/textScale'
import { space, typeScale } from '../../ui/theme'
import { Readout } from '../results/Readout'
import { Grow } from './Grow'
import { PlotAxes } from './PlotAxes'
import type { Frame, PlotShape } from './plotFrame'
import { BarMarks, LineMarks } from './PlotMarks'
import { against, largestOf, speak, type Chart, type DrawingProps } from './readChart'
import { Scrubber, useSelection } from './Scrubber'

type Props = DrawingProps & { shape: PlotShape; frame: Frame }

/** Room beside the plot for a dot on its very edge. */
const bleed = space.s
const mostSpoken = 31

/** A line or upright bars, under a figure that follows the user's finger. */
export function Plot({ chart, name, shape, frame, host, isNew, openRecords, headline }: Props): ReactElement {
  const { series, nameOf, format } = chart
  const { width, height } = frame
  const textScale = useTextScale()
  const [selected, select] = useSelection(host, series.length)
  const isLine = shape === 'line'
  const Marks = isLine ? LineMarks : BarMarks
  const largest = largestOf(series)
  const resting = isLine ? series.length - 1 : series.indexOf(largest)
  const point = series[selected ?? resting] ?? largest

  const open = (index: number): void => {
    const chosen = series[index]
    if (chosen?.value) openRecords?.(nameOf(chosen), [chosen.label])
    select(chosen?.value || index === selected ? undefined : index)
  }

  return (
    <>
      {(openRecords || shape !== 'columns') && (
        <View>
          {openRecords && selected === undefined ? (
            <Readout caption={chart.totalName} figure={format(chart.total)} onOpenRecords={() => openRecords(name)} />
          ) : (
            <Readout
              caption={
                selected === undefined && !isLine ? `Highest · ${nameOf(point)}` : nameOf(point) + against(chart, point)
              }
              figure={format(point.value)}
              onOpenRecords={openRecords && point.value ? () => open(selected ?? resting) : undefined}
            />
          )}
          {headline}
        </View>
      )}
      <View style={{ height: height + typeScale.axis.line * textScale }}>
        <PlotAxes chart={chart} frame={frame} />
        <View style={{ width, height }}>
          <Grow aria-hidden way="up" isNew={isNew} style={{ transformOrigin: [0, isLine ? height : frame.y(0), 0] }}>
            <Svg
              width={width + 2 * bleed}
              height={height}
              viewBox={`${-bleed} 0 ${width + 2 * bleed} ${height}`}
              style={styles.marks}
            >
              <Marks series={series} frame={frame} selected={selected} />
            </Svg>
          </Grow>
          {series.length <= mostSpoken && <SpokenValues chart={chart} />}
          <Scrubber
            label={`${name}, ${isLine ? 'line' : 'bar'} chart`}
            count={series.length}
            selected={selected}
            resting={resting}
            spoken={speak(chart, point)}
            indexAt={frame.indexAt}
            onSelect={select}
            onOpen={openRecords && !isLine ? open : undefined}
          />
        </View>
      </View>
    </>
  )
}

/** Lets a screen reader read a short series straight through. A long one is stepped through with the scrubber. */
function SpokenValues({ chart }: { chart: Chart }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.bands]}>
      {chart.series.map((point, i) => (
        <View key={i} accessible role="img" aria-label={speak(chart, point)} style={styles.band} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ marks: { marginLeft: -bleed }, bands: { flexDirection: 'row' }, band: { flex: 1 } })
