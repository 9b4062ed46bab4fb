import CRC32 from 'crc-32'
import type { Alert, AlertChannel, Notifications, Unsubscribe } from '../../ports'

/** `subject` is what a press opens, such as a plan's id. */
export type WantedAlert = Omit<Alert, 'id' | 'channel'> & { subject: string }

/** iOS keeps only 64 pending notifications for an app. */
export const alertSlots: Record<AlertChannel, number> = { reminders: 48, timers: 16 }

/** An id changes with anything that the system would have to be told again, the zone included. */
function idOf(channel: AlertChannel, { subject, title, body, when }: WantedAlert): string {
  const instant = when instanceof Date ? when : new Date(`${when.day}T${when.time}`)
  return [channel, encodeURIComponent(subject), +instant, CRC32.str(JSON.stringify([title, body, when]))].join('/')
}

export const subjectOf = (id: string): string => decodeURIComponent(id.split('/')[1] ?? '')

const watchers = new Set<() => void>()

/** Calls back each time that the system has been given an alert. */
export function onScheduled(watcher: () => void): Unsubscribe {
  watchers.add(watcher)
  return () => void watchers.delete(watcher)
}

const toRenew = new Set<AlertChannel>()

/** Android settles whether an alarm is exact as it is set, so this has each channel's next `setAlerts` set all again. */
export const renewAlerts = (): void => void toRenew.add('reminders').add('timers')

const queues = new WeakMap<Notifications, Promise<unknown>>()

/**
 * Makes these the channel's only pending alerts, touching only what differs. Calls run in order. One that has rung
 * leaves the system's list, unless `staysShown` keeps it. Without permission nothing is scheduled, and nobody is asked.
 */
export function setAlerts(
  notifications: Notifications,
  channel: AlertChannel,
  alerts: WantedAlert[],
  staysShown: (subject: string) => boolean = () => false,
): Promise<void> {
  const isOurs = (id: string): boolean => id.startsWith(`${channel}/`)
  async function reconcile(): Promise<void> {
    const wanted = new Map(alerts.slice(0, alertSlots[channel]).map((alert) => [idOf(channel, alert), alert]))
    const isRenewing = toRenew.delete(channel)
    for (const id of (await notifications.pending()).filter(isOurs))
      if (isRenewing || !wanted.delete(id)) await notifications.cancel(id)
    for (const id of (await notifications.shown()).filter(isOurs))
      if (!staysShown(subjectOf(id))) await notifications.dismiss(id)
    if (wanted.size === 0 || (await notifications.permission()) !== 'granted') return
    // One that the system refuses, as iOS does a moment that has just passed, must not cost the others.
    const scheduled = [...wanted].map(([id, { subject, ...alert }]) =>
      notifications.schedule({ ...alert, id, channel }),
    )
    await Promise.allSettled(scheduled)
    await Promise.all(scheduled)
    for (const watcher of watchers) watcher()
  }
  const done = (queues.get(notifications) ?? Promise.resolve()).then(reconcile, reconcile)
  queues.set(notifications, done)
  return done
}
