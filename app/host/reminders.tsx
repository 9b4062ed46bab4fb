import { useQuery, useQueryClient } from '@tanstack/react-query'
import { isDoneOn, nextAlert, shownDay } from '@va/contract/plan'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useEffect, useState, type ReactElement } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { planEntry } from '../data/calendar/planEntry'
import type { Database } from '../data/db/database'
import { useStored } from '../data/db/useStored'
import { recordsById } from '../data/ledger/records'
import type { RecordFields } from '../data/ledger/userRecord'
import { onScheduled, renewAlerts, subjectOf } from '../data/reminders/alerts'
import { syncReminders } from '../data/reminders/reminders'
import type { PlanTickProps } from '../kit/host'
import type { Permission } from '../ports'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { TickRow } from '../ui/TickRow'
import { storageFailure, toast } from '../ui/toast'
import { AddToCalendar } from './AddToCalendar'
import { usePorts, useStores, useToday } from './context'
import { useNavigator } from './routes'

const reportUnscheduled = (): void =>
  toast.failed("Couldn't schedule a reminder. It is tried again when you next open the app.")

const checkClockEveryMs = 30_000

/** Reconciles after each write, on each return to the app, and when the clock or the zone is changed under it. */
export function useReminders(database: Database): void {
  const ports = usePorts()
  useEffect(() => {
    const sync = (): void => void syncReminders(database, ports).catch(reportUnscheduled)
    let last = ports.now()
    let zone = last.getTimezoneOffset()
    const clock = setInterval(() => {
      const now = ports.now()
      const hasJumped = Math.abs(+now - +last - checkClockEveryMs) > checkClockEveryMs
      if (hasJumped || now.getTimezoneOffset() !== zone) sync()
      last = now
      zone = now.getTimezoneOffset()
    }, checkClockEveryMs)
    const stop = database.onChange((topic) => topic === 'records' && sync())
    const appState = AppState.addEventListener('change', (state) => state === 'active' && sync())
    sync()
    return () => {
      clearInterval(clock)
      stop()
      appState.remove()
    }
  }, [database, ports])
}

export function useOpenPressedReminder(): void {
  const { notifications } = usePorts()
  const navigator = useNavigator()
  useEffect(
    () => notifications.onPressed('reminders', (id) => navigator.push('RecordEditor', { id: subjectOf(id) })),
    [notifications, navigator],
  )
}

const whyNoAlert: Partial<Record<Permission, string>> = {
  unavailable: "A browser can't alert you. Your calendar can.",
  denied: "Notifications are off, so this won't alert you.",
  blocked: "Notifications are off, so this won't alert you.",
}

const permissionKey = ['notificationPermission']

/** For plans that the user has just stored. If one will alert, it asks for permission, and gives the answer. */
export function useAskToAlert(): (plans: RecordFields[]) => Promise<Permission | undefined> {
  const ports = usePorts()
  const { database } = useStores()
  const queryClient = useQueryClient()
  return async (plans) => {
    if (!plans.some((plan) => nextAlert(plan, ports.now()))) return undefined
    const permission = await ports.notifications.requestPermission().catch(() => 'denied' as const)
    void queryClient.invalidateQueries({ queryKey: permissionKey })
    await syncReminders(database, ports).catch(reportUnscheduled)
    return permission
  }
}

/** Says so where these stored plans should alert and cannot, and offers the calendar. */
export function NoAlertNotice({
  plans,
  alwaysOffersCalendar,
}: {
  plans: RecordFields[]
  alwaysOffersCalendar?: boolean
}): ReactElement | null {
  const { notifications, now, links } = usePorts()
  const today = useToday()
  const askToAlert = useAskToAlert()
  const { data: permission, refetch } = useQuery({ queryKey: permissionKey, queryFn: notifications.permission })
  useEffect(() => {
    const appState = AppState.addEventListener('change', () => void refetch())
    return () => appState.remove()
  }, [refetch])
  const due = plans.filter((plan) => nextAlert(plan, now()))
  const calendar = <AddToCalendar entries={plans.map((plan) => planEntry(plan, today))} />
  if (!permission || permission === 'granted' || due.length === 0) return alwaysOffersCalendar ? calendar : null
  const allow = permission === 'blocked' ? links.openSystemSettings : () => askToAlert(due)
  return (
    <Notice icon={BellOff} text={whyNoAlert[permission] ?? 'This can alert you once you allow notifications.'}>
      {permission !== 'unavailable' && allow && (
        <Button small kind="tinted" label="Allow notifications" onPress={() => void allow()} />
      )}
      {calendar}
    </Notice>
  )
}

/** Says, with the first reminder or timer and until it is answered, that Android may ring late. */
export function LateAlertsBanner(): ReactElement | null {
  const { openAlarmSettings } = usePorts().notifications
  const { notices } = useStores()
  const isAnswered = useStore(notices, ({ lateAlerts }) => lateAlerts)
  const [hasScheduled, setScheduled] = useState(false)
  useEffect(() => onScheduled(() => setScheduled(true)), [])
  if (!openAlarmSettings || !hasScheduled || isAnswered) return null
  // If this is not stored, the banner only comes once more.
  const close = (): void => void notices.update({ lateAlerts: true }).catch(() => {})
  const allow = (): Promise<void> =>
    openAlarmSettings()
      .then(renewAlerts, () => toast.failed('Allow “Alarms & reminders” for this app in your phone’s Settings.'))
      .then(close)
  return (
    <Banner
      icon={AlarmClock}
      title="Android may ring late"
      detail="For reminders and timers on time, allow “Alarms & reminders” for this app."
    >
      <Button small label="Allow" aria-label="Allow alarms" onPress={() => void allow()} />
      <Button small kind="plain" label="Dismiss" onPress={close} />
    </Banner>
  )
}

type ListedPlan = Pick<PlanTickProps, 'id' | 'day'>

/** A single plan may have been moved since the answer. */
const dayToTick = (plan: RecordFields | null | undefined, day: string): string =>
  plan && !plan.repeat ? plan.date : day

/** Those of a checklist's plans that are ticked off. */
export function useDonePlans(listed: ListedPlan[]): ListedPlan[] | undefined {
  const { database } = useStores()
  const ids = listed.map(({ id }) => id)
  const { data: plans } = useQuery({
    queryKey: ['records', 'listedPlans', ids],
    enabled: ids.length > 0,
    queryFn: () => database.read((db) => recordsById(db, ids)),
  })
  return plans && listed.filter(({ id, day }) => isDoneOn(plans.get(id) ?? {}, dayToTick(plans.get(id), day)))
}

export function PlanTick({ id, day, text }: PlanTickProps): ReactElement {
  const { records } = useStores()
  const { haptic } = usePorts()
  const today = useToday()
  const { data: plan } = useStored(['records', 'plan', id], async () => (await records.get(id)) ?? null)
  const due = dayToTick(plan, day)
  const isDone = !!plan && isDoneOn(plan, due)
  function toggle(): void {
    if (plan === null) return toast.failed('This plan is no longer in your records.')
    // A tick covers all the days before it, whose reminders are still to come.
    if (plan?.repeat && day > shownDay(plan, today))
      return toast.failed('A repeating plan is ticked off one day at a time.')
    haptic('select')
    records.edit([id], { done: isDone ? undefined : due }).catch(() => toast.failed(storageFailure('save that')))
  }
  return <TickRow text={text} ticked={isDone} onToggle={toggle} />
}
