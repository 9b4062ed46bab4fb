import { dayOf, formatDay } from '@va/contract/day'
import type { ComponentType } from '@va/contract/kit'
import { pointsOf } from '@va/contract/lists'
import { withoutMarkup } from '@va/contract/markup/component'
import { isByName, queryOf } from '@va/contract/query/meaning'
import type { KitComponent } from '@va/contract/screen/spec'
import { withResult, buttonLabels, itemKeys } from '@va/contract/screen/stored'
import { joinLines } from '@va/contract/text'
import Flame from 'lucide-react-native/icons/flame'
import Wallet from 'lucide-react-native/icons/wallet'
import { useState, type ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet, View } from 'react-native'
import type { PinnedScreen } from '../../../data/today/pins'
import { formatCount } from '../../../format/numbers'
import { formatPeriod, namePeriod } from '../../../format/time'
import { useHost, useStoredViewState } from '../../../host/HostedScreen'
import { useDonePlans } from '../../../host/reminders'
import { useNavigator } from '../../../host/routes'
import { formatShare, largestOf, readChart } from '../../../kit/chart/readChart'
import { glyphOf } from '../../../kit/glyphOf'
import type { Host } from '../../../kit/host'
import { useTicks } from '../../../kit/list/ticks'
import { hasFindings, readFindings } from '../../../kit/results/FindingsView'
import { moneyIn, remarksOn } from '../../../kit/results/headlines'
import { Meter } from '../../../kit/results/rows'
import { describeGap, leadOf } from '../../../kit/results/wording'
import { seenText } from '../../../kit/screenToText'
import { describeTracker, describeTrackerGap } from '../../../kit/tracker/describeTracker'
import { LogButton } from '../../../kit/tracker/LogButton'
import { HabitDays, trackerChart } from '../../../kit/tracker/TrackerView'
import { degrees, describeRain } from '../../../kit/weather/describeDay'
import { skyOf, WeatherSymbol } from '../../../kit/weather/WeatherSymbol'
import { Icon, type Glyph } from '../../../ui/Icon'
import { useColors } from '../../../ui/theme'
import { TickRow } from '../../../ui/TickRow'
import { Shares, Spark, Tile } from './Tile'
import { useChecked, useCurrent } from './usePinned'

const mostTiles = 4
const mostItems = 4

const isMoney = (component: KitComponent): boolean => queryOf(component)?.source === 'spending'
const isChecklist = ({ type, props }: KitComponent): boolean => type === 'list' && !props.as

/** What changes by itself or can be acted on: each tracker, and the first of each other kind. Failing that, its main part. */
function tellingParts(components: KitComponent[]): KitComponent[] {
  const firsts = [isMoney, isChecklist, ({ type }: KitComponent) => type === 'weather'].map((is) => components.find(is))
  const live = components.filter((each) => each.type === 'tracker' || firsts.includes(each))
  const main = components.find(({ type }) => type !== 'text' && type !== 'button') ?? components[0]
  return live.length > 0 || !main ? live.slice(0, mostTiles) : [main]
}

const symbolOf = (glyph: Glyph): ReactElement => <Icon of={glyph} tone="accent" size={18} />

type PinProps = { pin: PinnedScreen; shownAt?: number }

/** A pin is drawn as it is stored, and checked once Home is in sight. One that cannot be drawn keeps its title. */
export function PinTiles({ pin: stored, shownAt }: PinProps): ReactElement {
  const navigator = useNavigator()
  const pin = useChecked(stored, shownAt !== undefined)
  const onOpen = (): void => navigator.navigate('Pinned', { id: pin.id })
  return (
    <ErrorBoundary resetKeys={[pin.screen]} fallback={<Tile title={pin.title} symbol={null} onOpen={onOpen} />}>
      <Tiles {...{ pin, shownAt, onOpen }} />
    </ErrorBoundary>
  )
}

