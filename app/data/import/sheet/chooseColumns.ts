import { ranked, shareOf, tally } from '../tally'
import { isBlank, isDate, isWords } from './cells'
import { chooseMoney, feesOnTop } from './chooseMoney'
import { currenciesOf, currencyMarkIn } from './currencySigns'
import { balanceSteps, means, type Column } from './profileColumns'
import {
  directionOf,
  namesBank,
  namesCleared,
  namesNeutral,
  namesPending,
  namesPlace,
  type Meaning,
} from './vocabulary'

const mostMarks = 24
/** A column with more different words than this is about its rows, and not about their account or type. */
export const mostLabels = 8

const marksOf = (column: Column): string[] => [...new Set(column.cells.map((cell) => cell.toLowerCase()))]

function likeness(column: Column): number {
  const marks = marksOf(column)
  const isNamed = means(column, 'type') || (means(column, 'debit') && means(column, 'credit'))
  if (
    marks.length > mostMarks ||
    means(column, 'status') ||
    /card|method|mode|account|paid (with|by)/i.test(column.heading)
  )
    return 0
  const known = marks.filter(
    (mark) => mark.length <= 24 && !/\d/.test(mark) && (directionOf(mark) ?? namesNeutral(mark)),
  )
  const share = known.length / marks.length
  // Texts like "Purchase at Lidl" are the rows' titles.
  const mayDescribe =
    means(column, 'payee', 'description', 'note', 'category') ||
    (!column.heading && shareOf(marks, (mark) => mark.split(' ').length > 2) > 0.5)
  const needed = isNamed ? 0.01 : mayDescribe ? 1 : 0.5
  return share >= needed ? new Set(known.map(directionOf)).size + (isNamed ? share : 0.9 * share) : 0
}

/** Two short words, which may be "debit" and "credit" in a language that the word lists lack. */
function mayBeFlag(column: Column): boolean {
  const marks = marksOf(column)
  const isUnexplained = column.meanings.length === 0 || means(column, 'type')
  return (
    isUnexplained && column.cells.length > 2 && marks.length === 2 && marks.every((mark) => /^\D{1,12}$/.test(mark))
  )
}

/** The column that tells money out from money in: one of words or, for amounts with no sign, the balance or the category. */
function chooseDirection(
  free: Column[],
  { amount, balance, category }: Partial<Record<'amount' | 'balance' | 'category', Column>>,
): Column | undefined {
  const worded = ranked(free, likeness).find(likeness)
  if (!amount || amount.figures.some((figure) => figure?.sign) || (worded && likeness(worded) > 2)) return worded
  const steps = balance ? balanceSteps(balance.values, [amount.values]) : []
  if (steps.includes('fell') && steps.includes('rose')) return balance
  // A balance that only rises leaves no second direction to flag.
  if (steps.includes('rose') && !category) return worded
  const hasIncome = category && marksOf(category).some((mark) => directionOf(mark) === 'in')
  return worded ?? (hasIncome ? category : free.find(mayBeFlag))
}

export const roles = ['date', 'title', 'amount', 'fee', 'credit', 'direction', 'currency', 'category', 'note'] as const
export type Role = (typeof roles)[number]

/** Columns that are found but not offered to the user. */
type Detail = 'second' | 'balance' | 'status' | 'type' | 'id' | 'payer' | 'subcategory' | keyof AccountColumns
type AccountColumns = Partial<Record<'account' | 'accountName' | 'accountType' | 'card' | 'counterparty', Column>>

/** The user's own choices or a format's, by index. `null` is "no column". */
export type ColumnChoices = Partial<Record<Role | Detail, number | null>>
export type ChosenColumns = Partial<Record<Role | Detail, Column>>

const filled = (column: Column): number => shareOf(column.cells, (cell) => !isBlank(cell))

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

/** Who was paid comes before what was bought. */
const titleWeights = Object.entries({ payee: 4.5, item: 1.5, description: 3, note: 1 }) as [Meaning, number][]

