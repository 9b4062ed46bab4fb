import type { About } from '@va/contract/about'
import type { SourceStatus } from '@va/contract/ask'
import type { DayRange } from '@va/contract/day'
import type { ProviderRole } from '@va/contract/events'
import type { KitComponent, ScreenSpec } from '@va/contract/screen/spec'
import type { Working } from '@va/contract/working'
import type { FailureCode } from '../relay/failureWording'
import type { Reads } from '../sharing/reads'

export type TurnState = 'sending' | 'streaming' | 'done' | 'cancelled' | 'failed'

/** An account of one request. It holds counts and ids, and no copy of a record or an event. */
export type Sent = {
  records: { status: SourceStatus; ids: string[]; totals: number; omitted: number }
  calendar: { status: SourceStatus; events: number } & DayRange
  history: { questions: number; screens: number; withFigures: number; withEvents: number }
  hasPhoto: boolean
  hasHomeTown: boolean
  isAboutSpending: boolean
  /** As the relay named them at the time. */
  providers?: About['providers']
}

/** A component as the model named it, and what the device read to fill in its values. */
export type Filling = { query: KitComponent; reads: Reads }

export type Turn = {
  id: string
  threadId: string
  question: string
  /** A file in the account's folder. */
  photo: string | null
  /** Set when a button wrote the question: what the model could read when it wrote that button. */
  buttonReads: Reads | null
  reads: Reads
  sent: Sent
  state: TurnState
  screen: ScreenSpec | null
  filling: Filling[]
  /** How many parts of the reply could not be shown. */
  dropped: number
  working: Working | null
  viewState: Record<string, unknown>
  errorCode: FailureCode | null
  provider: ProviderRole | null
  createdAt: string
}

/** Positions order all turns, in a way that a change of the clock cannot upset. */
export type StoredTurn = Turn & { position: number }

/** The saved screen whose button started a thread. The model reads it as the turn before the first. */
export type Opening = { screen: ScreenSpec; reads: Reads }

export const isInFlight = ({ state }: Pick<Turn, 'state'>): boolean => state === 'sending' || state === 'streaming'

export const interruption = { state: 'failed', errorCode: 'interrupted' } satisfies Partial<Turn>

/** For a turn whose answer can no longer arrive: if it was in flight, it has failed. */
export const atRest = <Kept extends Turn>(turn: Kept): Kept => (isInFlight(turn) ? { ...turn, ...interruption } : turn)
