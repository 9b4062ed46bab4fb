import type { Day } from '@va/contract/day'
import type { DecimalMark } from '@va/contract/money'
import { pause } from '../../files/files'
import { isDate, type DateOrder, type DateReadings } from '../cells/readDate'
import { isNonZero } from '../cells/readFigure'
import type { ChosenColumns } from '../columns/chooseColumns'
import type { Entry } from '../readEntries'
import type { Sheet } from '../sheet/readSheet'
import { cellAt } from '../sheet/sheetRow'
import { currencyOf, decideCurrency } from './decideCurrency'
import { decideDateOrder } from './decideDateOrder'
import { decideDecimalMark, isAmbiguous } from './decideDecimalMark'
import { decideOutflow, type Outflow } from './decideOutflow'
import type { Decision } from './decision'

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
  reader: Reader,
): Promise<{ decisions: Decisions; examples: Examples }> {
  const dated = entries.filter(({ dates }) => isDate(dates))
  const others = sheet.columns.filter(({ holds }) => holds === 'dates').flatMap(({ dates }) => dates)
  const dateOrder = decideDateOrder([...new Set(dated.map(({ dates }) => dates))], { ...reader, others })
  const doubted = dated.find(({ dates }) => dateOrder.options?.some((order) => dates[order] !== dates[dateOrder.guess]))

  const moved = dated.filter(({ figure }) => isNonZero(figure))
  await pause()
  const outflow = decideOutflow(moved, columns)
  await pause()
  const currency = decideCurrency(moved, { columns, titleRows: sheet.titleRows, usual: reader.currencies })

  const lone = moved.find(({ figure }) => figure && isAmbiguous(figure.digits))
  const beside = [columns.credit, columns.balance].flatMap((column) => column?.figures ?? [])
  const numerals = [...moved.map(({ figure }) => figure), ...beside].map((figure) => figure?.digits ?? '')
  const decimalMark = decideDecimalMark(numerals, currencyOf(lone?.unit ?? '', currency.guess) ?? currency.guess)

  return {
    decisions: { dateOrder, outflow, currency, decimalMark: lone ? decimalMark : { guess: decimalMark.guess } },
    examples: {
      date: doubted && { ...doubted.dates, written: cellAt(doubted.row, columns.date?.index) },
      amount: lone?.figure?.digits,
    },
  }
}
