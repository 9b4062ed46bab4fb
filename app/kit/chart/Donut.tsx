import { arc, pie } from 'd3-shape'
import type { ReactElement, ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { splitUnit } from '../../ui/Figures'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { size, space, useColors } from '../../ui/theme'
import { Readout } from '../results/Readout'
import { Legend } from './Legend'
import { Grow } from './PlotMarks'
import { speak, type DrawingProps, type Slice } from './readChart'
import { Scrubber, useSelection } from './Scrubber'

const fitsInCentre = (figure: string, textScale: number): boolean =>
  textScale < 1.4 && splitUnit(figure).every((part = '') => part.length * textScale <= 11)

/** The readout, set to fit the hole of a donut. */
function DonutCentre({ caption, figure, onOpenRecords }: ComponentProps<typeof Readout>): ReactElement {
  const [number, unit] = splitUnit(figure)
  const isShort = number.length * useTextScale() <= 8
  const amount = (
    <View>
      <Text variant={isShort ? 'title' : 'section'} style={styles.text}>
        {number}
      </Text>
      {unit && (
        <Text variant="footnote" strong tone="muted" style={styles.text}>
          {/* The second space balances the unit's own. */}
          {unit}{' '}
        </Text>
      )}
    </View>
  )
  // The caption stays outside the button, whose name would hide it from a screen reader.
  return (
    <View style={[styles.centre, !onOpenRecords && styles.passive]}>
      <Text variant="footnote" tone="muted" numberOfLines={1} style={[styles.text, styles.caption]}>
        {caption}
      </Text>
      {onOpenRecords ? (
        <Press label={`${figure}, show records`} style={styles.total} onPress={onOpenRecords}>
          {amount}
        </Press>
      ) : (
        amount
      )}
    </View>
  )
}

const outerRadius = 108
const innerRadius = 80
const diameter = 2 * outerRadius

const anglesOf = pie<number>().sortValues(null).padAngle(0.022)
const outline = arc().cornerRadius(4)

export function Donut({
  chart,
  name,
  slices,
  host,
  isNew,
  openRecords,
  headline,
}: DrawingProps & { slices: Slice[] }): ReactElement {
  const colors = useColors()
  const [selected, select] = useSelection(host, slices.length)
  const textScale = useTextScale()
  const isCentred = [{ value: chart.total }, ...slices].every(({ value }) =>
    fitsInCentre(chart.format(value), textScale),
  )
  const angles = anglesOf(slices.map(({ value }) => value / chart.total).filter((share) => share > 0))
  const slice = selected === undefined ? undefined : slices[selected]

  const indexAt = (x: number, y: number): number | undefined => {
    const angle = Math.PI - Math.atan2(x - outerRadius, y - outerRadius)
    const isInHole = Math.hypot(x - outerRadius, y - outerRadius) < innerRadius - space.l
    return isInHole ? undefined : angles.find(({ endAngle }) => angle <= endAngle)?.index
  }
  const open = (index: number | undefined): void => {
    const chosen = index === undefined ? undefined : slices[index]
    const labels = chosen?.parts.map(({ label }) => label)
    openRecords?.(chosen ? chart.nameOf(chosen) : name, labels)
    select(undefined)
  }
  const spoken = slice ?? slices[0]
  // "Total 100%" says nothing, so percentages lead with the largest.
  const named = chart.isInPercent ? spoken : slice
  const readout = {
    caption: named ? chart.nameOf(named) : chart.totalName,
    figure: chart.format(named?.value ?? chart.total),
    onOpenRecords: openRecords && (() => open(selected)),
  }

  return (
    <>
      {!isCentred && <Readout {...readout} />}
      <View style={styles.donut}>
        <Grow aria-hidden way="round" isNew={isNew} style={StyleSheet.absoluteFill}>
          <Svg width={diameter} height={diameter} viewBox={`${-outerRadius} ${-outerRadius} ${diameter} ${diameter}`}>
            {angles.map((angle, i) => (
              <Path
                key={i}
                d={outline({ ...angle, innerRadius, outerRadius }) ?? ''}
                fill={colors.chart[i]}
                opacity={slice && i !== selected ? 0.3 : 1}
              />
            ))}
          </Svg>
        </Grow>
        <Scrubber
          label={`${name}, pie chart`}
          count={slices.length}
          selected={selected}
          resting={0}
          spoken={spoken ? speak(chart, spoken) : ''}
          indexAt={indexAt}
          onSelect={select}
          onOpen={openRecords && open}
        />
        {isCentred && <DonutCentre {...readout} />}
      </View>
      {headline}
      <Legend
        chart={chart}
        slices={slices}
        selected={selected}
        onPress={openRecords ? open : (index) => select(index === selected ? undefined : index)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  centre: { maxWidth: 148, alignItems: 'center' },
  total: { minHeight: size.target },
  passive: { pointerEvents: 'none' },
  text: { textAlign: 'center' },
  caption: { maxWidth: 116 },
  donut: {
    width: diameter,
    height: diameter,
    marginVertical: space.xs,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
})
