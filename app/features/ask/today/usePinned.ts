import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { isSameJson, omit } from '@va/contract/json'
import { queryOf } from '@va/contract/query/meaning'
import type { Results } from '@va/contract/screen/results'
import { parseScreen, type ScreenSpec } from '@va/contract/screen/spec'
import { useEffect, useMemo, useState } from 'react'
import { AppState } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { resolve } from '../../../data/query/resolve'
import { versionName } from '../../../data/screens/screens'
import { forecastsIn, oldForecastAt, refreshForecasts, withForecasts } from '../../../data/today/forecasts'
import { pinsReading } from '../../../data/today/homeReadings'
import type { PinnedScreen } from '../../../data/today/pins'
import { useIsOnline, usePorts, useRelay, useSession, useStores, useToday } from '../../../host/context'

export function usePins(): UseQueryResult<PinnedScreen[]> {
  const [key, read] = pinsReading(useStores())
  return useStored(key, read)
}

/** A pinned answer with only its valid components, from the first render in which that `isDue`. */
export function useChecked(pin: PinnedScreen, isDue = true): PinnedScreen {
  const [wasDue, setWasDue] = useState(isDue)
  if (isDue && !wasDue) setWasDue(true)
  const { screen: stored, threadId } = pin
  const screen = useMemo(() => (wasDue && threadId ? parseScreen(stored) : undefined), [wasDue, threadId, stored])
  return screen ? { ...pin, screen } : pin
}

/** Long enough for what is stored to be drawn first. */
const settleMs = 100
const againMs = 5 * 60_000

/** When this screen last came into sight, or stayed there for five minutes. It is absent while another covers it. */
export function useShownAt(): number | undefined {
  const { now } = usePorts()
  const isFocused = useIsFocused()
  const [shownAt, setShownAt] = useState<number>()
  useEffect(() => {
    if (!isFocused) return undefined
    const show = (): void => setShownAt(AppState.currentState === 'background' ? undefined : +now())
    const [first, again] = [setTimeout(show, settleMs), setInterval(show, againMs)]
    const waking = AppState.addEventListener('change', show)
    return () => {
      clearTimeout(first)
      clearInterval(again)
      waking.remove()
      setShownAt(undefined)
    }
  }, [isFocused, now])
  return shownAt
}

type Current = {
  screen: ScreenSpec
  results: Results
  /** The results are still those of an earlier day. */
  isBehind: boolean
  /** Set when a forecast is old. */
  forecastAge?: string
  choose: (ids: string[], category?: string) => void
}

type Choices = Record<string, { category: string }>

const choicesIn = (results: Results): Choices =>
  Object.fromEntries(Object.entries(results).flatMap(([id, { category }]) => (category ? [[id, { category }]] : [])))

const figuresOf = (results: Results = {}): unknown =>
  Object.entries(results).map(([id, result]) => [id, omit(result, 'at', 'revision')])

/** A pinned screen as of now. It resolves again each time it is shown, after each write and at midnight. */
export function useCurrent(pin: PinnedScreen, shownAt?: number): Current {
  const sources = { stores: useStores(), ports: usePorts(), relay: useRelay(), session: useSession() }
  const { stores, ports } = sources
  const today = useToday()
  const isOnline = useIsOnline()
  const { screen: written, forecasts, shown } = pin
  const version = versionName(pin.ownerId, pin)
  const stored = shown?.version === version ? shown.results : pin.results
  const [chosenHere, setChosenHere] = useState<Choices>({})
  // A category may also be picked in the conversation, after the pin has stored figures of its own.
  const chosen = { ...choicesIn(pin.results), ...choicesIn(stored), ...chosenHere }

  const { data, refetch } = useQuery({
    queryKey: ['records', 'pinned', version, today, chosen, shownAt],
    enabled: shownAt !== undefined && written.components.some(queryOf),
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const current = { version, results: await resolve(written, sources, today, chosen) }
      // If this is not stored, the next launch only starts from older figures.
      if (!signal.aborted && !isSameJson(figuresOf(current.results), figuresOf(stored)))
        stores.pins.remember(pin.id, { shown: current }).catch(() => {})
      return current
    },
  })
  const { isFetching } = useQuery({
    queryKey: ['forecast', version, shownAt],
    enabled: shownAt !== undefined && isOnline && forecastsIn(written).length > 0,
    queryFn: () => refreshForecasts(pin, sources).then(() => null),
  })

  const screen = useMemo(() => withForecasts({ screen: written, forecasts }, today), [written, forecasts, today])
  const results = data?.version === version ? data.results : stored
  const madeAt = oldForecastAt(pin, shownAt ? new Date(shownAt) : ports.now())
  const when = madeAt?.toLocaleString(ports.region().locale, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  })
  return {
    screen,
    results,
    isBehind: Object.values(results).some((result) => result.today !== today),
    forecastAge: when && `${isFetching ? 'Updating the' : 'Old'} forecast from ${when}`,
    choose([id], category) {
      if (id && category) setChosenHere({ ...chosenHere, [id]: { category } })
      else void refetch()
    },
  }
}
