import { dayOf } from '@va/contract/day'
import { creditUrl, PictureCredit } from '@va/contract/pictures'
import { queryOf } from '@va/contract/query/query'
import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import { gapsIn, type Working } from '@va/contract/working'
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { AppState } from 'react-native'
import { connectCalendar, isCalendarConnected } from '../data/calendar/calendar'
import type { Reads } from '../data/sharing/reads'
import type { Offer } from '../data/turns/drafts'
import type { Host } from '../kit/host'
import { ScreenView, type ScreenViewProps } from '../kit/ScreenView'
import type { ViewState } from '../kit/viewState'
import { Notice } from '../ui/Notice'
import { space } from '../ui/theme'
import { offerBriefUndo, storageFailure, toast } from '../ui/toast'
import { useIsOnline, usePorts, useRelay, useStores, useTemperatureUnit } from './context'
import { AddToCalendar } from './handOver/AddToCalendar'
import { handOver } from './handOver/handOver'
import { ProposalView, ProposingScreen } from './proposals/ProposalView'
import { PlanTick } from './reminders'
import { useNavigator } from './routes'
import { openLink, SourceCount } from './Sources'
import { screenTimers } from './timers/screenTimers'

type Hosting = {
  /** The turn's id. Timers are kept under it, so a saved copy shows the same ones. */
  id: string
  screen: ScreenSpec
  results: Results
  viewState: ViewState
  /** A version that edits have replaced. */
  isEarlier?: boolean
  /** It belongs to a thread. By default it does unless it has `savedPosters`. */
  isInThread?: boolean
  questions?: Host['questions']
  onAsk: (question: string) => void
  onDraft: (question: string) => void
  /** These components need resolving again: the calendar was connected, or the user chose a category. */
  onResolve: (ids: string[], category?: string) => void
  /** A saved screen's own posters, by `posterUrl`. With them, nothing on the screen touches the network. */
  savedPosters?: Record<string, string | undefined>
  /** Those of a live screen's saved copy. Any other comes from the relay. */
  keptPosters?: Hosting['savedPosters']
}

const unconnectedAgendas = (results: Results): string[] =>
  Object.keys(results).filter((id) => results[id]?.parts[0]?.coverage.gap === 'not_connected')

