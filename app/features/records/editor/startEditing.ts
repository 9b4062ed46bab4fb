import { dayOf, isDay, monthRange, type Day } from '@va/contract/day'
import { draftForm } from '../../../data/ledger/form/draftForm'
import { toForm, type RecordForm } from '../../../data/ledger/form/recordForm'
import type { RecordStore } from '../../../data/ledger/recordStore'
import type { UserRecord } from '../../../data/ledger/userRecord'
import type { Routes } from '../../../host/routes'
import type { Ports } from '../../../ports'

export type EditorStart = {
  /** Fixed before the first Save, so that a second one stores no second copy. */
  id: string
  source: 'blank' | 'draft' | 'stored'
  initial: RecordForm
  stored?: UserRecord
  /** The likeliest first. */
  currencies: string[]
}

const commonCurrencies = ['EUR', 'USD', 'GBP']

/** Today or, for someone looking at another month, that month's day nearest to it. */
function nearestDay(today: Day, month?: string): Day {
  if (!month || !isDay(`${month}-01`)) return today
  const { from, to } = monthRange(month)
  return today < from ? from : today > to ? to : today
}

/** What the editor opens with, or `gone` if the record to edit has been deleted. */
export async function startEditing(
  { id, kind = 'spending', draft, month, newId: proposedId }: Routes['RecordEditor'] = {},
  records: RecordStore,
  { now, region, newId }: Pick<Ports, 'now' | 'region' | 'newId'>,
): Promise<EditorStart | 'gone'> {
  const own = [...(await records.currencies()), region().currency ?? []].flat()
  const currencies = [...new Set([...own, ...commonCurrencies])]
  if (id) {
    const stored = await records.get(id)
    return stored ? { id, source: 'stored', initial: toForm(stored), stored, currencies } : 'gone'
  }
  const blank = toForm({ kind, title: '', currency: own[0], date: nearestDay(dayOf(now()), month) })
  return {
    id: proposedId ?? newId(),
    source: draft ? 'draft' : 'blank',
    initial: draft ? draftForm(draft, blank) : blank,
    currencies,
  }
}