/** Words that differ from row to row make a better title than codes, or than the holder's name on every row. */
function titleLikeness(column: Column): number {
  const wordy = shareOf(
    column.cells,
    (cell) => /\p{L}{2}/u.test(cell) && !isBlank(cell) && !/^\S*[\d_]\S*$|^[A-Z]{2,3}$/.test(cell.slice(0, 80)),
  )
  const variety = new Set(column.cells.filter(Boolean)).size / column.cells.length
  // "Transaction no. 4411" differs from row to row, and says the same on each.
  const wordings = new Set(column.cells.map((cell) => cell.slice(0, 200).replace(/\S*\d\S*/g, '')))
  const isNumbering = wordings.size === 1 && variety > 0.5 && column.cells.length > 4
  const length = Math.min(1, column.cells.join('').length / column.cells.length / 30)
  const named = titleWeights.find(([meaning]) => means(column, meaning))?.[1] ?? 0
  // "Beneficiary account name" is no number.
  const isCode =
    means(column, 'identifier') &&
    !(means(column, 'payee') && /(name|account holder|rekeninghouder)$/i.test(column.heading))
  const against = isCode || means(column, 'type', 'status', 'foreign', 'date', 'currency') ? 3.5 : 0
  // "Merchant city" says where, though "Place" alone may be the shop.
  const isWhere = means(column, 'payee') && namesPlace(column.heading) && !/name|[/&]/i.test(column.heading)
  // With no heading to go by, words that fill most rows say how the money moved: "Card purchase".
  const commonest = named ? 0 : (tally(column.cells.filter(Boolean))[0]?.[1] ?? 1) - 1
  const sameness = commonest / column.cells.length
  return (
    2 * wordy +
    variety +
    length +
    (isWhere ? 0 : named) * Math.sqrt(filled(column)) -
    against -
    sameness -
    (isNumbering ? 3 : 0)
  )
}

/** The user's own account is on every row, and there are few of them. The other party's stands beside its name. */
function chooseAccounts(all: Column[]): AccountColumns {
  const isSteady = (column: Column): boolean =>
    filled(column) > 0.98 && new Set(column.cells).size <= 20 && !means(column, 'counterparty')
  const hasNumbers = (column: Column): boolean =>
    shareOf(column.cells.filter(Boolean), (cell) => /\d{4}/.test(cell) && !/\p{Ll}{3}(?<!xxx)/u.test(cell)) > 0.5
  const numbered = all.filter((column) => hasNumbers(column) && !means(column, 'amount', 'balance', 'date'))
  const accounts = numbered.filter((column) => means(column, 'account'))
  const followsPayee = ({ index }: Column): boolean =>
    all.slice(Math.max(0, index - 1), index).some((before) => means(before, 'payee'))
  const account = accounts.find(
    (column) => isSteady(column) && !followsPayee(column) && (column.index === 0 || !/^iban$/i.test(column.heading)),
  )
  return {
    account,
    counterparty: ranked(accounts, (column) => Number(means(column, 'counterparty'))).find(
      (other) => other !== account,
    ),
    card: numbered.find((column) => means(column, 'card') && isSteady(column)),
    accountName: all.find((column) => means(column, 'accountName') && isSteady(column) && !accounts.includes(column)),
    accountType: all.find((column) => means(column, 'accountType') && isSteady(column)),
  }
}

function chooseStatus(texts: Column[]): Column | undefined {
  const holdsStates = ({ cells }: Column): boolean =>
    [...new Set(cells)].every((cell) => !cell || (cell.length < 20 && (namesPending(cell) || namesCleared(cell))))
  return (
    texts.find((column) => means(column, 'status') && !/address|city/i.test(column.heading)) ?? texts.find(holdsStates)
  )
}

/** A column that names the other party, and is not the title only because card payments leave it empty. */
export function partyColumn(all: Column[], { title }: ChosenColumns): Column | undefined {
  const namesParty = (column: Column): boolean =>
    column.holds === 'text' &&
    means(column, 'payee') &&
    column.meanings.every((meaning) => ['payee', 'payer', 'counterparty', 'account'].includes(meaning)) &&
    (!means(column, 'account') || /n[aá](?:m|zev|zw)/i.test(column.heading)) &&
    ![namesPlace, namesBank].some((names) => names(column.heading)) &&
    !/adr|addr/i.test(column.heading) &&
    filled(column) < 0.9 &&
    column.cells.some((cell) => /^\D{3,}$/.test(cell) && !isBlank(cell))
  // A title that fits worse is the user's own choice.
  const isBetter = (column: Column): boolean => !!title && titleLikeness(title) >= titleLikeness(column)
  return all.find((column) => column !== title && namesParty(column) && isBetter(column))
}

