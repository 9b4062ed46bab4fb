import { dayNumber, formatDay, shiftDay, type Day } from '@va/contract/day'
import type { Fields } from '@va/contract/json'
import { formatAmount } from '@va/contract/money'
import { daysOf, expandPeriod } from '@va/contract/query/period'
import type { SpendingQuery } from '@va/contract/query/query'
import { listsRecurring, queryOf } from '@va/contract/query/meaning'
import { alternativesOf } from '@va/contract/text'
import { parseWritten } from '@va/contract/screen/shorthand'
import { sql } from 'drizzle-orm'
import { wordsOf } from '../../format/words'
import type { Db } from '../db/database'
import { formsOf } from '../ledger/searchIndex'
import { runQuery } from '../query/runQuery'
import { listRecords } from '../query/select'
import type { Total } from '../query/totals'
import { dotted, nothingRecorded, type Finding, type QuickAnswer } from './answer'
import { labelOf, notesOf, show, titleOf } from './describeMoney'
import { moneyQuestions, type MoneyQuestion } from './moneyQuestions'
import { describePeriod } from './readPeriods'
import { reworded } from './spelling'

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

/** A total of refunds does not tell whether the one that is awaited has come. */
async function describeLatestRefund(
  { period, query }: MoneyQuestion,
  { read, today }: Finding,
): Promise<string | undefined> {
  const filter = { ...query, ...daysOf(period, today), kind: 'refund' as const }
  const [{ amount, currency = '', date = '' } = {}] = await read(filter, (db) => listRecords(db, filter, { limit: 1 }))
  return amount ? `Latest ${formatAmount(amount, currency)}, ${formatDay(date)}` : undefined
}

/** The words that a query takes from the records. An account, a budget, a payday or a payer tells more than its words. */
function namesIn({
  category,
  payee,
  match,
  except,
  account,
  budget,
  recurring,
  of,
}: SpendingQuery): string[] | undefined {
  return account || budget || recurring || (payee && of)
    ? undefined
    : [category, payee, match, except].flatMap((name) => name?.toLowerCase().split(/[\s|]+/) ?? [])
}

export async function answerMoney(question: MoneyQuestion, finding: Finding): Promise<QuickAnswer | undefined> {
  const { read, today, names } = finding
  const { period, query, isGuess } = question
  const { match, category } = query
  if ((daysOf(period, today).from ?? today) > today && !query.recurring && !query.budget) return undefined
  // A row of what is still running shows its prices, so years of its payments need not be added up.
  const days = period === 'all' && listsRecurring(query) ? { from: today } : expandPeriod(period)
  const written = parseWritten({ chart: 'bar', spending: { ...query, ...days } })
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
  const notes = notesOf(shown)
  // Where several names narrow one another to nothing, they were more likely misread than never paid.
  const isSure = !isGuess && !match && !(category && query.payee) && !query.budget && !query.recurring && names.hasMoney
  if (shown.length === 0 && !isSure) return undefined
  const own = describePeriod(period, today)
  const when = query.recurring || query.budget ? own.replace(' so far', '') : own
  const isTimeless = period === 'all' && (listsRecurring(query) || query.sort === 'latest')
  const title = titleOf(query)
  if (question.shows === 'refunds') notes.push(await describeLatestRefund(question, finding))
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
    detail: dotted(!isTimeless && when, ...notes, shown.length === 0 && nothingRecorded),
    figures: shown.map(({ figure }) => figure),
    opens: { title, ui: screenOf(question, today), from: { revision: names.revision, onlyWords: namesIn(query) } },
  }
}

const beforePayday =
  /(?<!left |left to spend )\b(?:before|until|till|by) (?:my |next |the next )?(?:pay ?day|(?:i|we) get paid)\b/

/** Puts its days in place of "before payday", which is when the largest repeating income is next expected. */
async function withPayday(words: string[], { read, today }: Finding): Promise<string[]> {
  if (!beforePayday.test(words.join(' '))) return words
  const query = { source: 'spending', of: 'income', recurring: true, from: today } as const
  const next = (await read(query, (db) => runQuery(db, query, today))).totals[0]?.recurring?.payments[0]?.next
  if (!next || next <= today) return words
  return reworded(words, [[beforePayday, `today to ${formatDay(shiftDay(next, -1), 'd MMM y').toLowerCase()}`]])
}

export async function moneyAnswers(words: string[], finding: Finding): Promise<QuickAnswer[]> {
  const answers: (QuickAnswer | undefined)[] = []
  const dated = await withPayday(words, finding)
  // Only what repeats is known ahead: a share of a budget for those days would ignore what has been spent.
  const questions = moneyQuestions(dated, finding.names, finding.today).filter(
    ({ query }) => dated === words || query.recurring,
  )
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
