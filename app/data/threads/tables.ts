import type { ProviderRole } from '@va/contract/events'
import type { ComponentType } from '@va/contract/kit'
import type { ScreenSpec } from '@va/contract/screen/spec'
import type { Working } from '@va/contract/working'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { FailureCode } from '../relay/failureWording'
import type { Reads } from '../sharing/reads'
import type { Filling, Opening, Sent, Turn, TurnState } from './turn'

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
  dropped: integer().notNull(),
  shape: text().$type<ComponentType>(),
  question: text().notNull(),
  words: text().notNull(),
  buttonReads: text('button_reads', json).$type<Reads>(),
  reads: text(json).$type<Reads>().notNull(),
  sent: text(json).$type<Sent>().notNull(),
  viewState: text('view_state', json).$type<Turn['viewState']>().notNull(),
  filling: text(json).$type<Filling[]>().notNull(),
  working: text(json).$type<Working>(),
  screen: text(json).$type<ScreenSpec>(),
})
