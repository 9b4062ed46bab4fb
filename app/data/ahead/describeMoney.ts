import { formatDay, type Day } from '@va/contract/day'
import { formatAmount, roundAmount } from '@va/contract/money'
import type { SpendingQuery } from '@va/contract/query/query'
import { costOf, listsRecurring } from '@va/contract/query/meaning'
import { alternativesOf } from '@va/contract/text'
import { formatCount } from '../../format/numbers'
import type { Figure, Total } from '../query/totals'
import { dotted } from './answer'
import type { MoneyQuestion } from './moneyQuestions'
import { describePeriod } from './readPeriods'

// Every word of a row comes from its query or its result, and none from what was typed.

const namesIn = (terms?: string): string => alternativesOf(terms).join(', ')

/** Which records: `Groceries at Tesco on Amex, 50 or more each`. */
export function describeFilter({
  of,
  category,
  payee,
  match,
  account,
  currency,
  except,
  min,
  max,
  in: into,
}: SpendingQuery): string {
  const measure = of === 'net' ? 'Income less spending' : of === 'income' ? 'Income' : undefined
  const head = measure ? [measure, category && `in ${category}`] : [category ?? (payee ? '' : 'Spending')]
  const what = [
    ...head,
    payee && `${measure ? 'from ' : category ? 'at ' : ''}${namesIn(payee)}`,
    match && `that mentions “${alternativesOf(match).join('” or “')}”`,
    account && `on ${namesIn(account)}`,
    currency && `paid in ${currency}`,
    except && `except ${namesIn(except)}`,
  ]
  const limits = [
    min !== undefined && `${min} or more each`,
    max !== undefined && `up to ${max} each`,
    into && `converted to ${into}`,
  ]
  return [what.filter(Boolean).join(' '), ...limits].filter(Boolean).join(', ')
}

/** What the figure is of them, unless it is their sum. */
function describeMeasure({ query, shows }: MoneyQuestion): string | undefined {
  const { by, top, sort, per, budget, recurring } = query
  const average = per && (per === 'record' ? 'Average payment' : `Average a ${per}`)
  const order = sort === 'latest' ? 'Latest' : 'Largest'
  if (budget) return 'Budget'
  if (shows === 'rises') return 'Changes in the last year'
  if (recurring)
    return shows ? 'Dearest repeating payment' : dotted('Repeating payments', !listsRecurring(query) && average)
  if (shows === 'refunds') return 'Refunds'
  if (shows === 'first') return dotted(by ? `Top ${by}` : `${order} payment`, average)
  return dotted(top !== undefined && `${order} ${top}${by ? ` by ${by}` : ''}`, average) || undefined
}

export function labelOf(question: MoneyQuestion): string {
  const [filter, measure] = [describeFilter(question.query), describeMeasure(question)]
  return filter === 'Spending' && measure && !measure.startsWith('Average') ? measure : dotted(filter, measure)
}

export function titleOf(query: SpendingQuery): string {
  const { budget, recurring, sort } = query
  const filter = describeFilter(query)
  const sorted = sort && (sort === 'latest' ? 'Latest payments' : 'Largest payments')
  const view = budget ? 'Budget' : recurring ? 'Repeating payments' : sorted
  return !view ? filter : filter === 'Spending' ? view : `${filter}: ${view.toLowerCase()}`
}

type Shown = { figure: string; note?: string }

function showRecurring(
  { recurring, currency }: Total,
  { query: { per, payee }, shows, period }: MoneyQuestion,
): Shown | undefined {
  const money = moneyIn(currency)
  const [first, second] = recurring?.payments ?? []
  if (!recurring || !first) return undefined
  if (!second || shows) {
    const price = `${first.varies ? '≈ ' : ''}${money(first.amount)}`
    const rhythm = `${first.isGuess ? 'Perhaps every' : 'Every'} ${first.every}`
    const name = first.payee !== payee && first.payee
    return per || shows || period !== 'all' || first.every === 'year'
      ? { figure: price, note: dotted(name, `${rhythm}, next about ${formatDay(first.next)}`) }
      : { figure: `≈ ${money(first.yearly)}`, note: dotted(name, `A year, at ${price} every ${first.every}`) }
  }
  if (period !== 'all') return undefined
  const unit = per === 'month' || per === 'week' ? per : undefined
  return {
    figure: `≈ ${money(costOf(recurring.payments, unit))}`,
    note: `A ${unit ?? 'year'}, for ${recurring.payments.length} still running`,
  }
}

