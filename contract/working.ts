import { type } from 'arktype'
import { describeGaps, Extent, FileRead } from './reading'
import { joinLines } from './text'

const Source = type({ title: 'string', url: 'string' })

/** `isWithheld` says that it was not sent, for words that may be private. The user can allow those. */
const unsent = { 'failure?': 'string', 'isWithheld?': 'true' } as const

const Step = type.or(
  { tool: "'search'", query: 'string', results: 'number', ...unsent },
  { tool: "'run_code'", code: 'string', output: 'string', 'failure?': 'string' },
  { tool: "'forecast'", place: 'string', ...unsent },
  { tool: "'read_page'", url: 'string', 'title?': 'string', 'extent?': Extent, 'failure?': 'string' },
  { tool: "'read_records'", query: 'string', records: 'number', totals: 'number', 'failure?': 'string' },
)

/** What the relay really did for an answer. `code` and `codeOutput` join all runs; `steps` has each call alone. */
export const Working = type({
  sources: Source.array(),
  'code?': 'string',
  'codeOutput?': 'string',
  'steps?': Step.array(),
  'files?': FileRead.array(),
})

export type Working = typeof Working.infer
export type WorkingStep = typeof Step.infer
export type Source = typeof Source.infer

/** Says which part of each file and page was read, where that is not all of it. */
export function gapsIn({ files = [], steps = [] }: Working): string {
  const pages = steps.flatMap((step) => (step.tool === 'read_page' ? { ...step, name: step.title ?? step.url } : []))
  const unread = files.filter(({ fault }) => fault).map(({ name }) => `“${name}” could not be read.`)
  return joinLines(
    ...new Set([...files, ...pages].map(({ name, extent }) => extent && describeGaps(name, extent))),
    ...unread,
  )
}
