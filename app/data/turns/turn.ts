import type { ProviderRole } from '@va/contract/events'
import type { ComponentType } from '@va/contract/kit'
import type { Results } from '@va/contract/screen/results'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { ScreenState } from '@va/contract/screen/stored'
import type { Source, Working } from '@va/contract/working'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { FailureCode } from '../relay/failureWording'
import type { Change } from '../screens/versions'
import type { Reads, Sent } from '../sharing/reads'
import { holdSameFiles, type Attached } from './attachments'

export type TurnState = 'sending' | 'streaming' | 'done' | 'cancelled' | 'failed'

type TurnEdit = {
  /** The screen's id. */
  of: string
  note: string
  isOfSaved?: true
  /** The question that the screen first answered, and the sources of its earlier versions. */
  question?: string
  sources?: Source[]
}

export type Turn = {
  id: string
  threadId: string
  question: string
  /** A file in the account's folder. */
  photo: string | null
  attachments: Attached[]
  /** Set when a button wrote the question: what the model could read when it wrote that button. */
  buttonReads: Reads | null
  /** The screen that the question was about, by the id of the turn that first had it, or of a saved screen. */
  about: string | null
  reads: Reads
  sent: Sent
  state: TurnState
  screen: ScreenSpec | null
  results: Results
  viewState: ScreenState
  changes: Change[]
  /** Set when the answer changed a screen. The turn then holds that screen, unless it is a saved one. */
  edit: TurnEdit | null
  /** How many parts of the reply could not be shown. */
  dropped: number
  working: Working | null
  /** Why it failed, or why a finished answer is shown as plain text. */
  errorCode: FailureCode | null
  provider: ProviderRole | null
  createdAt: string
}

/** Positions order all turns, in a way that a change of the clock cannot upset. */
export type StoredTurn = Turn & { position: number }

/** The saved screen that started a thread, of which the first release kept a copy. It is read as the turn before the first. */
export type Opening = { savedId: string } | { screen: ScreenSpec; reads: Reads }

/** A screen keeps the id of its first turn through all its edits. */
export const screenIdOf = ({ id, edit }: Pick<Turn, 'id' | 'edit'>): string => edit?.of ?? id

export const isInFlight = ({ state }: Pick<Turn, 'state'>): boolean => state === 'sending' || state === 'streaming'

export const interruption = { state: 'failed', errorCode: 'interrupted' } satisfies Partial<Turn>

/** For a turn whose answer can no longer arrive: if it was in flight, it has failed. */
export const failIfInFlight = <Kept extends Turn>(turn: Kept): Kept =>
  isInFlight(turn) ? { ...turn, ...interruption } : turn

/** It failed on a file that a Retry would not read either. */
export const needsOtherFile = ({ errorCode, working }: Turn): boolean =>
  errorCode === 'unreadable_file' && !working?.files?.some(({ fault }) => fault === 'unavailable')

export const repeats = (later: Turn, turn: Turn): boolean =>
  later.question === turn.question && holdSameFiles(later, turn)

/** A thread as it is shown: Retry takes the place of the turn that went wrong. One that the user stopped stays. */
export const withoutRetried = <Kept extends Turn>(all: Kept[]): Kept[] =>
  all.filter((turn, i) => {
    const wentWrong = turn.state === 'cancelled' ? turn.errorCode === 'not_sent' : turn.errorCode !== null
    return !(wentWrong && all.slice(i + 1).some((later) => repeats(later, turn)))
  })

const json = { mode: 'json' } as const

export const threads = sqliteTable('threads', {
  id: text().primaryKey(),
  title: text().notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  /** Its newest turn. Threads are ordered by this, which a change of the clock cannot upset. */
  lastPosition: integer('last_position').notNull(),
  /** Deleted, but Undo can still bring it back. */
  isHidden: integer('is_hidden', { mode: 'boolean' }).notNull(),
  /** What a search reads of a name that the user gave it. */
  nameWords: text('name_words'),
  opening: text(json).$type<Opening>(),
})

export const turns = sqliteTable('turns', {
  position: integer().primaryKey(),
  id: text().notNull(),
  threadId: text('thread_id').notNull(),
  state: text().$type<TurnState>().notNull(),
  errorCode: text('error_code').$type<FailureCode>(),
  provider: text().$type<ProviderRole>(),
  createdAt: text('created_at').notNull(),
  photo: text(),
  attachments: text(json).$type<Attached[]>().notNull().default([]),
  dropped: integer().notNull(),
  shape: text().$type<ComponentType>(),
  /** A line of its answer, for the list. An older turn has none. */
  hint: text(),
  question: text().notNull(),
  words: text().notNull(),
  buttonReads: text('button_reads', json).$type<Reads>(),
  reads: text(json).$type<Reads>().notNull(),
  sent: text(json).$type<Sent>().notNull(),
  working: text(json).$type<Working>(),
  about: text(),
  edit: text(json).$type<Turn['edit']>(),
})
