import { useFocusEffect } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import type { Day } from '@va/contract/day'
import { formatAmount, toAmount } from '@va/contract/money'
import { useCallback } from 'react'
import { readPageAhead, useStoredPages, type PagedReading } from '../../../data/db/useStored'
import { summedKinds, type Cursor, type Listing, type RecordPage } from '../../../data/ledger/browsing'
import type { RecordStore } from '../../../data/ledger/recordStore'
import type { UserRecord } from '../../../data/ledger/userRecord'
import type { RecordFilter } from '../../../data/query/select'
import { useStores } from '../../../host/context'
import { afterPaint } from '../../../ui/later'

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

type Page = { of: string; lines: Line[]; summary?: Summary; next?: Cursor }

/** The totals come with the first page, so that they and the rows are drawn in one frame. */
const readingOf = (records: RecordStore, listing: Listing, label: string): PagedReading<Page, Cursor> => [
  ['records', 'pages', listing, label],
  {
    async read(cursor) {
      const page = await records.browse(listing, cursor)
      const { totals, income, next } = page
      const summary = totals && { label, totals, income }
      return { of: JSON.stringify(listing.filter), lines: linesOf(page, listing), summary, next }
    },
    next: (page) => page.next,
  },
]

const keptMs = 5 * 60_000

/** Reads a page at a time. It also reads ahead the lists that are one tap away, which have the `nearby` filters. */
export function useListed(listing: Listing, label = '', nearby?: RecordFilter[]): Listed {
  const { records } = useStores()
  const queries = useQueryClient()
  const [key, paging] = readingOf(records, listing, label)
  const { pages, isError, isStale, readMore, retry } = useStoredPages(key, paging)
  useFocusEffect(
    useCallback(() => {
      if (!nearby || !pages || isStale) return undefined
      return afterPaint(() => {
        for (const filter of nearby)
          void readPageAhead(queries, readingOf(records, { ...listing, filter }, label), keptMs)
      })
    }, [queries, records, listing, label, nearby, pages, isStale]),
  )
  const lines = inCards(pages?.flatMap((page) => page.lines) ?? [])
  const isEmpty = pages?.[0]?.lines.length === 0 && !isError && !isStale
  return { of: pages?.[0]?.of, lines, summary: pages?.[0]?.summary ?? { label }, isEmpty, isError, readMore, retry }
}
