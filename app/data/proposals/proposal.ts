import type { RecordKind } from '@va/contract/ask'
import type { Fields } from '@va/contract/json'
import type { Db } from '../db/database'
import type { RecordFields } from '../ledger/userRecord'

/** A button that would change the user's data. A saved copy has the `screenId` of its answer, and so its proposals. */
export type Proposal = { screenId: string; componentId: string; payload: string }

/** What a kind of proposal works from. */
export type Proposing = {
  db: Db
  /** The same for this button on every device, also after an edit has reworded it. */
  key: string
  /** `key`, then a mark of the present wording. What is stored under it can be stored only once. */
  id: string
  payload: string
  /** The payload's fields, or the user's where they came by the form. */
  draft: Fields
  now: Date
  /** The one that the user last used. */
  currency?: string
}

/** One thing that would be stored, or has been, in the device's own words. */
export type ProposalLine = {
  shape: RecordKind | 'reminder' | 'budget' | 'rule' | 'fact'
  title: string
  detail: string
  value?: string
  category?: string
  problem?: string
  /** A record is edited in the record editor, which these open. */
  editor?: { id: string } | { newId: string; draft: string }
  record?: RecordFields
}

export type FormField = { name: string; label: string; value: string; isNumber?: boolean; problem?: string }

/** Where an Undo took away something of the user's own, this brings it back. */
export type PutBack = (db: Db) => Promise<unknown>

/** How a proposal stands against the data. It is done for as long as what it did is still there. */
export type Standing = {
  lines: ProposalLine[]
  total?: string
  note?: string
  /** What Edit shows, for a kind that has no editor. */
  form?: FormField[]
  /** Such as "Saved". */
  done?: string
  /** Absent once it is done, and while anything has a problem. */
  apply?: () => Promise<unknown>
  undo?: () => Promise<PutBack | undefined>
  /** What the button stored before an edit reworded it. A tap replaces that, unless the user keeps both. */
  earlier?: { words: string; remove: () => Promise<PutBack> }
}

/** Only reads. The store calls `apply` and `undo` in the transaction that it read them in. */
export type ProposalKind = (proposing: Proposing) => Promise<Standing>
