import type { Day } from '@va/contract/day'
import { formatAmount, toAmount } from '@va/contract/money'
import { useStoredPages } from '../../../data/db/useStored'
import { summedKinds, type Cursor, type Listing, type RecordPage } from '../../../data/ledger/browsing'
import type { UserRecord } from '../../../data/ledger/userRecord'
import { useStores } from '../../../host/context'

/** Lines with the same `section` share a card, under that day or word and its `total`. */
type Line = { record: UserRecord; section: string; total?: string }

function linesOf({ records, days }: RecordPage, { filter, today }: Listing): Line[] {
  if (!days)
    return records.map((record) => ({
      record,
      section: record.kind !== 'plan' ? '' : record.date < today && !record.repeat ? 'Past' : 'Upcoming',
    }))
  const isIncome = summedKinds(filter).includes('income')
  const totalOn = (day: Day): string | undefined =>
    days[day]
      ?.map(
        ({ amount, currency }) =>
          (isIncome || amount < 0 ? '+' : '') + formatAmount(toAmount(Math.abs(amount)), currency),
      )
      .join(' · ')
  const totals: Record<Day, string | undefined> = {}
  return records.map((record) => ({
    record,
    section: record.date,
    total: (totals[record.date] ??= totalOn(record.date)),
  }))
}

export type PlacedLine = Line & { opensCard: boolean; closesCard: boolean }

const inCards = (lines: Line[]): PlacedLine[] =>
  lines.map(({ record, section, total }, i) => {
    const opensCard = section !== lines[i - 1]?.section
    const closesCard = section !== lines[i + 1]?.section
    // Only the line with the heading changes with its total.
    return { record, section, total: opensCard ? total : undefined, opensCard, closesCard }
  })

/** What a list comes to. The label is read with the figures, so it never stands under those of the list before. */
export type Summary = Pick<RecordPage, 'totals' | 'income'> & { label: string }

export type Listed = {
  /** Which list the lines are of. They stay until those of the next have been read. */
  of?: string
  lines: PlacedLine[]
  summary: Summary
  isEmpty: boolean
  isError: boolean
  readMore: () => void
  retry: () => void
}

/** Reads a page at a time. The totals come with the first, so that they and the rows are drawn in one frame. */
export function useListed(listing: Listing, label = ''): Listed {
  const { records } = useStores()
  const { pages, isError, isStale, readMore, retry } = useStoredPages(['records', 'pages', listing, label], {
    async read(cursor?: Cursor) {
      const page = await records.browse(listing, cursor)
      const { totals, income, next } = page
      const summary = totals && { label, totals, income }
      return { of: JSON.stringify(listing.filter), lines: linesOf(page, listing), summary, next }
    },
    next: (page) => page.next,
  })
  const lines = inCards(pages?.flatMap((page) => page.lines) ?? [])
  const isEmpty = pages?.[0]?.lines.length === 0 && !isError && !isStale
  return { of: pages?.[0]?.of, lines, summary: pages?.[0]?.summary ?? { label }, isEmpty, isError, readMore, retry }
}
