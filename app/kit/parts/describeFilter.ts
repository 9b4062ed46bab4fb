import { alternativesOf, type SpendingQuery } from '@va/contract/kit/spendingQuery'

export type Filter = Pick<SpendingQuery, 'category' | 'match'>

/** What a query narrows the records to: `in “Food” matching “beer” or “wine”`. */
export function describeFilter({ category, match }: Filter = {}): string {
  const sought = alternativesOf(match).map((words) => `“${words}”`)
  return [category && `in “${category}”`, sought.length > 0 && `matching ${sought.join(' or ')}`]
    .filter(Boolean)
    .join(' ')
}
