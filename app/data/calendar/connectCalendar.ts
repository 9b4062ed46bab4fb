import type { Ports } from '../../ports'
import type { Stores } from '../account/openStores'

export type CalendarSources = { stores: Pick<Stores, 'settings'>; ports: Pick<Ports, 'calendar' | 'now'> }

/** It takes both the user's Connect and the system's permission, which can be withdrawn at any time. */
export const isCalendarConnected = async ({ stores, ports }: CalendarSources): Promise<boolean> =>
  stores.settings.getState().calendarConnected && (await ports.calendar.permission()) === 'granted'

/** Asks for permission or, once the system will no longer ask, opens its settings. Rejects if the choice is not stored. */
export async function connectCalendar({
  stores,
  ports: { calendar, links },
}: CalendarSources & { ports: Pick<Ports, 'links'> }): Promise<'connected' | 'denied' | 'unavailable'> {
  const before = await calendar.permission()
  if (before === 'unavailable') return 'unavailable'
  if (before === 'blocked') {
    // Allowing it there then completes the connection, with no second press.
    await stores.settings.update({ calendarConnected: true })
    await links.openSystemSettings?.()
    return 'denied'
  }
  if (before !== 'granted' && (await calendar.requestPermission()) !== 'granted') return 'denied'
  await stores.settings.update({ calendarConnected: true })
  return 'connected'
}
