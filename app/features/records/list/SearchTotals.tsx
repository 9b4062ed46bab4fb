import type { ReactElement } from 'react'
import { useStored } from '../../../data/db/useStored'
import { useStores } from '../../../host/context'
import { Card } from '../../../ui/Card'
import { Totals } from './Totals'

export function SearchTotals({ search }: { search: string }): ReactElement | null {
  const { records } = useStores()
  const { data } = useStored(['records', 'searchTotals', search], () => records.totals({ search }))
  if (data?.length === 0) return null
  return (
    <Card>
      <Totals label="Found in all months" totals={data} />
    </Card>
  )
}