function Tiles({ pin, shownAt, onOpen }: PinProps & { onOpen: () => void }): ReactElement[] {
  const { screen, results, isBehind, forecastAge, choose } = useCurrent(pin, shownAt)
  const viewState = useStoredViewState(pin.ownerId, pin.viewState)
  const host = useHost({ id: pin.id, screen, results, viewState, onAsk: onOpen, onDraft: onOpen, onResolve: choose })

  function tileOf([first, ...others]: KitComponent[]): ReactElement | undefined {
    if (!first) return undefined
    const component = withoutMarkup(first)
    const own = 'title' in component.props ? component.props.title?.trim() : undefined
    const frame = { title: screen.title.trim() || own || pin.title, onOpen, isBehind: isBehind && !!queryOf(component) }
    if (component.type === 'tracker') return <TrackerTile {...{ frame, host, component }} />
    if (component.type === 'weather') return <WeatherTile {...{ frame, host, component }} age={forecastAge} />
    if (component.type === 'list' && component.coverage?.plans) return <PlansTile {...{ frame, host, component }} />
    if (component.type === 'list' && isChecklist(component) && !component.coverage?.gap)
      return <ChecklistTile {...{ frame, host, component, shownAt }} />
    if (isMoney(component)) return <MoneyTile {...{ frame, host, component, others }} />
    const lines =
      component.type === 'button'
        ? buttonLabels(screen)
        : seenText(component, host, screen.components).slice(0, 400).split(/\n+/)
    const note = joinLines(...lines.filter((line) => line !== frame.title).slice(0, 3))
    return <Tile {...frame} symbol={symbolOf(glyphOf(component.type))} note={note} />
  }

  return tellingParts(screen.components).map((component) => (
    <ErrorBoundary
      key={component.id}
      resetKeys={[pin.screen]}
      fallback={<Tile title={pin.title} symbol={null} onOpen={onOpen} />}
    >
      {tileOf(withResult(component, results[component.id]))}
    </ErrorBoundary>
  ))
}

type Props<T extends ComponentType = ComponentType> = {
  frame: { title: string; isBehind: boolean; onOpen: () => void }
  component: KitComponent<T>
  host: Host
}

function TrackerTile({ frame, component: { props, coverage }, host }: Props<'tracker'>): ReactElement {
  const { measurements: query } = props
  const name = coverage?.tracked?.name ?? query.name
  const tracked = coverage?.gap ? undefined : coverage?.tracked
  const words = tracked && describeTracker(tracked, query, coverage?.count, host.now())
  const chart = tracked && trackerChart(tracked)
  const spark = chart && chart.series.length > 1 && (
    <Spark chart={chart} shape={query.show === 'total' ? 'histogram' : 'line'} />
  )
  return (
    <Tile
      {...frame}
      title={name}
      symbol={symbolOf(tracked && !tracked.figures ? Flame : glyphOf('tracker'))}
      figure={words?.figure}
      note={words?.headline.replace(' since ', '\nsince ') ?? describeTrackerGap(query, coverage, host.now())}
      picture={tracked && !tracked.figures ? <HabitDays tracked={tracked} weeks={1} /> : spark}
    >
      <LogButton name={name} latest={coverage?.tracked?.latest} host={host} />
    </Tile>
  )
}

function WeatherTile({ frame, component, host, age }: Props<'weather'> & { age?: string }): ReactElement {
  const { sky } = useColors()
  const [day] = component.props.days
  const [title = ''] = component.props.place.split(',')
  if (!day)
    return (
      <Tile
        {...frame}
        title={title}
        symbol={symbolOf(glyphOf('weather'))}
        note={age ?? 'No forecast for today'}
        tone="caution"
      />
    )
  const when = day.date === dayOf(host.now()) ? '' : `${formatDay(day.date, 'EEE d MMM')}: `
  return (
    <Tile
      {...frame}
      title={title}
      symbol={<WeatherSymbol day={day} size={20} />}
      figure={degrees(day.highC, host.temperature)}
      note={joinLines(age, when + day.summary, `Low ${degrees(day.lowC, host.temperature)}`, describeRain(day))}
      tone="soft"
      ground={age ? undefined : sky[skyOf(day).tint]}
    />
  )
}

function PlansTile({ frame, component: { props, coverage }, host }: Props<'list'>): ReactElement {
  const plans = coverage?.plans ?? []
  const done = useDonePlans(plans) ?? []
  // Each tick brings in one more open plan, and the last few that are ticked stay, so that a slip can be taken back.
  const beyond = plans.filter((plan) => !done.includes(plan))[mostItems]
  const listed = plans.slice(0, beyond && plans.indexOf(beyond))
  const lastDone = done.filter((plan) => listed.includes(plan)).slice(-mostItems)
  const note = done.length > 0 ? `${done.length} of ${plans.length} done` : formatCount(plans.length, 'plan')
  return (
    <Tile {...frame} isWide symbol={symbolOf(glyphOf('list'))} note={note}>
      <View style={styles.plans}>
        {listed.map(
          (plan, i) =>
            (!done.includes(plan) || lastDone.includes(plan)) && (
              <host.PlanTick key={plan.id} {...plan} text={props.items[i]?.split('\n')[0] ?? ''} />
            ),
        )}
      </View>
    </Tile>
  )
}

