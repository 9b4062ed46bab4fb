import { shiftDay, type Day } from '@va/contract/day'
import { formatAmount, toAmount } from '@va/contract/money'
import type { SpendingQuery } from '@va/contract/query/query'
import type { Coverage, KitComponent } from '@va/contract/screen/spec'
import type { Db } from '../db/database'
import { knownCategories } from '../ledger/spendingTotals'
import { uncategorised } from '../ledger/userRecord'
import { namedDays } from '../query/periods'
import type { Grouping } from '../query/select'
import { selectSpending, type Selection } from './selectSpending'

type Spending = KitComponent<'chart' | 'table' | 'card'>

const listedRecords = 500
const offeredCategories = 24
const longestDailyLine = 92
const headings: Record<Grouping, string> = { category: 'Category', day: 'Day', week: 'Week of', month: 'Month' }

/** A chart needs groups. Its query then says which, since the labels mean nothing without that. */
function withGrouping(component: Spending, query: SpendingQuery, today: Day): SpendingQuery {
  if (component.type !== 'chart' || query.by) return query
  if (component.props.kind !== 'line') return { ...query, by: 'category' }
  const isShort = query.from && shiftDay(query.from, longestDailyLine) >= (query.to ?? today)
  return { ...query, by: isShort ? 'day' : 'month' }
}

function valuesOf({ type }: Spending, { by, top }: SpendingQuery, { currency, amount, lines }: Selection): object {
  if (type === 'chart')
    return { unit: currency, series: lines.map((line) => ({ label: line.label, value: line.amount / 100 })) }
  if (type === 'card') return { value: `${formatAmount(amount, currency)}${top === 1 ? ` · ${lines[0]?.label}` : ''}` }
  return {
    columns: by ? [headings[by], 'Entries', 'Amount'] : ['Title', 'Amount', 'Date', 'Category'],
    rows: lines.map(({ label, count, record, ...line }) => {
      const shown = formatAmount(line.amount, currency)
      if (by) return [label, String(count), shown]
      return [label, shown, record?.date ?? '', record ? (record.category ?? uncategorised) : '']
    }),
  }
}

/** Records past the last row share one, so that the rows still add up to everything that was asked for. */
function withRemainder(selection: Selection): Selection {
  const { lines, whole, amount, count } = selection
  if (count === whole.count) return selection
  const rest = { amount: toAmount(whole.amount - amount), count: whole.count - count }
  return { ...selection, ...whole, lines: [...lines, { label: `${rest.count.toLocaleString('en-US')} more`, ...rest }] }
}

async function gapOf(db: Db, query: SpendingQuery): Promise<Coverage> {
  const isNarrowed = query.category || query.match || query.currency
  const categories = isNarrowed ? await knownCategories(db, offeredCategories) : []
  return { ...namedDays(query), ...(categories.length > 0 ? { gap: 'no_match', categories } : { gap: 'no_records' }) }
}

/** One component for each currency, because currencies are never added together. */
export async function fillSpending(db: Db, component: Spending, named: SpendingQuery, today: Day): Promise<Spending[]> {
  const spending = withGrouping(component, named, today)
  const listsAll = component.type === 'table' && !spending.by && !spending.top
  const query: SpendingQuery = listsAll ? { sort: 'latest', ...spending, top: listedRecords } : spending
  const selections = (await selectSpending(db, query, today)).map((each) => (listsAll ? withRemainder(each) : each))
  if (selections.length === 0) return [{ ...component, coverage: await gapOf(db, spending) }]

  return selections.map((selection, i) => {
    const { currency, amount, count, whole, from, to } = selection
    return {
      ...component,
      id: i === 0 ? component.id : `${component.id}:${currency}`,
      props: { ...component.props, spending, ...valuesOf(component, spending, selection) },
      coverage: { count, ...(count < whole.count && { of: whole.count }), from, to, currency, total: amount },
    } as Spending
  })
}