/** In a short file, texts like "Purchase Lidl" may all tell a direction, and still be the titles. */
function chooseTitle(free: Column[], direction?: Column): Column | undefined {
  const isWordy = direction?.holds === 'text' && shareOf(direction.cells, (cell) => cell.includes(' ')) > 0.5
  const mayDescribe = isWordy && (!direction.heading || means(direction, 'payee', 'description'))
  return ranked(mayDescribe ? [...free, direction] : free, titleLikeness).find((column) => titleLikeness(column) > 0.5)
}

/** A wallet lists both parties, under "From" and "To". */
function chooseParties(free: Column[]): Partial<Record<'from' | 'to', Column>> {
  const [from, to] = [/^(from|von|de)$/i, /^(to|an|à|para)$/i].map((heading) =>
    free.find((column) => heading.test(column.heading) && shareOf(column.cells, (cell) => /^\D{3,}$/.test(cell)) > 0.5),
  )
  return from && to ? { from, to } : {}
}

/** The columns whose words say who was paid and what for. */
export function describingColumns(all: Column[], chosen: ChosenColumns): Column[] {
  const taken = Object.values(chosen)
  return all.filter((column) => {
    if (column === chosen.title || column === chosen.note) return true
    if (taken.includes(column)) return false
    // A memo may be only a date or a number on most rows.
    const isMemo = column.meanings.length === 0 || means(column, 'description', 'note')
    if (column.holds === 'dates' || column.holds === 'figures') return isMemo && column.cells.some(isWords)
    if (means(column, 'payee', 'description', 'note')) return true
    // New Zealand's banks put a shop's name under "Code".
    if (/^code$/i.test(column.heading))
      return all.some(({ heading }) => /^particulars$/i.test(heading))
        ? column.cells.some(isWords)
        : new Set(column.cells.filter(isWords)).size > mostLabels
    return column.meanings.length === 0 && column.cells.some((cell) => /\p{L}{3}/u.test(cell))
  })
}

/** Gives each role the user's choice, or else the column that fits it best. */
export function chooseColumns(all: Column[], choices: ColumnChoices = {}): ChosenColumns {
  const money = chooseMoney(all, all[choices.amount ?? -1])
  const chosen: ChosenColumns = { second: money.second }
  const texts = all.filter((column) => column.holds === 'text')
  const choose = (role: Role | Detail, guess: (free: Column[]) => Column | undefined): void => {
    const taken = [...Object.values(choices), ...Object.values(chosen).map((column) => column?.index)]
    const choice = choices[role]
    chosen[role] = choice === undefined ? guess(texts.filter(({ index }) => !taken.includes(index))) : all[choice ?? -1]
  }

  choose('balance', () => money.balance)
  choose('status', chooseStatus)
  choose('date', () => chooseDate(all))
  choose('amount', () => money.amount)
  choose('fee', () => feesOnTop(all, chosen))
  choose('credit', () => money.credit)
  choose('currency', (free) => chooseCurrency(free, all, chosen.amount))
  choose('category', (free) => free.find((column) => means(column, 'category') && !/group/i.test(column.heading)))
  choose('subcategory', () => all.find((column) => column !== chosen.category && means(column, 'subcategory')))
  choose('direction', (free) => (chosen.credit ? undefined : chooseDirection(free, chosen)))
  const parties = chooseParties(texts)
  choose('title', (free) => free.find((column) => column === parties.to) ?? chooseTitle(free, chosen.direction))
  choose('note', (free) => {
    const notes = free.filter((column) => means(column, 'description', 'note') && !means(column, 'identifier'))
    return ranked(notes, (column) => new Set(column.cells).size + (means(column, 'note') ? 1 : 0))[0]
  })
  choose('payer', (free) =>
    free.find(
      (column) =>
        (column === parties.from && chosen.title === parties.to) ||
        (means(column, 'payer') && !means(column, 'identifier')),
    ),
  )
  choose('id', () => all.find((column) => means(column, 'id') && !/ref|orig|parent/i.test(column.heading)))
  const accounts = chooseAccounts(all)
  for (const role of Object.keys(accounts) as (keyof AccountColumns)[])
    choose(role, () => (Object.values(chosen).some((used) => used === accounts[role]) ? undefined : accounts[role]))
  choose('type', (free) => [...free, chosen.direction].find((column) => column && means(column, 'type')))
  return chosen
}
