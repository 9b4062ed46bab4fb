import type { ScreenSpec } from '@va/contract/screen/spec'
import type { Working } from '@va/contract/working'
import { useEffect, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react'
import { AppState } from 'react-native'
import { connectCalendar } from '../data/calendar/calendar'
import { deviceSourceOf } from '../data/fill/fillComponent'
import type { Reads } from '../data/sharing/reads'
import type { Offer } from '../data/turns/drafts'
import type { Host } from '../kit/host'
import { ScreenView, type ScreenViewProps } from '../kit/ScreenView'
import type { ViewState } from '../kit/viewState'
import { storageFailure, toast } from '../ui/toast'
import { useIsOnline, usePorts, useStores, useTemperatureUnit } from './context'
import { fillWaitingAgendas, fillWithCategory } from './refill'
import { useNavigator } from './routes'
import { openLink, SourceCount } from './Sources'
import { screenTimers } from './timers'

export type Hosting = {
  /** The turn's id. Timers are kept under it, so a saved copy shows the same ones. */
  id: string
  screen: ScreenSpec
  viewState: ViewState
  onAsk: (question: string) => void
  onDraft: (question: string) => void
  /** The whole screen, after the user connected the calendar or chose a category. */
  onRefilled: (screen: ScreenSpec) => void
  /** A saved screen's own posters, by `posterUrl`. With them, nothing on the screen touches the network. */
  savedPosters?: Record<string, string | undefined>
}

function useHost(hosting: Hosting): Host {
  const { id, viewState, savedPosters } = hosting
  const ports = usePorts()
  const stores = useStores()
  const navigator = useNavigator()
  const temperature = useTemperatureUnit()
  const Map = useIsOnline() && !savedPosters ? ports.Map : undefined

  // A new host redraws every component, so what changes as a screen streams is read only when it is needed.
  const latest = useRef({ ...hosting, navigator })
  useLayoutEffect(() => {
    latest.current = { ...hosting, navigator }
  })

  const hasPressedConnect = useRef(false)
  // Connect may have led to the system's settings, and coming back from them completes it.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && hasPressedConnect.current)
        void fillWaitingAgendas(() => latest.current, { stores, ports })
    })
    return () => subscription.remove()
  }, [stores, ports])

  return useMemo(
    () => ({
      now: ports.now,
      haptic: ports.haptic,
      keepAwake: ports.keepAwake,
      locale: ports.region().locale,
      temperature,
      viewState,
      timers: screenTimers(stores.timers, id),
      ask: (question) => latest.current.onAsk(question),
      draft: (question) => latest.current.onDraft(question),
      openUrl: (url) => openLink(ports.links, url),
      openPlace: (pin) => void ports.links.openPlace(pin).catch(() => toast.failed("Couldn't open a maps app.")),
      saveRecord: (draft) => latest.current.navigator.navigate('RecordEditor', { draft }),
      showRecords: (selection) => latest.current.navigator.navigate('RecordsBehind', selection),
      chooseCategory: (component, category) =>
        void fillWithCategory(() => latest.current, { stores, ports }, component, category),
      async connectCalendar() {
        hasPressedConnect.current = true
        const outcome = await connectCalendar({ stores, ports }).catch(() => {
          toast.failed(storageFailure('save the calendar connection'))
          return 'denied' as const
        })
        await fillWaitingAgendas(() => latest.current, { stores, ports })
        return outcome
      },
      canConnectCalendar: async () => (await ports.calendar.permission()) !== 'unavailable',
      posterUri: (url) => (savedPosters ? savedPosters[url] : ports.network.relayUrl + url),
      Map,
    }),
    [id, ports, stores, temperature, viewState, savedPosters, Map],
  )
}

type Props = Hosting & Omit<ScreenViewProps, 'host'> & { working?: Working | null }

/** A screen whose components can act: ask, open, remember and refill. */
export function HostedScreen({ working, isNew, underTitle, placeholders, children, ...hosting }: Props): ReactElement {
  const host = useHost(hosting)
  const sources = working?.sources ?? []
  return (
    <ScreenView
      screen={hosting.screen}
      host={host}
      isNew={isNew}
      placeholders={placeholders}
      underTitle={
        (sources.length > 0 || underTitle) && (
          <>
            {sources.length > 0 && <SourceCount sources={sources} />}
            {underTitle}
          </>
        )
      }
    >
      {children}
    </ScreenView>
  )
}

/** Words from a screen may hold whatever its model could read, or an event that the device filled in. */
export function offerFrom({ components }: ScreenSpec, reads: Reads | null, words: string): Offer {
  const hasEvents = components.some((component) => deviceSourceOf(component) === 'calendar')
  return { words, reads: { ...reads, ...(hasEvents && { calendar: true }) } }
}
