import type { SharedRecords } from '@va/contract/ask'
import type { AskEvent } from '@va/contract/events'
import { isFields, omit, parseJson, withoutNulls } from '@va/contract/json'
import { periodOf, withoutPeriod } from '@va/contract/query/period'
import { expandSpending, MeasurementsQuery, RecordsQuery, SpendingQuery } from '@va/contract/query/query'
import { type } from 'arktype'
import type { DeviceAnswers } from './ports'
import { jsonInTag, type Outcome } from './toolDefinitions'

type Turn = { signal: AbortSignal; emit: (event: AskEvent) => void }

const usage = 'Write a query such as {"spending":"last-month","by":"category"} or {"list":"notes","match":"wifi"}.'

/** The `read_records` of one turn. The device runs each query, and its own gate decides how much comes back. */
export function recordReader(device: DeviceAnswers, { signal, emit }: Turn): (written: string) => Promise<Outcome> {
  // A device that has let one call wait in vain is not waited for again.
  let isSilent = false

  return async (written) => {
    const step = { tool: 'read_records', query: written, records: 0, totals: 0 } as const
    const fail = (failure: string, advice = 'Show the data by name, and say nothing about its figures.'): Outcome => ({
      content: `${failure} ${advice}`,
      step: { ...step, failure },
    })

    const query = parseQuery(withoutNulls(parseJson(written)))
    if (query instanceof type.errors) return fail('The query was not valid.', `${query.summary}. ${usage}`)
    let shared: SharedRecords | undefined
    if (!isSilent) {
      const { id, answer } = device.expect(signal)
      emit({ type: 'read_records', id, query })
      shared = await answer
    }
    isSilent ||= !shared
    if (!shared) return fail('The device did not answer.')
    if (shared.status === 'off' || shared.status === 'not_connected') return fail('The records could not be read.')
    const totals = Object.values(shared.totals ?? {}).filter((total) => !(isFields(total) && total.withheld))
    return {
      content: jsonInTag(shared),
      step: { ...step, records: shared.items?.length ?? 0, totals: totals.length },
      shared,
    }
  }
}

const OfSpending = type({ '+': 'reject', spending: SpendingQuery })
const OfMeasurements = type({ measurements: MeasurementsQuery })
const OfRecords = type({ records: RecordsQuery })

/** From the shorthand to the props that a component would hold. A whole component may stand for its query. */
function parseQuery(written: unknown): object | type.errors {
  if (!isFields(written)) return OfSpending(written)
  const { list, tracker, ...terms } = omit(written, 'card', 'chart', 'table', 'title')
  if (tracker !== undefined)
    return OfMeasurements(
      withoutNulls({ measurements: { ...withoutPeriod(terms), ...periodOf(terms), name: tracker } }),
    )
  if (list === 'plans' || list === 'notes')
    return OfRecords(
      withoutNulls({ records: { ...withoutPeriod(terms), ...periodOf(terms), kind: list.slice(0, -1) } }),
    )
  const listsRecords = 'table' in written && !terms.by && !terms.top
  return OfSpending(expandSpending(listsRecords ? { sort: 'latest', ...terms } : terms))
}
