import type { Step } from '@va/contract/events'
import type { Extent } from '@va/contract/reading'
import type { Source, WorkingStep } from '@va/contract/working'

export const toolLimits = {
  callsPerTurn: 20,
  queryCharacters: 400,
  placeCharacters: 200,
  codeCharacters: 32_000,
  /** What one run of code may print, its last value included. */
  outputBytes: 16 * 1024,
  deviceAnswerMs: 10_000,
  searchResults: 6,
  titleCharacters: 200,
  snippetCharacters: 700,
  urlCharacters: 2000,
  /** What a model is given of all a request's files, and of one linked PDF or other page. */
  fileTokens: 88_000,
  pageTokens: { page: 80_000, character: 25_000 },
} as const

export type ToolName = WorkingStep['tool']

/** The characters of a message's text, `from` up to `to`, that a call of the model had no room for. */
export type Cut = { text: string; from: number; to: number }

/**
 * One finished call: `content` is for the model, `shared` is the private data in it, `found` the words of
 * the web, and the rest is for Working.
 */
export type Outcome = {
  content: string
  step: WorkingStep
  sources?: Source[]
  shared?: object
  found?: string
  extent?: (cuts?: Cut[]) => Extent
}

type Definition = { description: string; argument: string; longest: number; step: Step }

/** Every tool takes one string. Nothing here may vary by user, or the provider's prompt cache would miss. */
export const toolDefinitions: Record<ToolName, Definition> = {
  search: {
    description:
      'Search the web for recent, local or uncertain facts. With any private data in the conversation (records, events, aboutMe, a photo or file), use only words that the user typed or a result held, homeTown, the date, and words like best, price, review, hours, news.',
    argument: 'query',
    longest: toolLimits.queryCharacters,
    step: 'searching',
  },
  run_code: {
    description:
      'Run JavaScript (1 s; UTC; no Intl, imports, network or state between runs). Returns what it prints and its last value. Globals `records` and `totals` are the shared arrays, with `amount` as a number.',
    argument: 'code',
    longest: toolLimits.codeCharacters,
    step: 'running_code',
  },
  forecast: {
    description:
      'Read the 16-day forecast for "Town, Region or country", to reason about it. Not needed to show it. In either case, spell the town as the user did.',
    argument: 'place',
    longest: toolLimits.placeCharacters,
    step: 'forecasting',
  },
  read_page: {
    description: 'Read a web page or PDF. url is one the user typed or a search returned, unchanged.',
    argument: 'url',
    longest: toolLimits.urlCharacters,
    step: 'reading_page',
  },
  read_records: {
    description:
      'Read the user’s records, to reason about them. query is JSON, as beside a component: {"spending":"last-month","by":"category"} gives totals; sort or top without by, single records; {"list":"notes","match":"wifi"}, notes or plans. A turn gets 20 single records at most.',
    argument: 'query',
    longest: 2000,
    step: 'reading_records',
  },
}

export const isToolName = (name: string): name is ToolName => Object.hasOwn(toolDefinitions, name)

export type ToolSpec = {
  name: ToolName
  description: string
  /** A JSON Schema. */
  parameters: {
    type: 'object'
    properties: Record<string, { type: 'string' }>
    required: string[]
    additionalProperties: false
  }
}

export function specOf(name: ToolName): ToolSpec {
  const { description, argument } = toolDefinitions[name]
  return {
    name,
    description,
    parameters: {
      type: 'object',
      properties: { [argument]: { type: 'string' } },
      required: [argument],
      additionalProperties: false,
    },
  }
}

/** JSON for a model to read inside a tag. With "<" escaped, the data cannot close the tag and go on in another's voice. */
export const jsonInTag = (data: object): string => JSON.stringify(data).replaceAll('<', '\\u003c')
