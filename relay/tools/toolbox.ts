import { clientCan, type AskRequest } from '@va/contract/ask'
import type { AskEvent, Step } from '@va/contract/events'
import { isFields, parseJson } from '@va/contract/json'
import { joinLines } from '@va/contract/text'
import type { Working, WorkingStep } from '@va/contract/working'
import { setImmediate as letOthersRun } from 'node:timers/promises'
import { compute, type Computed } from './compute'
import { lookUpForecast, type ForecastAnswer, type ForecastOutcome } from './lookUpForecast'
import type { Forecast, RunCode, Search, ToolPorts } from './ports'
import { pageReader, type KnownLinks } from './readPage'
import { recordReader } from './readRecords'
import { searchWeb, uniqueByUrl } from './searchWeb'
import {
  isToolName,
  specOf,
  toolDefinitions,
  toolLimits,
  type Cut,
  type Outcome,
  type ToolName,
  type ToolSpec,
} from './toolDefinitions'

function workingOf(outcomes: Outcome[], cuts?: Cut[]): Working {
  const steps = outcomes.map(({ step, extent }) => (extent ? { ...step, extent: extent(cuts) } : step))
  const runs = steps.filter((step) => step.tool === 'run_code')
  return {
    sources: uniqueByUrl(outcomes.flatMap(({ sources = [] }) => sources)),
    ...(runs.length > 0 && {
      code: runs.map(({ code }) => code).join('\n\n'),
      codeOutput: runs.map(({ output, failure }) => joinLines(output, failure)).join('\n\n'),
    }),
    steps,
  }
}

export type CallResult = { content: string; failed: boolean }

/** The tools of one turn, and the record of what they did. Nothing here throws or rejects. */
export type Toolbox = {
  specs: ToolSpec[]
  stepOf: (name: string) => Step
  call: (name: string, argumentsJson: string) => Promise<CallResult>
  /** The calls that have finished, in the order in which they were made. */
  working: (cuts?: Cut[]) => Working
  /** The private data that those calls gave the model. */
  shared: () => object[]
  /** The words that they brought from the web. */
  found: () => string[]
  /** The words for which a text may not go to that service. */
  privateIn: (text: string, use: 'search' | 'forecast') => string[]
  /** The look-up behind a weather component. A place is looked up once a turn, whoever asks. */
  forecastFor: (place: string) => Promise<ForecastAnswer>
  /** A field of the last run's value, such as `schedule` or `loan.years`. An empty path is the whole value. */
  resultField: (path: string) => Computed | undefined
}