export function useHost(hosting: Hosting): Host {
  const { id, isEarlier, viewState, savedPosters, keptPosters } = hosting
  const isInThread = hosting.isInThread ?? !savedPosters
  const ports = usePorts()
  const stores = useStores()
  const relay = useRelay()
  const navigator = useNavigator()
  const temperature = useTemperatureUnit()
  const Map = useIsOnline() && !savedPosters ? ports.Map : undefined

  // A new host redraws every component, so what changes as a screen streams is read only when it is needed.
  const latest = useRef({ ...hosting, navigator })
  useLayoutEffect(() => {
    latest.current = { ...hosting, navigator }
  })

  // A saved screen never changes by itself, so it waits for the calendar only once its own Connect is pressed.
  const [hasPressedConnect, setHasPressedConnect] = useState(false)
  const awaitsCalendar = unconnectedAgendas(hosting.results).length > 0 && (!savedPosters || hasPressedConnect)
  useEffect(() => {
    if (!awaitsCalendar) return undefined
    async function check(): Promise<void> {
      if (!(await isCalendarConnected({ stores, ports }).catch(() => false))) return
      setHasPressedConnect(false)
      latest.current.onResolve(unconnectedAgendas(latest.current.results))
    }
    void check()
    // It may be connected here, in Settings, or in the system's settings while the app is away.
    const unsubscribe = stores.settings.subscribe(check)
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check())
    return () => {
      unsubscribe()
      appState.remove()
    }
  }, [awaitsCalendar, stores, ports])

  return useMemo(
    () => ({
      now: ports.now,
      haptic: ports.haptic,
      keepAwake: ports.keepAwake,
      voiceFor: ports.voiceFor,
      locale: ports.region().locale,
      temperature,
      viewState,
      timers: {
        ...screenTimers(stores.timers, ports, id, isInThread),
        ...(isEarlier && { set: () => toast.failed('A timer starts only in the current version.') }),
      },
      questions: async () => latest.current.questions?.() ?? [],
      ask: (question) => latest.current.onAsk(question),
      draft: (question) => latest.current.onDraft(question),
      openUrl: (url) => openLink(ports.links, url),
      copy: (text) =>
        ports.copyText(text).then(
          () => true,
          () => {
            toast.failed("Couldn't copy. Allow access to the clipboard and try again.")
            return false
          },
        ),
      openPlace: (pin) => void ports.links.openPlace(pin).catch(() => toast.failed("Couldn't open a maps app.")),
      Proposal: ProposalView,
      AddToCalendar,
      PlanTick,
      handOver: handOver(ports, stores.database),
      async logMeasurement(entry) {
        const record = ports.newId()
        const { screen, onResolve } = latest.current
        const trackers = screen.components.flatMap(({ id, type }) => (type === 'tracker' ? id : []))
        await stores.records.save(record, { ...entry, kind: 'measurement', date: dayOf(ports.now()) })
        ports.haptic('success')
        onResolve(trackers)
        offerBriefUndo(`${entry.title} logged`, () =>
          stores.records.remove(record).then(() => latest.current.onResolve(trackers)),
        )
      },
      showRecords: (selection) => latest.current.navigator.navigate('RecordsBehind', selection),
      showBudgets: (start) => latest.current.navigator.navigate('Budgets', start),
      chooseCategory: (component, category) => latest.current.onResolve([component], category),
      connectCalendar() {
        setHasPressedConnect(true)
        return connectCalendar({ stores, ports }).catch(() => {
          toast.failed(storageFailure('save the calendar connection'))
          return 'denied' as const
        })
      },
      canConnectCalendar: async () => (await ports.calendar.permission()) !== 'unavailable',
      posterUri: (url) => (savedPosters ? savedPosters[url] : (keptPosters?.[url] ?? ports.network.relayUrl + url)),
      async pictureCredit(picture) {
        const kept = await stores.saved.readPoster(id, creditUrl(picture))
        if (kept) return PictureCredit.assert(JSON.parse(new TextDecoder().decode(kept)))
        const sent = await relay.send(creditUrl(picture))
        return PictureCredit.assert(sent.failure ?? (await sent.value.json()))
      },
      Map,
    }),
    [id, isEarlier, isInThread, ports, stores, relay, temperature, viewState, savedPosters, keptPosters, Map],
  )
}

type Props = Hosting & Omit<ScreenViewProps, 'host'> & { working?: Working | null }

/** A screen whose components can act: ask, open, remember and resolve again. */
export function HostedScreen({
  working,
  isNew,
  growing,
  underTitle,
  above,
  children,
  ...hosting
}: Props): ReactElement {
  const host = useHost(hosting)
  const sources = working?.sources ?? []
  const gaps = working ? gapsIn(working) : ''
  return (
    <ProposingScreen value={hosting.isEarlier ? undefined : hosting.id}>
      <ScreenView
        screen={hosting.screen}
        results={hosting.results}
        host={host}
        isNew={isNew}
        growing={growing}
        above={above}
        underTitle={
          (sources.length > 0 || gaps !== '' || underTitle) && (
            <>
              {sources.length > 0 && <SourceCount sources={sources} />}
              {underTitle}
              {gaps !== '' && <Notice text={gaps} style={{ marginTop: space.s }} />}
            </>
          )
        }
      >
        {children}
      </ScreenView>
    </ProposingScreen>
  )
}

/** Words from a screen may hold whatever its model could read, or an event that the device filled in. */
export function offerFrom({ components }: ScreenSpec, reads: Reads | null, words: string): Offer {
  const hasEvents = components.some((component) => queryOf(component)?.source === 'calendar')
  return { words, reads: { ...reads, ...(hasEvents && { calendar: true }) } }
}
