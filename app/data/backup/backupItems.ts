import { ProviderRole } from '@va/contract/events'
import { isFields } from '@va/contract/json'
import { limits } from '@va/contract/limits'
import { fromHundredths } from '@va/contract/money'
import { Attachment } from '@va/contract/reading'
import { Result } from '@va/contract/screen/results'
import { parseComponent, type ScreenSpec } from '@va/contract/screen/spec'
import { upgradeScreen } from '@va/contract/screen/upgrade'
import { Working } from '@va/contract/working'
import { type } from 'arktype'
import { upgradeReads } from '../db/migrations/dateReads'
import { ArrivingAccount, ArrivingRule, ArrivingTombstone } from '../import/placeLedger'
import { budgetSchema } from '../ledger/budgets'
import { Instant, UserRecord } from '../ledger/userRecord'
import { ArrivingReceipt } from '../proposals/receipts'
import { failureWording, type FailureCode } from '../relay/failureWording'
import { posterPrefix } from '../screens/savedStore'
import { Change } from '../screens/versions'
import { factSchema } from '../sharing/facts'
import { Reads, Sent } from '../sharing/reads'
import { Version } from './history'

// A backup is a file from anywhere, so all that it holds is checked as a model's reply would be.

// Ids become parts of addresses and file names.
const Id = type(/^[\w-]{1,100}$/).as<string>()
const PhotoName = type(/^photo-[\w-]{1,100}\.jpg$/).as<string>()
const PosterName = type(/^[\w.-]{1,240}$/).as<string>()
const Count = type('number.safe & number.integer >= 0')
const ViewState = type('Record<string, unknown>')

// In version 1 a component has a copy for each currency, so a screen can have more than a reply may.
const Screen = type({ title: 'string', components: 'unknown[] <= 1000' }).pipe(({ title, components }): ScreenSpec => ({
  version: 1,
  title,
  components: components
    .flatMap((each) => parseComponent(each)?.component ?? [])
    .filter(({ id }) => !(id in Object.prototype)),
}))

/** Figures can be read again from the records, so one that is not valid never costs the whole backup. */
const Results = type.Record(
  'string',
  type({ origin: Result.get('origin'), at: 'string' }).pipe((given): Result => {
    const [result, { origin, at }] = [Result(given), given]
    return result instanceof type.errors
      ? { origin, at, parts: [{ values: {}, coverage: { gap: 'unreadable' } }] }
      : result
  }),
)

const Changes = Change.merge({ results: Results })
  .array()
  .default(() => [])

const Thread = type({
  '+': 'delete',
  id: Id,
  title: 'string <= 200',
  isRenamed: 'boolean',
  createdAt: Instant,
  updatedAt: Instant,
  opening: type({ screen: Screen, reads: Reads, 'savedId?': 'never' }).or({ savedId: Id }).or('null'),
})

const Attached = Attachment.pick('name', 'mediaType').merge({
  '+': 'delete',
  file: type(/^attachment-[\w-]{1,100}$/).as<string>(),
  size: 'number.integer >= 0',
})

const Turn = type({
  '+': 'delete',
  id: Id,
  threadId: Id,
  question: 'string',
  photo: PhotoName.or('null'),
  attachments: Attached.array().default(() => []),
  buttonReads: Reads.or('null'),
  about: Id.or('null').default(null),
  edit: type({
    of: Id,
    note: 'string',
    'isOfSaved?': 'true',
    'question?': 'string',
    'sources?': Working.get('sources'),
  })
    .or('null')
    .default(null),
  changes: Changes,
  reads: Reads,
  sent: Sent,
  state: "'sending' | 'streaming' | 'done' | 'cancelled' | 'failed'",
  screen: Screen.or('null'),
  results: Results,
  dropped: Count,
  working: Working.or('null'),
  viewState: ViewState,
  errorCode: type.enumerated(...(Object.keys(failureWording) as FailureCode[]), null),
  provider: ProviderRole.or('null'),
  createdAt: Instant,
})

const Saved = type({
  '+': 'delete',
  id: Id,
  turnId: Id,
  savedAt: Instant,
  title: 'string',
  viewState: ViewState,
  changes: Changes,
  posters: type.Record('string', PosterName),
  reads: Reads.or('null'),
  screen: Screen,
  results: Results,
  working: Working.or('null'),
}).narrow(({ id, posters }) => Object.values(posters).every((name) => name.startsWith(posterPrefix(id))))

const FilledScreen = type({
  screen: Screen,
  'viewState?': ViewState,
  'filling?': type({ query: 'unknown' })
    .array()
    .pipe((all) => all.flatMap(({ query }) => parseComponent(query)?.component ?? []).map((query) => ({ query }))),
})

/** An item of a version 1 backup, with any screen in it split into spec, results and state. */
export function fromVersion1(folder: Folder, item: unknown): unknown {
  if (!isFields(item)) return item
  if (folder === 'records')
    return typeof item.amount === 'number'
      ? { ...item, amount: fromHundredths(item.amount, String(item.currency)) }
      : item
  const at = String(item.savedAt ?? item.createdAt)
  const { opening, reads, buttonReads } = item
  if (isFields(opening)) {
    const { screen } = upgradeScreen(FilledScreen.assert(opening), at)
    return { ...item, opening: { screen, reads: upgradeReads(opening.reads, at) } }
  }
  const dated = { reads: upgradeReads(reads, at), buttonReads: upgradeReads(buttonReads, at) }
  return { ...item, ...dated, ...(item.screen ? upgradeScreen(FilledScreen.assert(item), at) : { results: {} }) }
}

/** The folders of a backup that hold lists in JSON, and the rule for an item of each. */
export const backupItems = {
  records: UserRecord,
  accounts: ArrivingAccount,
  rules: ArrivingRule,
  budgets: budgetSchema(),
  facts: factSchema(),
  receipts: ArrivingReceipt,
  tombstones: ArrivingTombstone,
  threads: Thread,
  turns: Turn,
  saved: Saved,
  pins: type({ '+': 'delete', id: Id, threadId: Id.or('null'), pinnedAt: Instant }),
  settings: type({
    '+': 'delete',
    id: "'weather'",
    homeTown: `string <= ${limits.homeTownCharacters}`,
    'temperature?': "'C' | 'F'",
  }),
  versions: Version,
}

export type Folder = keyof typeof backupItems
export type BackupItems = { [Name in Folder]: (typeof backupItems)[Name]['infer'][] }
