import { currenciesOf, currencyMarkIn } from '../cells/currencySigns'
import { isDate } from '../cells/readDate'
import { ranked, shareOf } from '../tally'
import { chooseDirection } from './chooseDirection'
import { chooseMoney } from './chooseMoney'
import { means, type Column } from './profileColumns'

export const roles = ['date', 'title', 'amount', 'fee', 'credit', 'direction', 'currency', 'category', 'note'] as const
export type Role = (typeof roles)[number]

/** The user's own choices, by index. `null` is "no column". */
export type ColumnChoices = Partial<Record<Role, number | null>>
export type ChosenColumns = Partial<Record<Role | 'second' | 'balance' | 'status', Column>>

const filled = (column: Column): number => shareOf(column.cells, Boolean)

/** Of two dates, the day of the purchase is the earlier. */
function chooseDate(columns: Column[]): Column | undefined {
  const dated = columns.filter(({ holds }) => holds === 'dates')
  const day = (column: Column, row: number): string => column.dates[row]?.dayFirst ?? ''
  const isEarliest = (column: Column, row: number): boolean =>
    dated.every((other) => day(column, row) <= day(other, row))
  return ranked(
    dated,
    (column) =>
      6 * shareOf(column.dates, isDate) +
      (new Set(column.cells).size > 1 ? 1 : 0) -
      (means(column, 'laterDate') ? 1.2 : 0) -
      (means(column, 'identifier') && !means(column, 'date') ? 3 : 0) +
      shareOf([...column.cells.keys()], (row) => isEarliest(column, row)) / 10,
  )[0]
}

function chooseCurrency(free: Column[], all: Column[], amount?: Column): Column | undefined {
  if (!amount || currenciesOf(currencyMarkIn(amount.heading) ?? '').length === 1) return undefined
  const isAnothers = (column: Column): boolean => {
    const before = all[column.index - 1]
    const followsForeign = before?.holds === 'figures' && means(before, 'foreign')
    return !means(amount, 'foreign') && (means(column, 'foreign') || followsForeign)
  }
  const fitting = free.filter((column) => {
    const known = shareOf(column.cells, (cell) => currenciesOf(cell).length)
    const isNamed = means(column, 'currency')
    return !isAnothers(column) && (isNamed ? known > 0 && filled(column) > 0.5 : known > 0.9 && !column.meanings[0])
  })
  return ranked(fitting, ({ index }) => -Math.abs(index - amount.index - 0.6))[0]
}

/** Words that differ from row to row make a better title than codes, or than the holder's name on every row. */
function titleLikeness(column: Column): number {
  const wordy = shareOf(
    column.cells,
    (cell) => /\p{L}{2}/u.test(cell) && !/^\S*[\d_]\S*$|^[A-Z]{2,3}$/.test(cell.slice(0, 80)),
  )
  const variety = new Set(column.cells.filter(Boolean)).size / column.cells.length
  const length = Math.min(1, column.cells.join('').length / column.cells.length / 30)
  const named = means(column, 'payee') ? 4.5 : means(column, 'description') ? 3 : means(column, 'note') ? 1 : 0
  const against = means(column, 'identifier', 'type', 'status', 'foreign', 'date', 'currency') ? 3.5 : 0
  return 2 * wordy + variety + length + named * filled(column) - against
}

/** Gives each role the user's choice, or else the column that fits it best. */
export function chooseColumns(all: Column[], choices: ColumnChoices = {}): ChosenColumns {
  const money = chooseMoney(all, all[choices.amount ?? -1])
  const chosen: ChosenColumns = {
    second: money.second,
    balance: money.balance,
    status: all.find((column) => means(column, 'status')),
  }
  const texts = all.filter((column) => column.holds === 'text')
  const choose = (role: Role, guess: (free: Column[]) => Column | undefined): void => {
    const taken = [...Object.values(choices), ...Object.values(chosen).map((column) => column?.index)]
    const choice = choices[role]
    chosen[role] = choice === undefined ? guess(texts.filter(({ index }) => !taken.includes(index))) : all[choice ?? -1]
  }

  choose('date', () => chooseDate(all))
  choose('amount', () => money.amount)
  choose('fee', () => undefined)
  choose('credit', () => money.credit)
  choose('currency', (free) => chooseCurrency(free, all, chosen.amount))
  choose('category', (free) => free.find((column) => means(column, 'category') && !/group/i.test(column.heading)))
  choose('direction', (free) => (chosen.credit ? undefined : chooseDirection(free, chosen)))
  choose('title', (free) => ranked(free, titleLikeness).find((column) => titleLikeness(column) > 0.5))
  choose('note', (free) => {
    const notes = free.filter((column) => means(column, 'description', 'note') && !means(column, 'identifier'))
    return ranked(notes, (column) => new Set(column.cells).size + (means(column, 'note') ? 1 : 0))[0]
  })
  return chosen
}