/** A bill that differs most times has no price to compare. */
function showRises({ recurring, currency }: Total, { query }: MoneyQuestion): Shown | undefined {
  const money = moneyIn(currency)
  const fixed = recurring?.payments.filter(({ varies, isGuess }) => !varies && !isGuess) ?? []
  const [first, second] = fixed
  if (!first) return undefined
  if (!second) {
    const { payee, amount, change } = first
    const step = change && `${amount > change.was ? 'Up' : 'Down'} from ${money(change.was)} on ${formatDay(change.on)}`
    return {
      figure: `${change ? 'Now' : 'Still'} ${money(amount)}`,
      note: dotted(payee !== query.payee && payee, step ?? 'No change recorded'),
    }
  }
  const risen = fixed.filter(({ amount, change }) => change && amount > change.was).map(({ payee }) => payee)
  return {
    figure: `${risen.length || 'None'} up`,
    note: dotted(`Of ${fixed.length} at a fixed price`, risen.join(', ')),
  }
}

const moneyIn =
  (currency: string) =>
  (amount: number): string =>
    formatAmount(roundAmount(amount, currency), currency)
const measureOf = ({ average, amount }: Figure): number => average?.amount ?? amount

/** One currency's figure, or nothing where it would be a zero that no record stands behind. */
export function show(total: Total, question: MoneyQuestion, today: Day): Shown | undefined {
  const { currency, count, refunds, budget, recurring, vs, lines, converted } = total
  const { shows, query } = question
  const money = moneyIn(currency)
  if (shows === 'rises') return showRises(total, question)
  const after = (tally: Figure): string | false => !!tally.refunds && query.of !== 'net' && 'After refunds'
  const running = showRecurring(total, question)
  if (running) return running
  if (recurring?.due)
    return { figure: `≈ ${money(recurring.due)} due`, note: count > 0 ? `${money(total.amount)} paid` : undefined }
  if (budget) {
    const { limit, amount } = budget.whole
    if (budget.whole.count === 0) return { figure: `${money(limit)} limit`, note: 'No spending recorded' }
    const over = query.category ? [] : budget.lines.filter((line) => line.amount > line.limit).map(({ label }) => label)
    return {
      figure: `${money(Math.abs(limit - amount))} ${amount > limit ? 'over' : 'left'}`,
      note: dotted(
        `${money(amount)} of ${money(limit)}`,
        after(total),
        over.length > 0 && `Over in ${over.join(', ')}`,
        total.leftOut && `${currency} only`,
      ),
    }
  }
  if (count === 0) return undefined
  if (shows === 'refunds') return refunds && { figure: money(refunds) }
  if (shows === 'count')
    return {
      figure: formatCount(count, refunds ? 'record' : 'payment'),
      note: `${money(total.amount)}${refunds ? ', with refunds' : ''}`,
    }
  const [largest] = [...lines].sort((a, b) => measureOf(b) - measureOf(a))
  if (shows === 'first') {
    const line = query.by ? largest : lines.find(({ record }) => record?.kind !== 'refund')
    const name = line && (query.by === 'month' ? describePeriod(line.key, today) : line.label)
    return (
      line && {
        figure: money(measureOf(line)),
        note: dotted(
          [name !== query.payee && name, line.record && formatDay(line.record.date)].filter(Boolean).join(', '),
          after(line),
        ),
      }
    )
  }
  const figure = `${converted ? '≈ ' : ''}${money(measureOf(total))}`
  const over =
    total.average &&
    `Over ${formatCount(total.average.over, query.per === 'record' && !refunds ? 'payment' : query.per)}`
  const most = query.by === 'category' && !query.of && largest && `Most on ${largest.label}`
  const basis = dotted(after(total), converted && `Rates: ${converted.source}`)
  if (!vs) return { figure, note: dotted(over, most, basis) }
  const other = describePeriod(`${vs.from ?? ''}..${vs.upTo ?? vs.to ?? ''}`, today)
  if (vs.count === 0) return { figure, note: dotted(`Nothing to compare in ${other}`, basis) }
  const change = measureOf(total) - measureOf(vs)
  const gap = change === 0 ? 'The same as' : `${money(Math.abs(change))} ${change < 0 ? 'less' : 'more'} than`
  return { figure, note: dotted(`${gap} ${other}`, basis) }
}

/** What holds for every currency is said once, and the rest under its currency. */
export function notesOf(shown: (Shown & { currency: string })[]): (string | undefined)[] {
  const parts = shown.map(({ note }) => note?.split(' · ') ?? [])
  const shared = parts[0]?.filter((part) => parts.every((each) => each.includes(part))) ?? []
  const own = shown.map(({ currency }, i) => {
    const note = dotted(...(parts[i] ?? []).filter((part) => !shared.includes(part)))
    return !note || note.includes(currency) ? note : `${currency}: ${note}`
  })
  return [...shared, ...own]
}
