import { formatDay } from '@va/contract/day'
import type { RecordsQuery } from '@va/contract/query/query'
import type { KitComponent } from '@va/contract/screen/spec'
import { joinLines, truncate } from '@va/contract/text'
import type { Db } from '../db/database'
import type { UserRecord } from '../ledger/userRecord'
import { namedDays, spanOf } from '../query/periods'
import { countRecords, listRecords } from '../query/select'

type List = KitComponent<'list'>

const mostItems = 200
const longestBody = 1000

const describe = ({ title, date, body }: UserRecord): string =>
  joinLines(`${title} · ${formatDay(date)}`, body && truncate(body, longestBody))

/** Plans read in the order they happen, notes from the newest. */
export async function fillList(db: Db, list: List, query: RecordsQuery): Promise<List> {
  const order = query.kind === 'plan' && query.from ? 'earliest' : 'latest'
  const found = await listRecords(db, query, { order, limit: mostItems })
  if (found.length === 0) {
    const isNarrowed = query.match && (await countRecords(db, { kind: query.kind })) > 0
    return { ...list, coverage: { ...namedDays(query), gap: isNarrowed ? 'no_match' : 'no_records' } }
  }

  if (query.kind === 'plan' && order === 'latest') found.reverse()
  const all = found.length < mostItems ? found.length : await countRecords(db, query)
  return {
    ...list,
    props: { ...list.props, items: found.map(describe) },
    coverage: {
      ...spanOf(found.map(({ date }) => ({ from: date, to: date }))),
      ...namedDays(query),
      count: found.length,
      ...(found.length < all && { of: all }),
    },
  }
}
