import type { ComponentType, PropsOf } from '@va/contract/kit'
import type { Pin } from '@va/contract/kit/map'
import type { Timer } from '@va/contract/kit/timer'
import type { Picture, PictureCredit } from '@va/contract/pictures'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Coverage, KitComponent } from '@va/contract/screen/spec'
import { createContext, type FunctionComponent } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import type { Measure } from '../format/measure'
import type { CalendarEntry, Mail, Ports } from '../ports'
import type { KeyedState, ViewState } from './viewState'

export type PlanTickProps = { id: string; day: string; text: string }
export type ProposalProps = { id: string; label: string; payload: string }

/** What became of each entry that went to the calendar, by its checksum. Android and a browser do not say. */
export type Handed = Record<string, 'saved' | 'unknown'>

export type AddToCalendarProps = {
  entries: CalendarEntry[]
  title?: string
  style?: StyleProp<ViewStyle>
  /** Without it, that is remembered only while the control is drawn. */
  stored?: { handed?: Handed; add: (more: Handed) => void }
}

/** Gives a component to another app, and tells the user of any failure. */
export type HandOver = {
  mail: (mail: Mail) => void
  /** Absent in a browser with no share sheet. */
  share?: (text: string) => void
  /** As CSV, with any records that the table had no room for. */
  table: (table: Pick<Shown<'table'>, 'props' | 'coverage'>, inOrder: (rows: string[][]) => string[][]) => Promise<void>
}

/** All that a view may reach. It keeps its identity while a screen streams, so nothing is drawn twice. */
export type Host = Pick<Ports, 'now' | 'haptic' | 'keepAwake' | 'voiceFor'> & {
  locale: string
  temperature: 'C' | 'F'
  viewState: ViewState
  /** This screen's timers. The host rings when one ends, wherever the user is. */
  timers: KeyedState<Timer> & { values: () => Record<string, Timer> }

  /** This answer's question and the last ones before it, newest first. A saved screen has none. */
  questions: () => Promise<string[]>
  /** Sends a question that a button holds. */
  ask: (question: string) => void
  /** Puts words in the ask bar for the user to finish. */
  draft: (question: string) => void
  /** Puts text on the clipboard and says whether that worked. The host tells the user if it did not. */
  copy: (text: string) => Promise<boolean>
  openUrl: (url: string) => void
  openPlace: (pin: Pin) => void
  /** Draws a button that would change the user's data, which takes the stores. */
  Proposal: FunctionComponent<ProposalProps>
  /** Draws the control that hands these to the user's calendar. */
  AddToCalendar: FunctionComponent<AddToCalendarProps>
  /** Draws a line of a checklist whose tick is the plan's own. */
  PlanTick: FunctionComponent<PlanTickProps>
  handOver: HandOver
  /** Stores a measurement for today, and offers Undo. It rejects if that fails. */
  logMeasurement: (entry: Measure & { title: string }) => Promise<void>
  /** Lists the records behind a total, or behind the series with these labels. `counted` tells if they have changed. */
  showRecords: (selection: { title: string; query: SpendingQuery; labels?: string[]; counted: Coverage }) => void
  /** Opens the user's budgets, and with `adding` a new one for that category. */
  showBudgets: (start: { adding?: string }) => void
  /** Fills the component again with one of the user's own categories, after its query matched nothing. */
  chooseCategory: (id: string, category: string) => void
  /** Asks for the calendar and then fills the screen's agendas. It resolves `unavailable` where that needs the phone app. */
  connectCalendar: () => Promise<'connected' | 'denied' | 'unavailable'>
  canConnectCalendar: () => Promise<boolean>

  /** The address of a poster or picture: on the relay, or a saved screen's own copy. */
  posterUri: (posterUrl: string) => string | undefined
  /** From the same place. It rejects if that cannot be reached. */
  pictureCredit: (picture: Picture) => Promise<PictureCredit>
  /** Absent offline, on a saved screen, and without a key or tile address. The view then draws its pin plot. */
  Map?: Ports['Map']
}

export type ViewProps<T extends ComponentType> = Pick<KitComponent, 'id' | 'origin' | 'coverage' | 'typeset'> & {
  props: PropsOf<T>
  host: Host
  /** It has just streamed in, and may animate. It does not change while the view is mounted. */
  isNew: boolean
  /** Nothing comes before it on the screen. */
  isOpening: boolean
}

/** A component and all that decides how it reads at this moment. */
export type Shown<T extends ComponentType> = Omit<ViewProps<T>, 'host' | 'isNew' | 'isOpening'> & {
  /** A plan's tick is in the records, and not in the screen's state. */
  host: Pick<Host, 'locale' | 'temperature' | 'now' | 'viewState'> & { donePlans?: Omit<PlanTickProps, 'text'>[] }
  /** All the components of its screen. */
  screen: KitComponent[]
}

/** All the components of the screen being drawn, for a view that follows another. */
export const ScreenContext = createContext<KitComponent[]>([])

/** The host and pictures of the component being drawn, for the marks and pictures that lie deep inside its view. */
export const DrawnContext = createContext<{ host?: Host; pictures?: Picture[] }>({})

export type KitView<T extends ComponentType> = FunctionComponent<ViewProps<T>> & {
  /** It draws every model-written string with `RichText` or `RichBlocks`. Any other view is given clean text. */
  drawsMarkup?: boolean
  /** What is shared or copied, where the view shows more than its definition's `toText` can know. */
  toText?: (shown: Shown<T>) => string
}
