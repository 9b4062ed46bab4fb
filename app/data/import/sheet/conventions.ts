import { dayNumber, type Day } from '@va/contract/day'
import { decimalsOf, loneMarkOf, type DecimalMark } from '@va/contract/money'
import { pause } from '../../files/files'
import { ranked, tally, type Decision } from '../tally'
import { cellAt, dateOrders, isDate, isNonZero, type DateOrder, type DateReadings, type SheetRow } from './cells'
import type { ChosenColumns } from './chooseColumns'
import { currenciesOf, currencyMarkIn, hasSharedSign } from './currencySigns'
import type { Entry } from './entries'
import { likelyCurrencies } from './foreignColumns'
import { decideOutflow, type Outflow } from './outflow'
import type { Sheet } from './sheet'

const otherMark = (mark: string): DecimalMark => (mark === '.' ? ',' : '.')

/** `1,234` or `1.234`: a thousand and more, or one and a bit. */
const isAmbiguous = (digits: string): boolean => loneMarkOf(digits) !== undefined

function markShownBy(digits: string): DecimalMark | undefined {
  const last = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','))
  if (last < 0 || isAmbiguous(digits)) return undefined
  const mark = digits[last] === '.' ? '.' : ','
  return digits.indexOf(mark) < last ? otherMark(mark) : mark
}

/** `numerals` are all the amounts and balances of a file, and `currency` that of its first ambiguous amount. */
function decideDecimalMark(numerals: string[], currency: string): Decision<DecimalMark> {
  const [shown, contrary] = tally(numerals.map(markShownBy)).flatMap(([mark]) => mark ?? [])
  const lone = numerals.find(isAmbiguous)?.at(-4)
  if (!lone || (shown && !contrary)) return { guess: shown ?? '.' }
  if (decimalsOf(currency) === 0) return { guess: otherMark(lone) }
  const hasThirdDecimal = decimalsOf(currency) > 2
  if (hasThirdDecimal && !shown && lone === '.') return { guess: lone }
  const guess = shown ?? otherMark(hasThirdDecimal ? otherMark(lone) : lone)
  return { guess, options: [guess, otherMark(guess)] }
}

type DateClues = {
  /** The dates of the file's other columns, which are written the same way. */
  others: DateReadings[]
  today: Day
  locale: string
}

function decideDateOrder(dates: DateReadings[], { others, today, locale }: DateClues): Decision<DateOrder> {
  const all = [...dates, ...others]
  const readable = (order: DateOrder): number => all.filter((readings) => readings[order]).length
  const local: DateOrder = /-(US|PH)\b/.test(locale) ? 'monthFirst' : 'dayFirst'

  const extent = (order: DateOrder): { days: number; isPast: boolean } => {
    const days = dates.flatMap((readings) => readings[order] ?? []).sort()
    const [first = today, last = today] = [days[0], days.at(-1)]
    return { days: dayNumber(last) - dayNumber(first), isPast: last <= today }
  }
  // A statement lies in the past, and covers weeks rather than years.
  const [guess = local, ...rest] = ranked(dateOrders, (order) => {
    const { days, isPast } = extent(order)
    const usual = order === local ? 0.2 : order === 'yearFirst' ? -1.5 : 0
    return 100 * readable(order) + (isPast ? 1 : 0) - Math.log10(days + 1) * 2 + usual
  })

  const rivals = rest.filter((order) => {
    if (!dates.some((readings) => readings[order] && readings[order] !== readings[guess])) return false
    // Nearly any date with a two-digit year could begin with it, so that reading must also make better sense.
    if (order === 'yearFirst') return readable(order) >= readable(guess) && extent(order).days < extent(guess).days
    return readable(order) === readable(guess) || all.some((readings) => readings[order] && !readings[guess])
  })
  return rivals.length > 0 ? { guess, options: [guess, ...rivals] } : { guess }
}

type CurrencyClues = {
  columns: ChosenColumns
  titleRows: SheetRow[]
  /** The user's own currencies, the likeliest first. */
  usual: string[]
  accountCurrency?: string
}

/** A row's currency: the one it names, or the file's where it names none or only a sign that several share. */
export function currencyOf(unit: string, fileCurrency: string): string | undefined {
  const named = unit ? currenciesOf(unit) : [fileCurrency]
  if (named.length < 2) return named[0]
  // In a file of both dollars and kronor, the answer for one sign says nothing of the other.
  return named.includes(fileCurrency) || !hasSharedSign(fileCurrency) ? fileCurrency : undefined
}

