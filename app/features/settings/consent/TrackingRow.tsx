import Footprints from 'lucide-react-native/icons/footprints'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { usePorts, useStores } from '../../../host/context'
import { Button } from '../../../ui/Button'
import { Icon } from '../../../ui/Icon'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { Toggle } from '../../../ui/Toggle'
import { reportUnsaved } from '../reportUnsaved'
import { usePermission } from '../usePermission'
import { mayTrack } from './mayTrack'

const purpose = 'Credits the creator whose link brought you here.'

export function TrackingRow(): ReactElement {
  const { tracking, links } = usePorts()
  const { consent } = useStores()
  const { permission, refresh } = usePermission('tracking')
  const isAllowed = useStore(consent, ({ trackingGranted }) => mayTrack(trackingGranted, permission))
  const [isAsking, setAsking] = useState(false)

  function choose(trackingGranted: boolean): void {
    setAsking(false)
    consent.choose({ trackingGranted }).catch(reportUnsaved)
  }

  async function ask(): Promise<void> {
    const before = await tracking.permission()
    if (before === 'unavailable') setAsking(true)
    else if (before === 'blocked') await links.openSystemSettings?.()
    else choose((await tracking.requestPermission()) === 'granted')
    refresh()
  }

  const status = isAllowed ? 'Allowed' : permission === 'blocked' ? 'Off in system settings' : 'Not allowed'
  return (
    <>
      <Toggle
        label="Tracking"
        detail={`${status}. ${purpose}`}
        leading={<Icon of={Footprints} tone="muted" />}
        value={isAllowed}
        onChange={(isWanted) => (isWanted ? void ask() : choose(false))}
      />
      {isAsking && (
        <Sheet title="Allow tracking?" onClose={() => setAsking(false)}>
          <Text tone="muted">
            {purpose} Our server is told once that the app was installed, with the creator’s code and nothing about you.
          </Text>
          <Button kind="tinted" label="Allow" onPress={() => choose(true)} />
          <Button kind="tinted" label="Not now" onPress={() => setAsking(false)} />
        </Sheet>
      )}
    </>
  )
}
