import Footprints from 'lucide-react-native/icons/footprints'
import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import type { ConsentStore } from '../../../data/sharing/consent'
import { InstallContext, usePorts, useProvided, useStores } from '../../../host/context'
import type { Permission } from '../../../ports'
import { Button } from '../../../ui/Button'
import { Icon } from '../../../ui/Icon'
import { Toggle } from '../../../ui/Row'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { reportUnsaved, usePermission } from '../rows'

/** It takes the user's own yes and, where the system has a say, the system's too. */
const mayTrack = (trackingGranted: boolean, permission?: Permission): boolean =>
  trackingGranted && (permission === 'granted' || permission === 'unavailable')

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

/** Runs analytics and attribution for as long as this account's stored choices allow them. */
export function useMeasurement(consent: ConsentStore): void {
  const { ports, attribution } = useProvided(InstallContext)
  const { analytics, tracking } = ports
  const wantsAnalytics = useStore(consent, (choices) => choices.analytics)
  const trackingGranted = useStore(consent, (choices) => choices.trackingGranted)

  useEffect(() => {
    analytics.setEnabled(wantsAnalytics)
    return () => analytics.setEnabled(false)
  }, [analytics, wantsAnalytics])

  useEffect(() => {
    if (!trackingGranted) return
    void tracking.permission().then((system) => (mayTrack(trackingGranted, system) ? attribution.report() : undefined))
  }, [attribution, tracking, trackingGranted])
}
