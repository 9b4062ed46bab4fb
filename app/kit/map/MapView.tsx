import { labelKeys } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import type { ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../ui/Card'
import { useContentWidth } from '../../ui/layout'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { space, useColors, useIsDark } from '../../ui/theme'
import type { Shown, ViewProps } from '../host'
import { indexOfKey, useViewState } from '../viewState'
import { PinPlot } from './PinPlot'
import { PlaceRow } from './PlaceRow'

const State = type({ 'selected?': 'string' })

export function MapView({ id, props: { pins }, host }: ViewProps<'map'>): ReactElement {
  const { accent, text, onAccent } = useColors()
  const isDark = useIsDark()
  const [state, update] = useViewState(host, id, State)
  const [contentWidth, onLayout] = useContentWidth()
  const fold = useFold(pins.length)

  const width = contentWidth + 2 * space.l
  const height = Math.round(Math.min(340, Math.max(240, width * 0.7)))
  const keys = labelKeys(pins)
  const selected = indexOfKey(keys, state.selected)
  const select = (index: number): void => {
    host.haptic('select')
    update({ selected: keys[index] })
  }

  const plot = (
    <PinPlot pins={pins} selected={selected} onSelect={select} width={width} height={height} locale={host.locale} />
  )
  return (
    <Card flush>
      <View style={[styles.map, { height }]}>
        {host.Map ? (
          <ErrorBoundary fallback={plot}>
            <host.Map
              pins={pins}
              selected={selected}
              onSelect={select}
              dark={isDark}
              colors={{ pin: accent, selected: text, onPin: onAccent }}
            />
          </ErrorBoundary>
        ) : (
          plot
        )}
      </View>
      <View style={styles.places}>
        {pins.map(
          (pin, i) =>
            (i < fold.shown || i === selected) && (
              <PlaceRow key={i} pin={pin} index={i} isSelected={i === selected} host={host} onSelect={select} />
            ),
        )}
        <View style={styles.inset} onLayout={onLayout}>
          <ShowAll fold={fold} />
        </View>
      </View>
    </Card>
  )
}

MapView.toText = ({ props }: Shown<'map'>): string =>
  joinLines(...props.pins.map(({ label, lat, lng }, i) => `${i + 1}. ${label} (${lat}, ${lng})`))

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  places: { padding: space.s },
  inset: { marginHorizontal: space.s },
})
