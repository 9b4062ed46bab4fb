import { dayNumber, formatDay, type Day } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { formatAmount, roundAmount } from '@va/contract/money'
import { daysOf, expandPeriod } from '@va/contract/query/period'
import { listsRecurring, queryOf, type SpendingQuery } from '@va/contract/query/query'
import { alternativesOf } from '@va/contract/text'
import { parseWritten } from '@va/contract/screen/shorthand'
import { sql } from 'drizzle-orm'
import { formatCount } from '../../format/numbers'
import { wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { formsOf } from '../ledger/searchIndex'
import { runQuery } from '../query/runQuery'
import type { Figure, Total } from '../query/totals'
import { dotted, nothingRecorded, type Finding, type QuickAnswer } from './answer'
import { moneyQuestions, type MoneyQuestion } from './moneyQuestions'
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
  if (recurring)
    return shows ? 'Dearest repeating payment' : dotted('Repeating payments', !listsRecurring(query) && average)
  if (shows === 'refunds') return 'Refunds'
  if (shows === 'first') return dotted(by ? `Top ${by}` : `${order} payment`, average)
  return dotted(top !== undefined && `${order} ${top}${by ? ` by ${by}` : ''}`, average) || undefined
}

function labelOf(question: MoneyQuestion): string {
  const [filter, measure] = [describeFilter(question.query), describeMeasure(question)]
  return filter === 'Spending' && measure && !measure.startsWith('Average') ? measure : dotted(filter, measure)
}

function titleOf(query: SpendingQuery): string {
  const { budget, recurring, sort } = query
  const filter = describeFilter(query)
  const sorted = sort && (sort === 'latest' ? 'Latest payments' : 'Largest payments')
  const view = budget ? 'Budget' : recurring ? 'Repeating payments' : sorted
  return !view ? filter : filter === 'Spending' ? view : `${filter}: ${view.toLowerCase()}`
}

type Shown = { figure: string; note?: string }

function showRecurring(
  { recurring, currency }: Total,
  { query: { per }, shows, period }: MoneyQuestion,
): Shown | undefined {
  const money = moneyIn(currency)
  const [first, second] = recurring?.payments ?? []
  if (!recurring || !first) return undefined
  if (!second || shows)
    return {
      figure: `${first.varies ? '≈ ' : ''}${money(first.amount)}`,
      note: `${first.payee}, ${first.isGuess ? 'perhaps ' : ''}every ${first.every}, next about ${formatDay(first.next)}`,
    }
  if (period !== 'all') return undefined
  const unit = per === 'month' || per === 'week' ? per : 'year'
  const yearly = recurring.payments.reduce((sum, each) => sum + each.yearly, 0)
  return {
    figure: `≈ ${money(yearly / { week: 52, month: 12, year: 1 }[unit])}`,
    note: `A ${unit}, for ${recurring.payments.length} still running`,
  }
}

const moneyIn =
  (currency: string) =>
  (amount: number): string =>
    formatAmount(roundAmount(amount, currency), currency)
const measureOf = ({ average, amount }: Figure): number => average?.amount ?? amount

/** One currency's figure, or nothing where it would be a zero that no record stands behind. */
function show(total: Total, question: MoneyQuestion, today: Day): Shown | undefined {
  const { currency, count, refunds, budget, recurring, vs, lines, converted } = total
  const { shows, query } = question
  const money = moneyIn(currency)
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
  if (shows === 'first') {
    const line = query.by
      ? [...lines].sort((a, b) => measureOf(b) - measureOf(a))[0]
      : lines.find(({ record }) => record?.kind !== 'refund')
    const name = line && (query.by === 'month' ? describePeriod(line.key, today) : line.label)
    return (
      line && {
        figure: money(measureOf(line)),
        note: [name !== query.payee && name, line.record && formatDay(line.record.date)].filter(Boolean).join(', '),
      }
    )
  }
  const figure = `${converted ? '≈ ' : ''}${money(measureOf(total))}`
  const over = total.average && `Over ${formatCount(total.average.over, query.per)}`
  if (!vs) return { figure, note: dotted(over, refunds !== undefined && query.of !== 'net' && 'After refunds') }
  const other = describePeriod(`${vs.from ?? ''}..${vs.upTo ?? vs.to ?? ''}`, today)
  if (vs.count === 0) return { figure, note: `Nothing to compare in ${other}` }
  const change = measureOf(total) - measureOf(vs)
  return {
    figure,
    note:
      change === 0
        ? `The same as ${other}`
        : `${money(Math.abs(change))} ${change < 0 ? 'less' : 'more'} than ${other}`,
  }
}

