import type { RecordKind } from '@va/contract/ask'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { Button } from '../../../ui/Button'
import { EmptyState } from '../../../ui/EmptyState'
import { kinds } from '../kinds'
import { formatMonth } from '../months'
import { useSpendingMonths } from './useSpendingMonths'

type Props = { kind: RecordKind; isSearch: boolean; month: string; onMonth: (month: string) => void }

export function NoRecords({ kind, isSearch, month, onMonth }: Props): ReactElement | null {
  const months = useSpendingMonths()
  const { icon, empty, hint } = kinds[kind]
  if (isSearch) return <EmptyState icon={SearchX} title="Nothing found" hint="Try fewer words, or another tab." />
  if (kind !== 'spending' || months?.length === 0) return <EmptyState icon={icon} title={empty} hint={hint} />

  // A bank's file often ends before this month, which must not look as if nothing was imported.
  const nearest = months?.find((each) => each < month) ?? months?.at(-1)
  if (!nearest) return null
  return (
    <EmptyState icon={icon} title="No spending in this month">
      <Button kind="tinted" label={`Go to ${formatMonth(nearest)}`} onPress={() => onMonth(nearest)} />
    </EmptyState>
  )
}