function ChecklistTile({
  frame,
  component: { id, props },
  host,
  shownAt,
}: Props<'list'> & { shownAt?: number }): ReactElement {
  const [ticked, toggle] = useTicks(host, id)
  const leads = pointsOf(props).map(({ lead }) => lead)
  const items = itemKeys(leads).map((name, i) => ({ name, text: leads[i] ?? '' }))
  // What was just ticked stays in its place, so that nothing moves under a finger and a slip can be taken back.
  const [touched, setTouched] = useState<string[]>([])
  if (shownAt === undefined && touched.length > 0) setTouched([])
  const open = items.filter(({ name }) => !ticked.has(name))
  const listed = items.filter(({ name }) => !ticked.has(name) || touched.includes(name))
  const room = mostItems * (1 + Math.floor(touched.length / mostItems))
  return (
    <Tile
      {...frame}
      isWide={listed.length > 0}
      symbol={symbolOf(glyphOf('list'))}
      note={open.length > 0 ? `${items.length - open.length} of ${items.length} done` : 'All done'}
    >
      {listed.length > 0 && (
        <View style={styles.items}>
          {listed.slice(0, room).map(({ name, text }) => (
            <TickRow
              key={name}
              text={text}
              ticked={ticked.has(name)}
              style={text.length > 16 ? styles.long : styles.short}
              onToggle={() => {
                setTouched([...new Set([...touched, name])])
                toggle(name)
              }}
            />
          ))}
        </View>
      )}
    </Tile>
  )
}

function figureOf({ props, coverage = {} }: KitComponent): string {
  const mark = coverage.converted ? '≈' : ''
  if (hasFindings(coverage)) return mark + readFindings({ props, coverage }).figure
  return mark + moneyIn(coverage, leadOf(coverage, queryOf({ props })).amount ?? 0)
}

function MoneyTile({ frame, component, host, others }: Props & { others: KitComponent[] }): ReactElement {
  const { props, coverage } = component
  const query = queryOf(component)
  const tile = { ...frame, symbol: symbolOf(Wallet) }
  if (!coverage || coverage.gap) return <Tile {...tile} note={describeGap(query ?? {}, coverage, host.now())} />

  const figure = figureOf(component)
  const more = others.flatMap((other) => (other.coverage?.gap ? [] : `and ${figureOf(other)}`)).join(' ')
  const afterRefunds = coverage.refunds && query?.of !== 'net' ? 'After refunds' : undefined
  if (hasFindings(coverage)) {
    const { caption, whole } = readFindings({ props, coverage })
    return (
      <Tile
        {...tile}
        figure={figure}
        note={joinLines(more, whole?.status?.words ?? caption, afterRefunds)}
        picture={whole && <Meter {...whole} />}
      />
    )
  }
  const chart = component.type === 'chart' && component.props.series.length > 1 && readChart(component.props, coverage)
  const hasShares =
    chart && isByName(query?.by) && !query?.per && !coverage.of && chart.series.every(({ value }) => value >= 0)
  const largest = hasShares && largestOf(chart.series)
  const lead = leadOf(coverage, query).name
  const note = joinLines(
    more,
    `${lead === 'Total' ? '' : `${lead}, `}${namePeriod(coverage) ?? formatPeriod(coverage, host.now()) ?? 'all time'}${afterRefunds ? ', after refunds' : ''}`,
    remarksOn(coverage, query, host.now()).find(({ role }) => role !== 'detail')?.words ??
      (largest ? `${largest.label} ${formatShare(largest.value, chart.total)}` : undefined),
  )
  const picture = hasShares ? <Shares chart={chart} /> : chart && <Spark chart={chart} shape="histogram" />
  return <Tile {...tile} {...{ figure, note, picture }} />
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -4, paddingHorizontal: 6 },
  plans: { paddingHorizontal: 6 },
  short: { minWidth: '50%', maxWidth: '100%' },
  long: { width: '100%' },
})
