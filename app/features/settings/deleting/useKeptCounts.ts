import { useStored } from '../../../data/db/useStored'
import { formatCount } from '../../../format/numbers'
import { useStores } from '../../../host/context'

type Counts = Record<'records' | 'saved' | 'threads', string>

/** What this account keeps, in words: `5 records`, or `all records` until they are counted. */
export function useKeptCounts(): Counts {
  const stores = useStores()
  const describe = ({ data }: { data?: number }, noun: string): string =>
    data === undefined ? `all ${noun}s` : formatCount(data, noun)
  return {
    records: describe(
      useStored(['records', 'count'], () => stores.records.count()),
      'record',
    ),
    saved: describe(
      useStored(['saved', 'count'], () => stores.saved.count()),
      'saved screen',
    ),
    threads: describe(
      useStored(['threads', 'count'], () => stores.threads.count()),
      'conversation',
    ),
  }
}
