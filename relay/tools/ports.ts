import type { Credit } from '@va/contract/about'
import type { SharedRecords } from '@va/contract/ask'
import type { ForecastDay } from '@va/contract/kit/weather'
import type { Extent, ReadFault } from '@va/contract/reading'

export type SearchResult = { title: string; url: string; snippet: string; published?: string }

export type Search = {
  /** Shown on the consent sheet. */
  name: string
  find: (query: string, options: { locale: string; signal: AbortSignal }) => Promise<SearchResult[]>
}

/** `place` is the name that the service resolved; `days` start at that place's today. */
export type PlaceForecast = { place: string; days: ForecastDay[] }

export type Forecast = {
  credit: Credit
  /**
   * Gives nothing for a place that it does not know, and rejects when the service fails. `unsentAreas` may choose among
   * the service's places, and must not be sent to it.
   */
  lookUp: (
    place: string,
    options: { locale: string; signal: AbortSignal; unsentAreas?: string[] },
  ) => Promise<PlaceForecast | undefined>
}

export type CodeResult = {
  /** What the code printed. */
  output: string
  /** Its last value, as JSON data. */
  value?: unknown
  /** What it threw, or the limit that stopped it. */
  failure?: string
  /** The names of the globals that it read. */
  read?: string[]
}

/** Rejects only when `signal` aborts. */
export type RunCode = (
  code: string,
  options: { globals: Record<string, unknown>; signal: AbortSignal },
) => Promise<CodeResult>

export type DeviceAnswers = {
  /** Gives a call its id. `answer` is nothing if the device stays silent for too long, or `signal` aborts. */
  expect: (signal: AbortSignal, waitMs?: number) => { id: string; answer: Promise<SharedRecords | undefined> }
}

export type RawDocument = { format: 'pdf' | 'html' | 'text'; bytes: Uint8Array; charset?: string }

/** `parts` are a PDF's first pages, or else the start of the text as one part. `scanned` counts pages from 1. */
export type Extracted = Pick<Extent, 'unit' | 'total'> & { title?: string; parts: string[]; scanned: number[] }

/** Rejects only when `signal` aborts. */
export type ExtractText = (
  document: RawDocument,
  options: { signal: AbortSignal },
) => Promise<Extracted | { fault: ReadFault }>

export type FetchPage = (
  url: string,
  options: { locale: string; signal: AbortSignal },
) => Promise<RawDocument | { failure: string }>

/** A tool that is not configured is not offered to the model. */
export type ToolPorts = {
  search?: Search
  forecast?: Forecast
  runCode?: RunCode
  device?: DeviceAnswers
  extractText?: ExtractText
  fetchPage?: FetchPage
}

const wording = {
  timeout: 'took too long to answer',
  rate_limited: 'is refusing more requests for now',
  refused: 'refused the request',
  too_large: 'sent a reply that was too large',
  malformed: 'sent a reply that could not be read',
  unavailable: 'is unavailable',
} as const

export type ServiceFailure = keyof typeof wording

/** Carries a code and nothing else, because an address or a reply may hold a key or someone's query. */
export const serviceFailure = (code: ServiceFailure): Error =>
  Object.assign(new Error(`The service ${wording[code]}.`), { code })

export function describeFailure(service: string, error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : ''
  return `The ${service} service ${wording[Object.hasOwn(wording, code) ? (code as ServiceFailure) : 'unavailable']}.`
}
