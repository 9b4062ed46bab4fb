import CalendarOff from 'lucide-react-native/icons/calendar-off'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { connectCalendar } from '../../data/calendar/calendar'
import { usePorts, useStores } from '../../host/context'
import { toast } from '../../ui/toast'
import { ActionRow, reportUnsaved, usePermission } from './rows'

export function CalendarRow(): ReactElement {
  const ports = usePorts()
  const stores = useStores()
  const { permission, refresh } = usePermission('calendar')
  const wasConnected = useStore(stores.settings, (settings) => settings.calendarConnected)

  async function connect(): Promise<void> {
    const outcome = await connectCalendar({ stores, ports }).catch(reportUnsaved)
    if (outcome === 'denied' && permission !== 'blocked') toast.failed('Calendar access is off')
    refresh()
  }

  if (permission === 'unavailable')
    return <ActionRow icon={CalendarOff} title="Not connected" detail="Connecting a calendar needs the phone app." />
  if (wasConnected && permission === 'granted')
    return (
      <ActionRow
        icon={CalendarOff}
        title="Disconnect calendar"
        detail="Connected. Events are read on this device when an answer needs them."
        onPress={() => stores.settings.update({ calendarConnected: false }).catch(reportUnsaved)}
      />
    )
  return (
    <ActionRow
      icon={CalendarPlus}
      title="Connect calendar"
      detail={
        permission === 'blocked'
          ? 'Not connected. Opens system settings, where you can allow it.'
          : 'Not connected. Lets answers show your real agenda.'
      }
      onPress={connect}
    />
  )
}
