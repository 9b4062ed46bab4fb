import { dayOf, shiftDay, type Day } from '@va/contract/day'
import { dueFrom, isDoneOn, nextAlert, type Schedule } from '@va/contract/plan'
import { truncate } from '@va/contract/text'
import { sql } from 'drizzle-orm'
import type { Ports } from '../../ports'
import type { Database } from '../db/database'
import { recordsWhere } from '../ledger/records'
import type { UserRecord } from '../ledger/userRecord'
import { alertSlots, setAlerts, type WantedAlert } from './alerts'

type Reminder = Schedule & Pick<UserRecord, 'id' | 'title' | 'body'>
type ClockAlert = WantedAlert & { when: Exclude<WantedAlert['when'], Date> }

function dueDays(plan: Schedule, first: Day, count: number): Day[] {
  const days: Day[] = []
  for (let day: Day | undefined = first; day && days.length < count; day = dueFrom(plan, shiftDay(day, 1)))
    days.push(day)
  return days
}

/** The calendar comes round every 28 years, so this is the same pattern with no start and no ticks. */
const patternOf = ({ date, time, repeat }: Schedule, now: Date): Schedule => {
  const year = Number(date.slice(0, 4))
  const earlier = year - 28 * Math.max(0, Math.ceil((year - now.getFullYear() + 1) / 28))
  return { date: String(earlier).padStart(4, '0') + date.slice(4), time, repeat }
}

const units = { daily: 'day', weekdays: 'week', weekly: 'week', monthly: 'month', yearly: 'year' } as const

/**
 * The system repeats for good while the app stays closed, but cannot start later or skip a ticked day. On a day that a
 * month lacks, iOS stays silent and Android rings in the next month. Those plans get an alert for each day instead.
 */
function alertsOf(plan: Reminder, now: Date): ClockAlert[] {
  const { id, title, body, date, time, repeat } = plan
  const first = nextAlert(plan, now)
  if (!first || !time) return []
  const isOnRareDay = (repeat === 'monthly' && date.slice(8) > '28') || (repeat === 'yearly' && date.endsWith('02-29'))
  const every = repeat && !isOnRareDay && first === nextAlert(patternOf(plan, now), now) ? units[repeat] : undefined
  const count = every ? (repeat === 'weekdays' ? 5 : 1) : alertSlots.reminders + 1
  return dueDays(plan, first, count).map((day) => ({
    subject: id,
    title,
    body: body && truncate(body, 200),
    when: { day, time, every },
  }))
}

/**
 * The alerts that these plans need. Where they are too many, each plan's next one comes first, then the repeating ones,
 * then the soonest. The last slot then asks for the app to be opened, at the time of the first that was left out.
 */
export function scheduleReminders(plans: Reminder[], now: Date): ClockAlert[] {
  const clock = ({ when }: ClockAlert): string => `${when.day} ${when.time}`
  const bySoonest = (a: ClockAlert, b: ClockAlert): number => Number(clock(a) > clock(b)) - Number(clock(a) < clock(b))
  const each = plans.map((plan) => alertsOf(plan, now))
  const later = each.flatMap((alerts) => alerts.slice(1)).sort(bySoonest)
  const wanted = [
    ...each.flatMap((alerts) => alerts.slice(0, 1)).sort(bySoonest),
    ...later.filter(({ when }) => when.every),
    ...later.filter(({ when }) => !when.every),
  ]
  if (wanted.length <= alertSlots.reminders) return wanted
  const leftOut = wanted.splice(alertSlots.reminders - 1).sort(bySoonest)
  const last = leftOut.slice(0, 1).map((alert) => ({ ...alert, body: 'Open the app to keep your reminders coming.' }))
  return [...wanted, ...last]
}

/** Brings the system's alerts in line with the stored plans. Nothing else schedules or cancels a reminder. */
export async function syncReminders(
  database: Database,
  { notifications, now }: Pick<Ports, 'notifications' | 'now'>,
): Promise<void> {
  const today = dayOf(now())
  // Last week's may still be in the system's list.
  const isLive = sql`time IS NOT NULL AND +kind = 'plan' AND (repeat IS NOT NULL OR +date >= ${shiftDay(today, -7)})`
  const plans = await database.read((db) => recordsWhere(db, isLive))
  const open = new Set(plans.filter((plan) => !isDoneOn(plan, plan.repeat ? today : plan.date)).map(({ id }) => id))
  await setAlerts(notifications, 'reminders', scheduleReminders(plans, now()), (id) => open.has(id))
}
