import { dayOf } from '@va/contract/day'
import type { RecordStore } from '../../../data/ledger/recordStore'
import { uncategorised } from '../../../data/ledger/userRecord'
import type { Routes } from '../../../host/routes'
import type { Ports } from '../../../ports'
import { draftForm } from './draftForm'
import { toForm, type RecordForm } from './recordForm'

export type EditorStart = {
  /** Fixed before the first Save, so that a second one stores no second copy. */
  id: string
  source: 'blank' | 'draft' | 'stored'
  initial: RecordForm
  usual: { currencies: string[]; categories: string[] }
}

const commonCurrencies = ['EUR', 'USD', 'GBP']

/** What the editor opens with, or `gone` if the record to edit has been deleted. */
export async function startEditing(
  { id, kind = 'spending', draft }: Routes['RecordEditor'] = {},
  records: RecordStore,
  { now, region, newId }: Pick<Ports, 'now' | 'region' | 'newId'>,
): Promise<EditorStart | 'gone'> {
  const own = [...(await records.currencies()), region().currency ?? []].flat()
  const usual = {
    currencies: [...new Set([...own, ...commonCurrencies])],
    categories: (await records.categories()).filter((category) => category !== uncategorised),
  }
  if (id) {
    const stored = await records.get(id)
    return stored ? { id, source: 'stored', initial: toForm(stored), usual } : 'gone'
  }
  const blank = toForm({ kind, title: '', currency: own[0], date: dayOf(now()) })
  return { id: newId(), source: draft ? 'draft' : 'blank', initial: draft ? draftForm(draft, blank) : blank, usual }
}
