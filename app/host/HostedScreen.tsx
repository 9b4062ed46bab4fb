import { skipToken, useQuery } from '@tanstack/react-query'
import { dayOf } from '@va/contract/day'
import { creditUrl, PictureCredit } from '@va/contract/pictures'
import { queryOf } from '@va/contract/query/meaning'
import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { ScreenState } from '@va/contract/screen/stored'
import { gapsIn, type Working } from '@va/contract/working'
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { AppState } from 'react-native'
import { connectCalendar, isCalendarConnected } from '../data/calendar/calendar'
import type { Database } from '../data/db/database'
import { fileName } from '../data/files/files'
import { tableCsv } from '../data/import/tableCsv'
import { readWholeTable } from '../data/query/readSpending'
import { findOutdated } from '../data/query/resolve'
import type { Reads } from '../data/sharing/reads'
import type { Offer } from '../data/turns/drafts'
import type { HandOver, Host } from '../kit/host'
import { ScreenView, type ScreenViewProps } from '../kit/ScreenView'
import type { ViewState } from '../kit/viewState'
import type { Mail, Ports } from '../ports'
import { Notice } from '../ui/Notice'
import { space } from '../ui/theme'
import { offerBriefUndo, storageFailure, toast } from '../ui/toast'
import { AddToCalendar } from './AddToCalendar'
import { useIsOnline, usePorts, useRelay, useStores, useTemperatureUnit } from './context'
import { ProposalView, ProposingScreen } from './proposals/ProposalView'
import { PlanTick } from './reminders'
import { useNavigator } from './routes'
import { openLink, SourceCount } from './Sources'
import { screenTimers } from './timers'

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

/** Where no mail app can take all the words, they go whole by another way. */
async function openMail(mail: Mail, { composeMail, copyText, shareText }: Ports): Promise<void> {
  const outcome = await composeMail(mail)
  if (outcome === 'no_app') await shareText?.([mail.subject, mail.body].filter(Boolean).join('\n\n'))
  if (outcome !== 'too_long') return
  await copyText(mail.body)
  await composeMail({ ...mail, body: '[Your draft is copied. Paste it here.]' })
  toast.done('Too long for a mail link, so it is copied. Paste it into the message.')
}

function handOver(ports: Ports, database: Database): HandOver {
  const { shareText, documents, now } = ports
  return {
    mail: (mail) => void openMail(mail, ports).catch(() => toast.failed("Couldn't open Mail. Copy it instead.")),
    share: shareText && ((text) => void shareText(text).catch(() => toast.failed("Couldn't share. Copy it instead."))),
    async table({ props: { title = '', columns, rows, spending }, coverage }, inOrder) {
      try {
        const whole =
          spending && coverage && (await database.read((db) => readWholeTable(db, spending, coverage, dayOf(now()))))
        const bytes = tableCsv(whole?.columns ?? columns, inOrder(whole?.rows ?? rows), coverage?.currency)
        await documents.save({ name: fileName(title, 'Table', 'csv'), mediaType: 'text/csv', bytes })
        if (whole?.hasChanged) toast.done('Your records have changed since this table. The file has the current ones.')
      } catch {
        toast.failed("Couldn't make the file. Try again.")
      }
    },
  }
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

export type StoredViewState = ViewState & { values: () => ScreenState }

export const reportUnsavedChange = (): void => toast.failed("Couldn't save that change. It stays until the app closes.")

/** The state of the turn or saved screen with this id. `stored` counts until the user changes something. */
export function useStoredViewState(id: string, stored: ScreenState): StoredViewState {
  const { viewStates } = useStores()
  return useMemo(() => {
    const values = (): ScreenState => viewStates.get(id) ?? stored
    return {
      values,
      subscribe: viewStates.subscribe,
      get: (key) => (Object.hasOwn(values(), key) ? values()[key] : undefined),
      set: (key, value) => void viewStates.set(id, { ...values(), [key]: value }).catch(reportUnsavedChange),
    }
  }, [viewStates, id, stored])
}

/** The ids of the components whose figures no longer agree with the records. */
export function useOutdated(id: string, screen: ScreenSpec | null, results: Results): string[] {
  const sources = { stores: useStores(), ports: usePorts() }
  const readings = Object.values(results).flatMap(({ origin, at, revision }) =>
    origin === 'records' ? [at, revision] : [],
  )
  const { data = [] } = useQuery({
    queryKey: ['records', 'outdated', id, readings],
    queryFn: screen && readings.length > 0 ? () => findOutdated(screen, results, sources) : skipToken,
  })
  return data
}