export function createToolbox(
  { search, runCode, forecast, device, fetchPage, extractText }: ToolPorts,
  { locale, records, can, turn }: Pick<AskRequest, 'locale' | 'records' | 'can' | 'turn'>,
  signal: AbortSignal,
  emit: (event: AskEvent) => void = () => {},
  links: KnownLinks = { typed: [], found: [], isPrivate: false },
  privateIn: Toolbox['privateIn'] = () => [],
): Toolbox {
  const outcomes: (Outcome | undefined)[] = []
  const forecasts = new Map<string, Promise<ForecastOutcome>>()
  let lastRun: Computed | undefined
  let runs: Promise<unknown> = Promise.resolve()
  let calls = 0
  const underWay = new Set<WorkingStep>()
  const tellUnderWay = (): void => void (turn && emit({ type: 'calls', steps: [...underWay] }))

  /** Keeps the call's place in the order, however long it takes. `begun` is all that a turn which ends first knows of it. */
  async function record<Result extends Outcome>(work: Promise<Result>, begun: WorkingStep): Promise<Result> {
    const position = outcomes.length
    outcomes.push(undefined)
    const unfinished = { ...begun, failure: 'The answer ended before this did.' }
    underWay.add(unfinished)
    tellUnderWay()
    const outcome = await work
    underWay.delete(unfinished)
    tellUnderWay()
    outcomes[position] = outcome
    return outcome
  }

  /** A region or country that may be private is not sent, and only chooses among the towns of that name. */
  function lookUpUnlessPrivate(service: Forecast, place: string): Promise<ForecastOutcome> {
    const [town = '', ...areas] = place.split(/[,，、،]/)
    const words = privateIn(town, 'forecast')
    if (words.length > 0) {
      const failure = 'Its name may come from your private data, so it was not sent.'
      return Promise.resolve({ ...withheld({ tool: 'forecast', place }, words), answer: { failure } })
    }
    const unsentAreas = areas.filter((area) => privateIn(area, 'forecast').length > 0)
    if (unsentAreas.length === 0) return lookUpForecast(service, place, { locale, signal })
    const named = [town, ...areas.filter((area) => !unsentAreas.includes(area))].join()
    return lookUpForecast(service, named, { locale, signal, unsentAreas })
  }

  function searchUnlessPrivate(service: Search, query: string): Promise<Outcome> {
    const begun = { tool: 'search', query, results: 0 } as const
    const words = privateIn(query, 'search')
    return record(
      words.length > 0 ? Promise.resolve(withheld(begun, words)) : searchWeb(service, query, { locale, signal }),
      begun,
    )
  }

  async function lookUpOnce(service: Forecast, place: string): Promise<ForecastOutcome> {
    const key = place.trim().toLowerCase()
    const lookUp =
      forecasts.get(key) ??
      record(lookUpUnlessPrivate(service, place.trim()), { tool: 'forecast', place: place.trim() })
    forecasts.set(key, lookUp)
    const { answer } = await lookUp
    // Having read a forecast, a model names the place as the service did.
    if ('place' in answer) forecasts.set(answer.place.toLowerCase(), lookUp)
    return lookUp
  }

  // One run at a time, so that a turn never holds more than one of the workers that all users share.
  function runInOrder(run: RunCode, code: string): Promise<Outcome> {
    const outcome = record(
      runs.then(async () => (lastRun = await compute(run, code, { records, signal }))),
      { tool: 'run_code', code, output: '' },
    )
    runs = outcome
    return outcome
  }

  const mayRead = records?.status === 'included' && clientCan({ can }, 'read_records')
  const readRecords = mayRead && device ? recordReader(device, { signal, emit }) : undefined

  const pages = fetchPage && extractText && pageReader({ fetchPage, extractText }, { locale, signal })

  /** Waits until the round's other calls have begun, since one of them may make the turn private. */
  async function linksSoFar(): Promise<KnownLinks> {
    await letOthersRun()
    const isReading = [...underWay].some(({ tool }) => tool === 'read_records')
    return {
      typed: links.typed,
      found: [...links.found, ...outcomes.flatMap((outcome) => outcome?.sources ?? []).map(({ url }) => url)],
      isPrivate: links.isPrivate || isReading || outcomes.some((outcome) => outcome?.shared),
    }
  }

  const tools: Record<ToolName, ((argument: string) => Promise<Outcome>) | undefined> = {
    search: search && ((query) => searchUnlessPrivate(search, query.trim())),
    run_code: runCode && ((code) => runInOrder(runCode, code)),
    forecast: forecast && ((place) => lookUpOnce(forecast, place)),
    read_page:
      pages &&
      ((url) =>
        record(
          linksSoFar().then((known) => pages(url.trim(), known)),
          { tool: 'read_page', url },
        )),
    read_records:
      readRecords && ((query) => record(readRecords(query), { tool: 'read_records', query, records: 0, totals: 0 })),
  }
  const offered = Object.keys(tools).filter((name): name is ToolName => isToolName(name) && tools[name] !== undefined)

  async function call(name: string, argumentsJson: string): Promise<CallResult> {
    if (!isToolName(name) || !tools[name]) return refuse(`Unknown tool. Available: ${offered.join(', ') || 'none'}.`)
    const { argument, longest } = toolDefinitions[name]
    const written = parseJson(argumentsJson)
    const given = fieldOf(written, argument)
    // Models also write a query as an object, or in place of the arguments.
    const text = name === 'read_records' && isFields(given ?? written) ? JSON.stringify(given ?? written) : given
    if (typeof text !== 'string' || text.trim() === '' || text.length > longest)
      return refuse(`Invalid arguments. Send {"${argument}":"..."} with 1 to ${longest} characters.`)
    if (++calls > toolLimits.callsPerTurn) return refuse('Too many tool calls. Answer with what you have.')
    const { content, step } = await tools[name](text)
    return { content, failed: step.failure !== undefined }
  }

  return {
    specs: offered.map(specOf),
    stepOf: (name) => (isToolName(name) && tools[name] ? toolDefinitions[name].step : 'thinking'),
    call,
    working: (cuts) =>
      workingOf(
        outcomes.filter((outcome) => outcome !== undefined),
        cuts,
      ),
    shared: () => outcomes.flatMap((outcome) => outcome?.shared ?? []),
    found: () => outcomes.flatMap((outcome) => outcome?.found ?? []),
    privateIn,
    forecastFor: async (place) =>
      forecast
        ? (await lookUpOnce(forecast, place.slice(0, toolLimits.placeCharacters))).answer
        : { failure: 'No forecast service is set up.' },
    resultField: (path) => {
      const value = path
        .replace(/^@/, '')
        .split(/[.[\]]/)
        .filter(Boolean)
        .reduce(fieldOf, lastRun?.value)
      return value === undefined ? undefined : { value, ...(lastRun?.coverage && { coverage: lastRun.coverage }) }
    },
  }
}

const withheld = (step: Extract<WorkingStep, { tool: 'search' | 'forecast' }>, words: string[]): Outcome => ({
  content: `Not sent. You hold private data, so you may use only the user's own words, in their language and spelling, and those of search results. Not allowed: ${words.join(', ')}. Call again without them: no synonym, translation or encoding will pass. If the look-up is useless without them, answer without it and say so; the app gives the user a button that allows it.`,
  step: { ...step, isWithheld: true, failure: 'Not sent: it held words that you did not type, which may be private.' },
})

const refuse = (content: string): CallResult => ({ content, failed: true })

const fieldOf = (value: unknown, key: string): unknown =>
  typeof value === 'object' && value !== null && Object.hasOwn(value, key) ? Reflect.get(value, key) : undefined
