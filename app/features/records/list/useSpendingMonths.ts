import { useStores } from '../../../context'
import { useStored } from '../../../data/useStored'

/** The months that have any spending, the latest first. */
export function useSpendingMonths(): string[] | undefined {
  const { records } = useStores()
  return useStored(['records', 'months'], records.months).data
}
