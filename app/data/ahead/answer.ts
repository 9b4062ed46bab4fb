import type { Day } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import type { Db } from '../db/database'
import type { Reads } from '../sharing/reads'
import type { Names } from './names'

/** The screen behind a row, in shorthand. It is resolved only once the row is tapped. */
export type Unopened = {
  title: string
  ui: Fields[]
  /**
   * Set if the device chose words of it from the records: their revision, and those that no query's terms lead to.
   * If it took `onlyWords` and the user typed them all, the screen holds nothing private.
   */
  from?: { revision: number; ids?: string[]; hasTotals?: boolean; onlyWords?: string[] }
  /** What a model had read when it wrote any of it. */
  reads?: Reads
}

/** One row above the ask bar. */
export type QuickAnswer = {
  kind:
    | 'spending'
    | 'income'
    | 'budget'
    | 'recurring'
    | 'transfer'
    | 'tracker'
    | 'plan'
    | 'note'
    | 'saved'
    | 'earlier'
    | 'sum'
  category?: string
  label: string
  detail: string
  /** One for each currency or unit. There is none where nothing matched, or where the detail is the answer. */
  figures: string[]
  opens: Unopened | { savedId: string }
}

/** What every sort of answer is found with. */
export type Finding = {
  names: Names
  today: Day
  /** Reads once for each key until the data changes. It rejects once newer words have been typed. */
  read: <Result>(key: unknown, work: (db: Db) => Promise<Result>) => Promise<Result>
}

export const mostAnswers = 3

export const nothingRecorded = 'Nothing recorded'

export const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ')
