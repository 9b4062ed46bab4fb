import type { Coverage } from '@va/contract/screen/spec'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import { useActionState, useEffect, useState, startTransition, type ReactElement } from 'react'
import { Button } from '../../ui/Button'
import { EmptyNote } from '../../ui/Card'
import { Notice } from '../../ui/Notice'
import type { Host } from '../host'
import { Panel } from '../Panel'

/** Never "free": what was not read is unknown. */
export function describeCalendarGap(gap: Coverage['gap']): string {
  if (gap === 'not_connected') return 'Your calendar is not connected.'
  if (gap === 'outside_window') return 'Those days lie outside what was read from your calendar, so they are unknown.'
  return 'Your calendar could not be read, so your events are unknown. Ask again to see them.'
}

const refusals = {
  denied: 'Calendar access is off. Allow it when asked, or in the system settings.',
  unavailable: 'A browser cannot read your events. Ask this on your phone.',
}

/** Stands in for an agenda whose calendar was not read. */
export function CalendarGap({ gap, host }: { gap: Coverage['gap']; host: Host }): ReactElement {
  return (
    <Panel>
      {gap === 'not_connected' ? (
        <Connect host={host} />
      ) : (
        <EmptyNote icon={CalendarOff} text={describeCalendarGap(gap)} />
      )}
    </Panel>
  )
}

function Connect({ host }: { host: Host }): ReactElement {
  const [canConnect, setCanConnect] = useState(true)
  const [outcome, connect, isConnecting] = useActionState<keyof typeof refusals | 'connected' | undefined>(
    () => host.connectCalendar(),
    undefined,
  )
  useEffect(() => void host.canConnectCalendar().then(setCanConnect), [host])

  const next = canConnect ? 'Once it is, your events show here.' : 'Connecting it needs the phone app.'
  return (
    <>
      <EmptyNote icon={CalendarOff} text={`${describeCalendarGap('not_connected')} ${next}`} />
      <Button label="Connect" small kind="tinted" busy={isConnecting} onPress={() => startTransition(connect)} />
      {outcome && outcome !== 'connected' && <Notice tone="danger" text={refusals[outcome]} />}
    </>
  )
}
