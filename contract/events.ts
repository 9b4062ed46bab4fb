import { type } from 'arktype'
import { CitedSource } from './markup/plainText'
import { Typeset } from './markup/typeset'
import { Lineage, Patch } from './screen/edit/patch'
import { Working } from './working'

export const ProviderRole = type("'primary' | 'alternate'")
export type ProviderRole = typeof ProviderRole.infer

const Step = type(
  "'thinking' | 'searching' | 'running_code' | 'forecasting' | 'reading_records' | 'reading_page' | 'reading_files'",
)
export type Step = typeof Step.infer

export const StreamError = type(
  "'providers_unavailable' | 'provider_error' | 'reply_cut_off' | 'edit_failed' | 'unreadable_file' | 'refused' | 'over_budget' | 'timeout' | 'interrupted' | 'internal'",
)
export type StreamError = typeof StreamError.infer

/** A change to the screen that the request called `of`. It comes with `done`, so it is never seen in part. */
const ScreenEdit = type({ 'of?': 'string', note: 'string', patch: Patch, lineage: Lineage })
export type ScreenEdit = typeof ScreenEdit.infer

/** One `data:` line of the answer stream. */
export const AskEvent = type.or(
  { type: "'start'", provider: ProviderRole },
  { type: "'status'", step: Step },
  { type: "'title'", title: 'string' },
  // `text` continues what came before at that index. The `component` event replaces it.
  {
    type: "'draft'",
    index: 'number.integer >= 0',
    text: 'string',
    'marked?': 'true',
    'typeset?': Typeset,
    'sources?': CitedSource.array(),
  },
  // A component with only the items that are new at that index. If `open`, drafts continue its last text.
  { type: "'part'", index: 'number.integer >= 0', component: 'unknown', 'open?': 'true' },
  // The drafts and parts at that index came to nothing.
  { type: "'withdraw'", index: 'number.integer >= 0' },
  // The receiver reads `component` with `parseComponent`, so that a type it lacks costs only that component.
  { type: "'component'", index: 'number.integer >= 0', component: 'unknown' },
  { type: "'working'", working: Working },
  // The tool calls under way, as the Working must show them if the turn ends before they do.
  { type: "'calls'", steps: Working.required().get('steps') },
  // The device answers with a `RecordsAnswer`. It checks `query` itself, so that it can decline one that it cannot run.
  { type: "'read_records'", id: 'string', query: 'unknown' },
  { type: "'done'", dropped: 'number.integer >= 0', 'raw?': 'string', 'unfinished?': 'boolean', 'edit?': ScreenEdit },
  { type: "'error'", error: StreamError },
)
export type AskEvent = typeof AskEvent.infer