/** The view that holds the row's figure and best explains it. No title names a day, since a pin moves on. */
function screenOf({ period, query, shows }: MoneyQuestion, today: Day): Fields[] {
  const { by, per, vs, category, payee, match, of } = query
  const whole = { ...query, spending: period }
  const barsBy = (by?: string): Fields => ({ chart: 'bar', ...whole, by })
  if (query.budget || by) return [barsBy(by)]
  if (query.recurring || shows) return [{ table: [], ...whole }]
  const card = { card: per ? 'Average' : 'Total', ...whole }
  if (of === 'net' || (vs && (per || payee))) return [card]
  if (per) return [card, { ...barsBy('month'), per: undefined }]
  const { from, to = today } = daysOf(period, today)
  const days = from ? dayNumber(to) - dayNumber(from) : Infinity
  if (!vs && days > 92) return [barsBy('month')]
  return [!vs && (payee || match || days < 7) ? { table: [], ...whole } : barsBy(category || of ? 'payee' : 'category')]
}

async function isMentioned(db: Db, match: string): Promise<boolean> {
  const sought = alternativesOf(match)
    .map((each) => wordsOf(each).map(formsOf).join(' AND '))
    .filter(Boolean)
    .join(' OR ')
  return (
    sought !== '' &&
    (
      await db.values(
        sql`SELECT 1 FROM record_words(${sought}) AS hit CROSS JOIN records ON seq = hit.rowid WHERE amount NOTNULL LIMIT 1`,
      )
    ).length > 0
  )
}

export async function answerMoney(
  question: MoneyQuestion,
  { read, today, names }: Finding,
): Promise<QuickAnswer | undefined> {
  const { period, query, isGuess } = question
  const { match, category } = query
  const written = parseWritten({ chart: 'bar', spending: { ...query, ...expandPeriod(period) } })
  const valid = written && queryOf(written.component)
  if (!valid) return undefined
  const { totals, unknown } = await read(valid, (db) => runQuery(db, valid, today))
  if (Object.values(unknown).flat().length > 0) return undefined

  const lastDayOf = ({ lines }: Total): string => lines[0]?.record?.date ?? ''
  // Dates compare across currencies, and amounts do not.
  const kept =
    question.shows === 'first' && query.sort === 'latest'
      ? totals.filter((total) => totals.every((each) => lastDayOf(each) <= lastDayOf(total)))
      : totals
  const shown = kept.flatMap((total) => {
    const each = show(total, question, today)
    return each ? { ...each, currency: total.currency } : []
  })
  const isAlike = shown.every(({ note }) => note === shown[0]?.note)
  const notes = shown.map(({ note, currency }) =>
    !note || isAlike || note.includes(currency) ? note : `${currency}: ${note}`,
  )
  // Where several names narrow one another to nothing, they were more likely misread than never paid.
  const isSure = !isGuess && !match && !(category && query.payee) && !query.budget && !query.recurring && names.hasMoney
  if (shown.length === 0 && !isSure) return undefined
  const own = describePeriod(period, today)
  const when = query.recurring || query.budget ? own.replace(' so far', '') : own
  const isTimeless = period === 'all' && (listsRecurring(query) || query.sort === 'latest')
  const title = titleOf(query)
  return {
    kind: query.budget
      ? 'budget'
      : query.recurring
        ? 'recurring'
        : (query.of ?? 'spending') === 'spending'
          ? 'spending'
          : 'income',
    category,
    label: labelOf(question),
    detail: dotted(!isTimeless && when, ...new Set(notes), shown.length === 0 && nothingRecorded),
    figures: shown.map(({ figure }) => figure),
    opens: { title, ui: screenOf(question, today), from: { revision: names.revision } },
  }
}

export async function moneyAnswers(words: string[], finding: Finding): Promise<QuickAnswer[]> {
  const answers: (QuickAnswer | undefined)[] = []
  const questions = moneyQuestions(words, finding.names, finding.today)
  // A word that no record holds was not understood, and may have narrowed the other rows too.
  for (const { match } of questions.map(({ query }) => query))
    if (match && !(await finding.read(['mentioned', match], (db) => isMentioned(db, match)))) return []
  for (const question of questions) answers.push(await answerMoney(question, finding))
  const [only, another] = questions
  // After "Nothing recorded", the next thing to know is when there last was something.
  if (only && !another && !only.shows && only.query.of !== 'net' && answers[0]?.figures.length === 0) {
    const { by, per, vs, ...filter } = only.query
    answers.push(
      await answerMoney(
        { period: 'all', query: { ...filter, sort: 'latest', top: 10 }, shows: 'first', isGuess: true },
        finding,
      ),
    )
  }
  return answers.flatMap((each) => each ?? [])
}
