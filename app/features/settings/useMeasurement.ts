import { useEffect } from 'react'
import { useStore } from 'zustand'
import type { ConsentStore } from '../../data/sharing/consent'
import { InstallContext, useProvided } from '../../host/context'
import { mayTrack } from './consent/mayTrack'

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
