import type { AskSources } from '../account/openStores'
import { isCalendarConnected } from '../calendar/calendar'
import { isConsented, type Reads } from './reads'

/** Whether something made from these sources may still leave: each is shared and connected, and no record is deleted. */
export async function mayShare(reads: Reads, sources: AskSources): Promise<boolean> {
  const { consent, records } = sources.stores
  if (!isConsented(reads, consent.getState())) return false
  if (reads.calendar && !(await isCalendarConnected(sources).catch(() => false))) return false
  return !reads.records || !(await records.anyDeleted(reads.records))
}
