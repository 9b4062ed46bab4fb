import type { Day } from '@va/contract/day'
import { dateOrders, type DateOrder, type DateReadings } from '../cells/readDate'
import { ranked } from '../tally'
import type { Decision } from './decision'

type Clues = {
  /** The dates of the file's other columns, which are written the same way. */
  others: DateReadings[]
  today: Day
  locale: string
}

export function decideDateOrder(dates: DateReadings[], { others, today, locale }: Clues): Decision<DateOrder> {
  const all = [...dates, ...others]
  const readable = (order: DateOrder): number => all.filter((readings) => readings[order]).length
  const local: DateOrder = /-(US|PH)\b/.test(locale) ? 'monthFirst' : 'dayFirst'

  const extent = (order: DateOrder): { days: number; isPast: boolean } => {
    const days = dates.flatMap((readings) => readings[order] ?? []).sort()
    const [first = today, last = today] = [days[0], days.at(-1)]
    return { days: (Date.parse(last) - Date.parse(first)) / 86_400_000, isPast: last <= today }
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
