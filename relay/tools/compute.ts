import type { AskRequest } from '@va/contract/ask'
import { isFields, mapItems } from '@va/contract/json'
import type { Coverage } from '@va/contract/screen/spec'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import type { CodeResult, RunCode } from './ports'
import { toolLimits, type Outcome } from './toolDefinitions'

/** `coverage` is present when the value was worked out from only some of the user's records. */
export type Computed = { value: unknown; coverage?: Coverage }

export async function compute(
  runCode: RunCode,
  code: string,
  { records, signal }: Pick<AskRequest, 'records'> & { signal: AbortSignal },
): Promise<Outcome & Computed> {
  const { items = [], totals = [], omitted = 0 } = records?.status === 'included' ? records : {}
  const globals = { records: items.map(withNumericAmount), totals: mapItems(totals, withNumericAmount) }
  const {
    output: printed,
    value,
    failure,
    read,
  } = await runCode(code, { globals, signal }).catch((): CodeResult => ({
    output: '',
    failure: 'The code could not be run.',
  }))

  const coverage =
    omitted > 0 && read?.includes('records') ? { count: items.length, of: items.length + omitted } : undefined
  const mark = coverage && `Computed from only ${coverage.count} of ${coverage.of} records.`
  // Working shows a failure after the output, within the same limit.
  const room = toolLimits.outputBytes - (failure ? Buffer.byteLength(failure) + 1 : 0)
  const output = fit(joinLines(printed, typeof value === 'string' ? value : JSON.stringify(value)), mark, room)
  return {
    content:
      joinLines(output, failure && `The code failed. ${failure}`) || 'The code printed nothing and had no last value.',
    step: { tool: 'run_code', code, output, ...(failure && { failure }) },
    value: failure ? undefined : asData(value, printed),
    coverage,
  }
}

const JsonObject = type('string.json.parse').to('object')

/** An object that was printed or stringified looks the same to the model as a last value, so it names its fields too. */
function asData(value: unknown, printed: string): unknown {
  const parsed = JsonObject(value ?? printed)
  return parsed instanceof type.errors ? value : parsed
}

/** Adding amounts that are strings would join their digits, and nothing would complain. */
const withNumericAmount = (item: unknown): unknown =>
  isFields(item) && typeof item.amount === 'string' ? { ...item, amount: Number(item.amount) } : item

const cutNotice = '[Output truncated]'

/** Cuts `text`, between characters, so that it fits in `room` bytes with `mark` after it. */
function fit(text: string, mark: string | undefined, room: number): string {
  const whole = joinLines(text, mark)
  if (Buffer.byteLength(whole) <= room) return whole
  const ending = `\n${joinLines(cutNotice, mark)}`
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(room - ending.length))
  return text.slice(0, read) + ending
}
