import { About } from '@va/contract/about'
import { SourceStatus } from '@va/contract/ask'
import { Day } from '@va/contract/day'
import { ProviderRole } from '@va/contract/events'
import { parseComponent, type ScreenSpec } from '@va/contract/screen/spec'
import { Working } from '@va/contract/working'
import { type } from 'arktype'
import { Instant, UserRecord } from '../ledger/userRecord'
import { failureWording, type FailureCode } from '../relay/failureWording'
import { posterPrefix } from '../screens/savedStore'
import { fromElsewhere } from '../sharing/reads'
import type { Filling } from '../turns/turn'

// A backup is a file from anywhere, so all that it holds is checked as a model's reply would be.

// Ids become parts of addresses and file names.
const Id = type(/^[\w-]{1,100}$/).as<string>()
const PhotoName = type(/^photo-[\w-]{1,100}\.jpg$/).as<string>()
const PosterName = type(/^[\w.-]{1,240}$/).as<string>()
const Count = type('number.safe & number.integer >= 0')
const ViewState = type('Record<string, unknown>')

const Census = type({ upTo: Count, count: Count })
const Reads = type({
  'records?': { ids: 'string[]', 'summed?': Census, 'listed?': Census },
  'calendar?': 'true',
  'photos?': 'true',
}).pipe(fromElsewhere)

// A filled screen has a copy of a component for each currency, so it can have more than a reply may.
const Screen = type({ title: 'string', components: 'unknown[] <= 1000' }).pipe(({ title, components }): ScreenSpec => ({
  version: 1,
  title,
  components: components.flatMap((each) => parseComponent(each)?.component ?? []),
}))

const Fillings = type({ query: 'unknown', reads: Reads })
  .array()
  .pipe((all): Filling[] =>
    all.flatMap(({ query, reads }) => {
      const parsed = parseComponent(query)
      return parsed ? { query: parsed.component, reads } : []
    }),
  )

const Thread = type({
  '+': 'delete',
  id: Id,
  title: 'string <= 200',
  isRenamed: 'boolean',
  createdAt: Instant,
  updatedAt: Instant,
  opening: type({ screen: Screen, reads: Reads }).or('null'),
})

const Turn = type({
  '+': 'delete',
  id: Id,
  threadId: Id,
  question: 'string',
  photo: PhotoName.or('null'),
  buttonReads: Reads.or('null'),
  reads: Reads,
  sent: {
    records: { status: SourceStatus, ids: 'string[]', totals: Count, omitted: Count },
    calendar: { status: SourceStatus, events: Count, from: Day, to: Day },
    history: { questions: Count, screens: Count, withFigures: Count, withEvents: Count },
    hasPhoto: 'boolean',
    hasHomeTown: 'boolean',
    isAboutSpending: 'boolean',
    'providers?': About.get('providers'),
  },
  state: "'sending' | 'streaming' | 'done' | 'cancelled' | 'failed'",
  screen: Screen.or('null'),
  filling: Fillings,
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
  posters: type.Record('string', PosterName),
  reads: Reads.or('null'),
  screen: Screen,
  working: Working.or('null'),
}).narrow(({ id, posters }) => Object.values(posters).every((name) => name.startsWith(posterPrefix(id))))

/** The folders of a backup that hold lists in JSON, and the rule for an item of each. */
export const backupItems = { records: UserRecord, threads: Thread, turns: Turn, saved: Saved }

export type Folder = keyof typeof backupItems
export type BackupItems = { [Name in Folder]: (typeof backupItems)[Name]['infer'][] }
