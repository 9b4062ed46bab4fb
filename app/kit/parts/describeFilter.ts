import { alternativesOf, type SpendingQuery } from '@va/contract/kit/spendingQuery'

export type Filter = Pick<SpendingQuery, 'category' | 'match'>

/** What a query narrows the records to: `in “Food” matching “beer”, “cider” or “wine”`. */
export function describeFilter({ category, match }: Filter = {}): string {
  const sought = alternativesOf(match).map((words) => `“${words}”`)
  const last = sought.pop()
  const list = sought.length > 0 ? `${sought.join(', ')} or ${last}` : last
  return [category && `in “${category}”`, list && `matching ${list}`].filter(Boolean).join(' ')
}
