import type { SqlConnection } from '../../../ports'
import { createLedger } from './createLedger'
import { createPreferences, createRecords, createSavedScreens, createThreads } from './createTables'
import { createVersions } from './createVersions'
import { dateReads } from './dateReads'
import { keyTimersByWords } from './keyTimersByWords'
import { prepareQueries } from './prepareQueries'
import { prepareQuestions } from './prepareQuestions'
import { splitScreens } from './splitScreens'
import { stampTicks } from './stampTicks'

/** Its steps share one transaction. Each is a single statement, or code for what SQL cannot do. */
type Migration = (string | ((query: SqlConnection['query']) => Promise<void>))[]

const countDinarsInThousandths = [
  "UPDATE records SET amount = amount * 10 WHERE currency IN ('BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND')",
]

const schedulePlans = [
  ...['time', 'repeat', 'done'].map((column) => `ALTER TABLE records ADD COLUMN ${column} TEXT`),
  'CREATE INDEX records_timed ON records (date) WHERE time IS NOT NULL',
]

const keepEdits = [
  "ALTER TABLE screens ADD COLUMN changes TEXT NOT NULL DEFAULT '[]'",
  'ALTER TABLE turns ADD COLUMN about TEXT',
  'ALTER TABLE turns ADD COLUMN edit TEXT',
  'ALTER TABLE saved_screens ADD COLUMN words TEXT',
]

const createFactsAndReceipts = [
  'CREATE TABLE facts (id TEXT PRIMARY KEY, text TEXT NOT NULL, created_at TEXT NOT NULL, updated_at TEXT NOT NULL) STRICT',
  'CREATE TABLE proposal_receipts (id TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
]

const addMeasurements = ['measured', 'unit'].map((column) => `ALTER TABLE records ADD COLUMN ${column} TEXT`)

const createPins = [
  'CREATE TABLE pins (id TEXT PRIMARY KEY, thread_id TEXT, pinned_at TEXT NOT NULL, shown TEXT, forecasts TEXT) STRICT',
  // The bare pin stays, for an Undo or for a copy that is saved over this one.
  `CREATE TRIGGER pinned_copy_removed AFTER DELETE ON saved_screens BEGIN
    UPDATE pins SET shown = NULL, forecasts = NULL WHERE id = old.turn_id AND thread_id ISNULL; END`,
  'ALTER TABLE turns ADD COLUMN hint TEXT',
]

const keepAttachments = [
  "ALTER TABLE turns ADD COLUMN attachments TEXT NOT NULL DEFAULT '[]'",
  "CREATE INDEX turns_with_attachments ON turns (thread_id) WHERE attachments <> '[]'",
]

/** A stored timer rings until it is removed, so those that had already told of their end must go. */
const dropRungTimers = [
  `UPDATE preferences SET value = json_object('timers', json((
    SELECT json_group_array(json(timer.value)) FROM json_each(preferences.value, '$.timers') AS timer
    WHERE timer.value ->> 'hasRung' IS NOT 1
  ))) WHERE key = 'timers'`,
]

/** Each holds all that a sum needs, and a group's records of one kind and currency in order of date. */
const indexSumsByDate = [
  ...['category', 'account', 'account_category'].map((name) => `DROP INDEX records_by_${name}`),
  'CREATE INDEX records_by_currency ON records (kind, currency, date, seq, amount, category_key)',
  'CREATE INDEX records_by_category ON records (kind, category_key, currency, date, seq, amount)',
  'CREATE INDEX records_by_account ON records (kind, account_id, currency, date, amount, category_key)',
]

/** Append only: a database's `user_version` counts how many of these it has run. */
export const migrations: Migration[] = [
  createPreferences,
  createRecords,
  createThreads,
  createSavedScreens,
  splitScreens,
  prepareQueries,
  dateReads,
  countDinarsInThousandths,
  createLedger,
  [keyTimersByWords],
  prepareQuestions,
  schedulePlans,
  keepEdits,
  createFactsAndReceipts,
  addMeasurements,
  createPins,
  keepAttachments,
  dropRungTimers,
  indexSumsByDate,
  createVersions,
  [stampTicks],
]
