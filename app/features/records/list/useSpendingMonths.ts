import { useStored } from '../../../data/db/useStored'
import { useStores } from '../../../host/context'

/** The months that have any spending, the latest first. */
export function useSpendingMonths(): string[] | undefined {
  const { records } = useStores()
  return useStored(['records', 'months'], records.months).data
}
