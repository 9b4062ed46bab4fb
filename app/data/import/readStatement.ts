import { fromHundredths } from '@va/contract/money'
import CRC32 from 'crc-32'
import { fold } from '../../format/words'
import { holdersIn } from './sheet/accounts'
import { cellAt, oneLine, type SheetRow } from './sheet/cells'
import { chooseColumns, roles, type ColumnChoices } from './sheet/chooseColumns'
import { chooseMoney, findFees } from './sheet/chooseMoney'
import { decideConventions, type Decisions, type Reader } from './sheet/conventions'
import { readEntries, type Entry } from './sheet/entries'
import { readRows } from './sheet/readRows'
import type { Sheet } from './sheet/sheet'
import type { Habits, ImportChoices, Reading, Statement, StatementRow } from './statement'
import type { Decision } from './tally'

export type ReadingContext = Reader & { choices?: ImportChoices; habits?: Habits }

/** Reads what `readSheet` opened. It is called again for each answer, and once the account's habits are known. */
export async function readStatement(sheet: Sheet, context: ReadingContext): Promise<Statement> {
  const { reading, entries } = await settleReading(sheet, context)
  const used = roles.flatMap((role) => (reading.columns[role] ? [[role, reading.columns[role].index] as const] : []))
  const habits = {
    ...reading.conventions,
    headings: headingsOf(sheet),
    columns: {
      ...(reading.fees && { fee: null }),
      ...habitualColumns(sheet, context.habits),
      ...context.choices?.columns,
      ...Object.fromEntries(used),
    },
  }
  const read = await readRows(sheet, entries, reading)
  return { ...read, reading, habits, holders: holdersIn(sheet, reading.columns, read.rows) }
}

/** The user's choices come first, then what the file shows, then the account's habits, and last a guess. */
export async function settleReading(
  sheet: Sheet,
  { choices = {}, habits, ...reader }: ReadingContext,
): Promise<{ reading: Reading; entries: Entry[] }> {
  const habitual = habitualColumns(sheet, habits)
  const settled = { ...sheet.known?.columns, ...habitual }
  const columns = chooseColumns(sheet.columns, { ...settled, ...choices.columns })
  const entries = await readEntries(sheet, columns)
  const found = await decideConventions(entries, sheet, columns, { ...reader, accountCurrency: habits?.currency })
  const decisions = habits && habitual ? withHabits(found.decisions, habits) : found.decisions
  const { amount, rivals } = chooseMoney(sheet.columns, sheet.columns[settled.amount ?? -1])
  const reading = {
    columns,
    decisions,
    examples: found.examples,
    conventions: {
      dateOrder: choices.dateOrder ?? decisions.dateOrder.guess,
      outflow: choices.outflow ?? decisions.outflow.guess,
      decimalMark: choices.decimalMark ?? decisions.decimalMark.guess,
      currency: choices.currency ?? decisions.currency.guess,
    },
    amountOptions: amount && rivals.length > 0 ? [amount, ...rivals] : undefined,
    fees: settled.fee === undefined ? findFees(sheet.columns, columns) : undefined,
  }
  return { reading, entries }
}

const headingsOf = ({ columns }: Sheet): string[] => columns.map(({ heading }) => fold(heading))

/** Where the remembered columns stand in this file, if it has the same ones. */
function habitualColumns(sheet: Sheet, habits?: Habits): ColumnChoices | undefined {
  const headings = headingsOf(sheet)
  if (!habits || [...headings].sort().join('\n') !== [...habits.headings].sort().join('\n')) return undefined
  const placeOf = (was: number): number =>
    headings[was] === habits.headings[was] ? was : headings.indexOf(habits.headings[was] ?? '')
  const columns: ColumnChoices = Object.fromEntries(
    Object.entries(habits.columns).map(([role, was]) => [role, was === null ? null : placeOf(was)]),
  )
  // Files without a header may share no more than their width.
  const [date, amount] = [columns.date, columns.amount].map((place) => sheet.columns[place ?? -1]?.holds)
  return date === 'dates' && (amount === 'figures' || amount === 'nothing') ? columns : undefined
}

function withHabits({ dateOrder, decimalMark, outflow, currency }: Decisions, habits: Habits): Decisions {
  const answered = <Value>(decision: Decision<Value>, answer: Value): Decision<Value> =>
    decision.options?.some((option) => JSON.stringify(option) === JSON.stringify(answer)) ? { guess: answer } : decision
  // A bank keeps its sign, also in a month of nothing but refunds.
  const isBySign = [outflow.guess, habits.outflow].every(({ marks, withoutWages }) => !marks && !withoutWages)
  return {
    currency,
    dateOrder: answered(dateOrder, habits.dateOrder),
    decimalMark: answered(decimalMark, habits.decimalMark),
    outflow: isBySign && !outflow.isStated ? { guess: habits.outflow } : answered(outflow, habits.outflow),
  }
}

/** The same row of the same file is the same record, whichever columns are chosen the second time. */
export const rowId = ({ fingerprint }: Sheet, { number }: SheetRow): string => `csv-${fingerprint}-${number}`

/**
 * Records of imports without accounts are known by `date/amount/title/nth`, with a title from whichever column was
 * chosen then. Takes all of a statement's rows in their order, and gives the keys that each may have, its payee's first.
 */
export function titleKeys({ columns }: Sheet): (row: StatementRow) => string[] {
  const texts = columns.filter(({ holds }) => holds === 'text')
  const keysOf = purchaseKeys()
  return (row) =>
    keysOf({ ...row, amount: row.wholeAmount ?? row.amount }, [
      row.payee,
      ...texts.map(({ index }) => oneLine(cellAt(row.source, index))),
    ])
}

type Purchase = { date: string; amount?: number; currency?: string; direction?: string }

/** The same for any rows, given the titles that each may have had. */
export function purchaseKeys(): (row: Purchase, titles: string[]) => string[] {
  const seen = new Map<string, number>()
  return ({ date, amount = 0, currency, direction }, titles) => {
    const hundredths = amount / fromHundredths(1, currency)
    return [...new Set(titles.map((title) => fold(title || 'Spending')))].map((title) => {
      const purchase = `${date}/${hundredths}${currency}/${(CRC32.str(title) >>> 0).toString(36)}`
      const nth = (seen.get(direction + purchase) ?? 0) + 1
      seen.set(direction + purchase, nth)
      return `${purchase}/${nth}`
    })
  }
}
