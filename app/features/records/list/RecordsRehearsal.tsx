import type { Day } from '@va/contract/day'
import { toAmount } from '@va/contract/money'
import { useEffect, type ReactElement } from 'react'
import type { UserRecord } from '../../../data/ledger/userRecord'
import { Rehearsal, whileIdle } from '../../../ui/later'
import { Sheet } from '../../../ui/Sheet'
import { Filters } from './Filters'
import { LineView } from './RecordList'
import { SelectionBar } from './SelectionBar'

const nothing = (): void => {}

/** The tab is built unseen, and so draws no rows. This runs their code, and that of selecting, before they are needed. */
export function RecordsRehearsal({ today }: { today: Day }): ReactElement {
  useEffect(() => whileIdle([() => Sheet]), [])
  const record: UserRecord = {
    id: '',
    kind: 'spending',
    title: 'Lunch',
    category: 'Eating out',
    amount: toAmount(1250),
    currency: 'EUR',
    date: today,
    createdAt: '',
    updatedAt: '',
  }
  const line = { record, today, section: today, opensCard: true, closesCard: true }
  return (
    <Rehearsal>
      <LineView {...line} />
      <LineView {...line} isSelected />
      <Filters value={{}} onChange={nothing} />
      <SelectionBar selected={new Set()} isMoney onDone={nothing} />
    </Rehearsal>
  )
}
