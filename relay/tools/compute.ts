import type { AskRequest } from '@va/contract/ask'
import { joinLines } from '@va/contract/kit/fields'
import type { Coverage } from '@va/contract/screen'
import type { CodeResult, RunCode } from './ports'
import type { Outcome } from './toolDefinitions'
import { toolLimits } from './toolLimits'

/** `coverage` is present when the value was worked out from only some of the user's records. */
export type Computed = { value: unknown; coverage?: Coverage }

export async function compute(
  runCode: RunCode,
  code: string,
  { records, signal }: Pick<AskRequest, 'records'> & { signal: AbortSignal },
): Promise<Outcome & Computed> {
  const { items = [], totals = [], omitted = 0 } = records?.status === 'included' ? records : {}
  const globals = { records: items.map(withNumericAmount), totals: totals.map(withNumericAmount) }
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
  const output = fit(joinLines(printed, typeof value === 'string' ? value : JSON.stringify(value)), mark)
  return {
    content:
      joinLines(output, failure && `The code failed. ${failure}`) || 'The code printed nothing and had no last value.',
    step: { tool: 'run_code', code, output, ...(failure && { failure }) },
    value,
    coverage,
  }
}

/** Adding amounts that are strings would join their digits, and nothing would complain. */
const withNumericAmount = <Item extends { amount?: string }>(item: Item): object =>
  item.amount === undefined ? item : { ...item, amount: Number(item.amount) }

const cutNotice = '[Output truncated]'

/** Cuts `text`, between characters, so that it fits the limit with `mark` after it. */
function fit(text: string, mark: string | undefined): string {
  const whole = joinLines(text, mark)
  if (Buffer.byteLength(whole) <= toolLimits.outputBytes) return whole
  const ending = `\n${joinLines(cutNotice, mark)}`
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(toolLimits.outputBytes - ending.length))
  return text.slice(0, read) + ending
}
