import type { ComponentType } from '@va/contract/kit'
import { formulasOf, withoutMarkup } from '@va/contract/markup/component'
import { plainFormula } from '@va/contract/markup/plainText'
import { sidesOf } from '@va/contract/kit/comparison'
import { pointsOf } from '@va/contract/lists'
import { describeIntervals, lengthOf } from '@va/contract/kit/timer'
import { isPhotoKey, type PhotoKey } from '@va/contract/photos'
import type { KitComponent } from '@va/contract/screen/spec'
import { buttonLabels, withResults } from '@va/contract/screen/stored'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Image, View } from 'react-native'
import { useStored } from '../../data/db/useStored'
import type { SavedScreen } from '../../data/screens/savedStore'
import { countdown } from '../../format/time'
import { usePorts, useStores, useTemperatureUnit } from '../../host/context'
import { DrawingPreview } from '../../kit/drawing/DrawingView'
import { glyphOf } from '../../kit/glyphOf'
import { photoFiles } from '../../kit/photos/HeaderPhoto'
import { seenText } from '../../kit/screenToText'
import { createKeyedState } from '../../kit/viewState'
import { degrees } from '../../kit/weather/describeDay'
import { WeatherSymbol } from '../../kit/weather/WeatherSymbol'
import { Icon } from '../../ui/Icon'
import { radius, space, themedStyles } from '../../ui/theme'
import { canvas, ChartPreview, FilmsPreview, MapPreview, WordsPreview } from './sketches'

/** These say least about what a screen looks like, the last of them least of all. */
const plainTypes: ComponentType[] = ['table', 'card', 'list', 'text', 'form', 'button']

const photoOf = ({ props }: KitComponent): PhotoKey | undefined =>
  'image' in props && typeof props.image === 'string' && isPhotoKey(props.image) ? props.image : undefined

function plainness(component: KitComponent): number {
  if (component.coverage?.gap) return plainTypes.length
  return photoOf(component) ? -1 : plainTypes.indexOf(component.type)
}

/** A hint of a screen's most telling component. */
export function Preview({ saved }: { saved: SavedScreen }): ReactElement {
  const styles = useStyles()
  const headers = saved.screen.components.flatMap(({ type, pictures = [] }) =>
    type === 'card' || type === 'recipe' ? pictures : [],
  )
  const [lead] = withResults(saved.screen, saved.results).sort((a, b) => plainness(a) - plainness(b))
  const picture = headers.find(({ url }) => saved.posters[url])
  return (
    <View aria-hidden style={styles.preview}>
      <ErrorBoundary fallback={null}>
        {picture ? (
          <KeptPicture url={picture.url} saved={saved} />
        ) : (
          lead && <Sketch component={withoutMarkup(lead)} saved={saved} />
        )}
      </ErrorBoundary>
    </View>
  )
}

function KeptPicture({ url, saved }: { url: string; saved: SavedScreen }): ReactElement | null {
  const styles = useStyles()
  const store = useStores().saved
  const uri = useStored(['saved', 'picture', saved.id, url], () => store.posterUris(saved)).data?.[url]
  return uri ? <Image source={{ uri }} style={styles.photo} /> : null
}

function itemsOf({ type, props }: KitComponent): string[] | undefined {
  if (type === 'code') return props.code.split('\n').filter((line) => line.trim())
  if (type === 'draft') return props.versions.flatMap(({ text }) => text.split(/\n+/, 3))
  if (type === 'quiz') return props.questions.map(({ question }) => question)
  if (type === 'diagram') return props.arrows.map(({ from, to }) => (to ? `${from} → ${to}` : from))
  if (type === 'recipe') return props.ingredients
  if (type === 'list') return pointsOf(props).map(({ lead }) => lead)
  if (type === 'table') return props.rows.map(([first = '']) => first)
  if (type === 'comparison') return sidesOf(props).map(({ title }) => title)
  return type === 'agenda' ? props.items.map(({ title }) => title) : undefined
}

function Sketch({ component, saved }: { component: KitComponent; saved: SavedScreen }): ReactElement {
  const styles = useStyles()
  const unit = useTemperatureUnit()
  const { region, now } = usePorts()
  const { type, props } = component
  const photo = photoOf(component)
  const symbol = <Icon of={glyphOf(type, StickyNote)} tone="accent" size={22} />
  const host = { locale: region().locale, temperature: unit, now, viewState: createKeyedState(saved.viewState) }

  if (photo) return <Image source={photoFiles[photo]} style={styles.photo} />
  if (type === 'chart' && (props.curves || props.series.length > 0))
    return <ChartPreview id={component.id} props={props} host={host} screen={saved.screen.components} />
  if (type === 'math') {
    const lines = formulasOf(component).map((tex) => plainFormula(tex, component))
    return <WordsPreview symbol={symbol} lines={lines.slice(-3)} />
  }
  if (type === 'button') return <WordsPreview symbol={symbol} lines={buttonLabels(saved.screen)} />
  if (type === 'drawing') return <DrawingPreview {...props} />
  if (type === 'map') return <MapPreview {...props} />
  if (type === 'carousel') return <FilmsPreview {...props} saved={saved} />
  if (type === 'card' && props.value)
    return (
      <WordsPreview
        symbol={symbol}
        figure={props.value}
        lines={[component.coverage?.refunds ? `${props.title}, after refunds` : props.title]}
      />
    )
  if (type === 'timer')
    return (
      <WordsPreview
        symbol={symbol}
        figure={countdown(lengthOf(props))}
        lines={[props.title ?? describeIntervals(props)]}
      />
    )
  if (type === 'weather' && props.days[0]) {
    const [day] = props.days
    return (
      <WordsPreview
        symbol={<WeatherSymbol day={day} size={28} />}
        figure={degrees(day.highC, unit)}
        lines={[props.place]}
      />
    )
  }
  return <WordsPreview symbol={symbol} lines={itemsOf(component) ?? seenText(component, host).split(/\n+/, 3)} />
}

const useStyles = themedStyles((colors) => ({
  preview: {
    height: canvas.height,
    margin: space.xs,
    borderRadius: radius.card - space.xs,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  photo: { width: '100%', height: '100%' },
}))
