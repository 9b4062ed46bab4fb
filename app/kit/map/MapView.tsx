import type { Pin } from '@va/contract/kit/map'
import { plainText } from '@va/contract/markup/plainText'
import { subjectOfItem } from '@va/contract/pictures'
import { labelKeys } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import MapIcon from 'lucide-react-native/icons/map'
import Navigation from 'lucide-react-native/icons/navigation'
import { memo, use, useMemo, type ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { View } from 'react-native'
import { NumberBadge } from '../../ui/Figures'
import { Icon } from '../../ui/Icon'
import { directionOf, useContentWidth, useIsLargeText } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { ShowAll } from '../../ui/ShowAll'
import { Text } from '../../ui/Text'
import { inset, size, space, themedStyles, useColors, useIsDark } from '../../ui/theme'
import { byValueOf, useGrowingFold, useHasGrown, useIsGrowing } from '../growth'
import { DrawnContext, type Host, type Shown, type ViewProps } from '../host'
import { MarkupContext, RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { NamedPicture } from '../photos/NamedPicture'
import { indexOfKey, useViewState } from '../viewState'
import { PinPlot } from './PinPlot'

const pictureSide = 48

const State = type({ 'selected?': 'string' })

export function MapView({ id, props, host }: ViewProps<'map'>): ReactElement {
  const styles = useStyles()
  const markup = use(MarkupContext)
  // A map is framed again for each new list, which would undo the user's zoom.
  const pins = useMemo(
    () => props.pins.map((pin) => ({ ...pin, label: markup.marked ? plainText(pin.label, markup) : pin.label })),
    [props.pins, markup],
  )
  const hasPictures = use(DrawnContext).pictures !== undefined
  const isGrowing = useIsGrowing()
  const { accent, text, onAccent } = useColors()
  const isDark = useIsDark()
  const [state, update] = useViewState(host, id, State)
  const [contentWidth, onLayout] = useContentWidth()
  const fold = useGrowingFold(pins.length, 8, 20)

  const width = contentWidth + 2 * inset
  const isCrowded = !useHasGrown() && pins.length > 6
  const height = Math.round(Math.min(320, Math.max(200, width * (isCrowded ? 0.7 : 0.58))))
  const keys = labelKeys(pins)
  const selected = indexOfKey(keys, state.selected)
  const choose = (key?: string): void => {
    host.haptic('select')
    update({ selected: key })
  }
  const select = (index: number): void => choose(keys[index])

  const plot = (
    <PinPlot pins={pins} selected={selected} onSelect={select} width={width} height={height} locale={host.locale} />
  )
  return (
    <Panel flush title={props.title}>
      <View style={[styles.map, { height }]}>
        {isGrowing ? (
          // Each place would reframe the map, so that waits for the last, while the list below shows them as they come.
          <View style={styles.awaited}>
            <Icon of={MapIcon} size={28} tone="muted" />
          </View>
        ) : host.Map ? (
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
              <PlaceRow
                key={i}
                pin={pin}
                subject={hasPictures ? subjectOfItem(props.image, pin.label) : undefined}
                index={i}
                isSelected={i === selected}
                host={host}
                pinKey={keys[i]}
                onChoose={choose}
              />
            ),
        )}
        <View style={styles.inset} onLayout={onLayout}>
          <ShowAll fold={fold} />
        </View>
      </View>
    </Panel>
  )
}

MapView.drawsMarkup = true

MapView.toText = ({ props: { title, pins } }: Shown<'map'>): string =>
  joinLines(
    title,
    ...pins.map(({ label, lat, lng, note }, i) => `${i + 1}. ${label} (${lat}, ${lng})${note ? `: ${note}` : ''}`),
  )

type RowProps = {
  pin: Pin
  subject?: string
  index: number
  isSelected: boolean
  host: Host
  pinKey?: string
  onChoose: (key?: string) => void
}

const PlaceRow = memo(function PlaceRow({
  pin,
  subject,
  index,
  isSelected,
  host,
  pinKey,
  onChoose,
}: RowProps): ReactElement {
  const styles = useStyles()
  const plain = usePlainText()
  const name = pin.label.trim() || `${pin.lat}, ${pin.lng}`
  const note = pin.note?.trim()
  const isLarge = useIsLargeText()
  const picture = subject !== undefined && (
    <View style={[styles.picture, directionOf(name)]}>
      <NamedPicture subject={subject} item={{ name, place: index, side: pictureSide }} />
    </View>
  )
  return (
    <View style={isSelected && styles.selected}>
      {isLarge && picture}
      <View style={directionOf(name)}>
        {!isLarge && picture}
        <Press
          label={`${index + 1}. ${name}${note ? `, ${plain(note, { aloud: true })}` : ''}`}
          aria-pressed={isSelected}
          accessibilityState={{ selected: isSelected }}
          style={[styles.place, directionOf(name), subject !== undefined && styles.besidePicture]}
          onPress={() => onChoose(pinKey)}
        >
          <NumberBadge number={index + 1} active={isSelected} />
          <Text variant="secondary" strong style={styles.words}>
            {name}
            {note ? '\n' : null}
            {note ? <RichText text={note} variant="secondary" tone="soft" /> : null}
          </Text>
        </Press>
        <Press label={`Open ${name} in Maps`} style={styles.open} onPress={() => host.openPlace(pin)}>
          <Icon of={Navigation} size={17} tone={isSelected ? 'accent' : 'muted'} />
        </Press>
      </View>
    </View>
  )
}, byValueOf('pin'))

const useStyles = themedStyles((colors) => ({
  map: { overflow: 'hidden' },
  awaited: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.land },
  places: { paddingVertical: space.xs },
  inset: { marginHorizontal: inset },
  selected: { backgroundColor: colors.accentTint },
  place: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: inset,
    paddingVertical: 5,
    outlineOffset: -2,
  },
  picture: { width: inset + pictureSide, justifyContent: 'flex-end', alignItems: 'center', paddingVertical: 5 },
  besidePicture: { gap: space.s, paddingHorizontal: space.s },
  words: { flex: 1, minWidth: 0 },
  open: { width: size.target, alignItems: 'center', justifyContent: 'center', outlineOffset: -2 },
}))
