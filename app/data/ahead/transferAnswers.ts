import { formatDay } from '@va/contract/day'
import { formatAmount } from '@va/contract/money'
import { daysOf } from '@va/contract/query/period'
import { formatCount } from '../../format/numbers'
import { transferTotals } from '../ledger/browsing'
import { listRecords } from '../query/select'
import { dotted, nothingRecorded, type Finding, type QuickAnswer } from './answer'
import { describePeriod } from './readPeriods'
import { isUnread, readQuestion } from './readQuestion'

const listed = 12

/** No query reads transfers, so the screen holds today's figures and says so. */
export async function transferAnswers(words: string[], { read, today, names }: Finding): Promise<QuickAnswer[]> {
  const { has, hasOnly, phrases, periods } = readQuestion(words, today)
  const isUnderstood = hasOnly(
    'transfers',
    'savings',
    'much',
    'total',
    'spend',
    'net',
    'saved',
    'latest',
    'when',
    'perMonth',
  )
  if (!has('transfers', 'savings') || !isUnderstood || phrases.some(isUnread) || periods.length > 1) return []
  if (has('perMonth') && periods.length > 0) return []
  const [period = has('perMonth') ? 'last-month' : 'all'] = periods
  const match = has('savings') ? (words.find((word) => word === 'isa' || word === 'saver') ?? 'savings') : undefined
  const filter = { kind: 'transfer' as const, match, ...daysOf(period, today) }
  const { totals, latest } = await read(filter, async (db) => ({
    totals: await transferTotals(db, filter),
    latest: await listRecords(db, filter, { limit: listed }),
  }))
  const [last] = latest
  if (!last && period === 'all') return []

  const label = match ? `Transfers that mention “${match}”` : 'Transfers'
  const figures = totals.flatMap(({ currency, amount, received }) => {
    const way = received ? 'out' : latest.find((each) => each.currency === currency)?.direction
    const figure = `${formatAmount(amount, currency)}${way ? ` ${way}` : ''}`
    return received ? [figure, `${formatAmount(received, currency)} in`] : figure
  })
  const count = totals.reduce((sum, each) => sum + each.count, 0)
  const detail = dotted(
    describePeriod(period, today),
    last
      ? `${formatCount(count, 'transfer')}, ${count > 1 ? 'the latest ' : ''}on ${formatDay(last.date)}`
      : nothingRecorded,
  )
  const rows = latest.map(({ title, amount, currency = '', date }) => [
    title,
    amount ? formatAmount(amount, currency) : '',
    date,
  ])
  const ui = [
    { card: `As of ${formatDay(today)}`, value: figures.join(', '), body: detail },
    ...(last ? [{ table: ['Transfer', 'Amount', 'Date'], title: 'Latest', rows }] : []),
  ]
  const from = { revision: names.revision, ids: latest.map(({ id }) => id), hasTotals: true }
  return [{ kind: 'transfer', label, detail, figures, opens: { title: label, ui, from } }]
}
