import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTextScale } from '../../ui/textScale'
import { Readout } from '../results/Readout'
import { SeriesKey } from './Legend'
import { axisNames, barFigures, PlotAxes, PlotHead } from './PlotAxes'
import { plotFrame, plotHeight, type PlotShape } from './plotFrame'
import { BarMarks, Canvas, Grow, LineMarks } from './PlotMarks'
import { against, largestOf, speak, type Chart, type DrawingProps } from './readChart'
import { Scrubber, useSelection } from './Scrubber'
import { hasBareFigures } from './shapeOf'

type Props = DrawingProps & {
  shape: PlotShape
  /** The figure above it while no point is chosen. */
  lead?: { caption: string; figure: string }
}

const mostSpoken = 31

/** A line or upright bars, under a figure that follows the user's finger. */
export function Plot({ chart, name, shape, width, host, isNew, openRecords, headline, lead }: Props): ReactElement {
  const { series, names, unit, nameOf, format } = chart
  const textScale = useTextScale()
  const frame = plotFrame(chart, shape, { width, height: plotHeight, textScale })
  const [selected, select] = useSelection(host, series.length)
  const isLine = shape === 'line'
  const Marks = isLine ? LineMarks : BarMarks
  const largest = largestOf(series)
  const resting = isLine || names ? series.findLastIndex(({ value }) => !Number.isNaN(value)) : series.indexOf(largest)
  const point = series[selected ?? resting] ?? largest

  const open = (index: number): void => {
    const chosen = series[index]
    if (chosen?.value) openRecords?.(nameOf(chosen), [chosen.label])
    select(chosen?.value || index === selected ? undefined : index)
  }

  const isColumns = shape === 'columns'
  const isBare = hasBareFigures(chart)
  const caption =
    selected === undefined && !isLine ? `Highest · ${nameOf(point)}` : nameOf(point) + against(chart, point)
  // Series that stand side by side, such as income and spending, have no sum that means anything.
  const hasSum = !names || chart.isStacked
  const reading = { caption: nameOf(point), figures: point.values?.map(openRecords ? format : chart.formatBare) ?? [] }

  return (
    <>
      {openRecords ? (
        <View>
          {selected === undefined || !hasSum ? (
            <Readout caption={chart.totalName} figure={format(chart.total)} onOpenRecords={() => openRecords(name)} />
          ) : (
            <Readout
              caption={caption}
              figure={format(point.value)}
              onOpenRecords={point.value ? () => open(selected) : undefined}
            />
          )}
          {headline}
        </View>
      ) : lead ? (
        <View>
          <Readout {...(selected === undefined ? lead : { caption, figure: format(point.value) })} />
          {headline}
        </View>
      ) : names || isColumns ? (
        isBare && unit ? (
          <PlotHead unit={unit} />
        ) : null
      ) : (
        <PlotHead unit={unit} caption={caption} figure={format(point.value)} />
      )}
      <PlotAxes
        axis={frame}
        names={axisNames(chart, frame, textScale)}
        notes={isColumns ? barFigures(chart, frame, isBare ? chart.formatBare : format, textScale) : undefined}
        xUnit={chart.xUnit}
      >
        <Grow
          aria-hidden
          way="up"
          isNew={isNew}
          style={{ transformOrigin: [0, isLine ? frame.height : frame.y(0), 0] }}
        >
          <Canvas axis={frame}>
            <Marks chart={chart} frame={frame} selected={selected} resting={resting} />
          </Canvas>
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
      </PlotAxes>
      {names && <SeriesKey names={names} reading={selected === undefined && !isLine ? undefined : reading} />}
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

const styles = StyleSheet.create({ bands: { flexDirection: 'row' }, band: { flex: 1 } })
