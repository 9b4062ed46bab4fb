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