/** The currency of the rows that do not settle their own. */
function decideCurrency(
  entries: Entry[],
  { columns, titleRows, usual, accountCurrency }: CurrencyClues,
): Decision<string> {
  const units = tally(entries.map(({ unit }) => unit)).map(([unit]) => unit)
  const certain = (marks: (string | undefined)[]): string[] => {
    const codes = marks.map((mark) => currenciesOf(mark ?? '')).filter(({ length }) => length === 1)
    return [...new Set(codes.flat())]
  }
  const headed = [columns.amount, columns.credit, columns.balance].map((column) =>
    currencyMarkIn(column?.heading ?? ''),
  )
  const [first, ...more] = [...units, ...headed]
    .map((mark) => currenciesOf(mark ?? ''))
    .filter(({ length }) => length > 1)
  const shared = first?.filter((code) =>
    more.every((codes) => codes.includes(code) || !codes.some((other) => first.includes(other))),
  )
  if (shared?.[0] && shared.length === 1) return { guess: shared[0] }
  if (!shared && !units.includes('')) return { guess: certain(units)[0] ?? usual[0] ?? 'USD' }

  const titleMarks = titleRows.flatMap(({ cells }) => cells.join(' ').match(/\b(?!ALL|TOP|BOB)[A-Z]{3}\b|[€£]/g) ?? [])
  const balanceMarks = columns.balance?.figures.map((figure) => figure?.unit) ?? []
  for (const marks of [headed, balanceMarks, titleMarks]) {
    const [stated, another] = certain(marks).filter((code) => shared?.includes(code) ?? true)
    if (stated && !another) return { guess: stated }
  }

  if (accountCurrency && (shared?.includes(accountCurrency) ?? true)) return { guess: accountCurrency }
  const own = usual.filter((code) => shared?.includes(code))
  if (own[0] && own.length === 1) return { guess: own[0] }
  const options = [...new Set(shared ? [...own, ...shared] : [...certain(units), ...usual, 'USD', 'EUR', 'GBP'])]
  return { guess: options[0] ?? 'USD', options: options.slice(0, 4) }
}

export type Conventions = { dateOrder: DateOrder; outflow: Outflow; decimalMark: DecimalMark; currency: string }

export type Decisions = { [Name in keyof Conventions]: Decision<Conventions[Name]> }

/** Cells of the file whose meaning depends on the answers. */
export type Examples = { date?: DateReadings & { written: string }; amount?: string }

/** `currencies` are the user's own, the likeliest first. */
export type Reader = { today: Day; locale: string; currencies: string[] }

/** Judges by every row, since the one that settles a doubt may be the last. */
export async function decideConventions(
  entries: Entry[],
  sheet: Sheet,
  columns: ChosenColumns,
  reader: Reader & { accountCurrency?: string },
): Promise<{ decisions: Decisions; examples: Examples }> {
  const dated = entries.filter(({ dates }) => isDate(dates))
  const others = sheet.columns.filter(({ holds }) => holds === 'dates').flatMap(({ dates }) => dates)
  const dateOrder = decideDateOrder([...new Set(dated.map(({ dates }) => dates))], { ...reader, others })
  const doubted = dated.find(({ dates }) => dateOrder.options?.some((order) => dates[order] !== dates[dateOrder.guess]))

  const moved = dated.filter(({ figure, credit }) => isNonZero(figure) || isNonZero(credit))
  await pause()
  const outflow = decideOutflow(
    columns.credit ? moved.filter(({ figure }) => isNonZero(figure)) : moved,
    columns,
    sheet,
  )
  await pause()
  const { accountCurrency } = reader
  const usual = [...new Set([...likelyCurrencies(sheet.columns), ...reader.currencies])]
  const currency = decideCurrency(moved, { columns, titleRows: sheet.titleRows, usual, accountCurrency })
  await pause()

  const digitsOf = ({ figure, credit }: Entry): string => (isNonZero(figure) ? figure : credit)?.digits ?? ''
  const lone = moved.find((entry) => isAmbiguous(digitsOf(entry)))
  const numerals = [...moved.map(digitsOf), ...(columns.balance?.figures.map((figure) => figure?.digits ?? '') ?? [])]
  await pause()
  const decimalMark = decideDecimalMark(numerals, currencyOf(lone?.unit ?? '', currency.guess) ?? currency.guess)

  return {
    decisions: { dateOrder, outflow, currency, decimalMark: lone ? decimalMark : { guess: decimalMark.guess } },
    examples: {
      date: doubted && { ...doubted.dates, written: cellAt(doubted.row, columns.date?.index) },
      amount: lone && digitsOf(lone),
    },
  }
}
