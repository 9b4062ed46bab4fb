import { parseComponent, unfilled, type KitComponent } from '@va/contract/screen/spec'
import { deviceSourceOf, fillComponent, type FillSources } from '../fill/fillComponent'
import type { Reads } from '../sharing/reads'
import { allPlansAndNotesSoFar, allSpendingSoFar } from '../sharing/recordsRead'
import { slotId, type Slot } from './turnMachine'

/** What filling this query reads at this moment. */
export async function readsToFill(query: KitComponent, { stores }: FillSources): Promise<Reads> {
  if (deviceSourceOf(query) === 'calendar') return { calendar: true }
  const census =
    query.type === 'list'
      ? { listed: await stores.database.read(allPlansAndNotesSoFar) }
      : { summed: await stores.database.read(allSpendingSoFar) }
  return { records: { ids: [], ...census } }
}

/** Validates a component again, since app and relay versions drift, and fills in whatever it names on the device. */
export async function fillSlot(index: number, arrived: unknown, sources: FillSources): Promise<Slot> {
  const parsed = parseComponent(arrived)
  if (!parsed) return { index, shown: [], isDamaged: true, raw: JSON.stringify(arrived) }
  const component = { ...parsed.component, id: slotId(index) }
  const query = deviceSourceOf(component) && unfilled(component)
  // Queued together, so that no write comes between them.
  const [shown, reads] = await Promise.all([
    fillComponent(component, sources),
    query && readsToFill(query, sources).catch(() => undefined),
  ])
  return { index, shown, isDamaged: parsed.trimmed && !query, ...(query && reads && { filling: { query, reads } }) }
}
