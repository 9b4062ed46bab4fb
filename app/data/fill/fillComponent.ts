import { dayOf } from '@va/contract/day'
import { unfilled, type KitComponent } from '@va/contract/screen/spec'
import type { Stores } from '../account/openStores'
import type { CalendarSources } from '../calendar/calendar'
import { fillAgenda } from './fillAgenda'
import { fillList } from './fillList'
import { fillSpending } from './fillSpending'

export type FillSources = CalendarSources & { stores: Pick<Stores, 'database'> }

/** Which of the user's own data a component names, if any. */
export function deviceSourceOf({ props }: KitComponent): 'records' | 'calendar' | undefined {
  if ('calendar' in props && props.calendar) return 'calendar'
  return ('spending' in props && props.spending) || ('records' in props && props.records) ? 'records' : undefined
}

async function fill(blank: KitComponent, sources: FillSources): Promise<KitComponent[]> {
  const { read } = sources.stores.database
  switch (blank.type) {
    case 'agenda':
      return [await fillAgenda(blank, blank.props.calendar ?? {}, sources)]
    case 'list': {
      const { records } = blank.props
      return [records ? await read((db) => fillList(db, blank, records)) : blank]
    }
    case 'card':
    case 'chart':
    case 'table':
      return read((db) => fillSpending(db, blank, blank.props.spending ?? {}, dayOf(sources.ports.now())))
    default:
      return [blank]
  }
}

/**
 * Fills a component that names records or the calendar, discarding any values beside its query. Others pass through.
 * It never rejects: where the data cannot be read, the component says so.
 */
export async function fillComponent(component: KitComponent, sources: FillSources): Promise<KitComponent[]> {
  const origin = deviceSourceOf(component)
  const named = origin && unfilled(component)
  if (!named) return [component]
  const blank = { ...named, origin }
  return fill(blank, sources).catch(() => [{ ...blank, coverage: { gap: 'unreadable' } }])
}
