import type { Coverage } from '@va/contract/screen'
import type { ViewProps } from '../host'

export type OpenRecords = (title: string, labels?: string[]) => void

/** How to list the records behind a component's figures, or nothing where they did not come from records. */
export function recordsOpener({
  props,
  origin,
  coverage,
  host,
}: ViewProps<'card' | 'chart' | 'table'>): OpenRecords | undefined {
  if (origin !== 'records' || !props.spending) return undefined
  // One query fills a component for each currency, and this one stands only for its own.
  const query = { ...props.spending, ...(coverage?.currency && { currency: coverage.currency }) }
  return (title, labels) => host.showRecords({ title, query, labels })
}

/** A total of only the `top` records of a query must not pass for the total of all. */
export const totalNameOf = (coverage?: Coverage): string => (coverage?.of ? 'Total of these' : 'Total')
