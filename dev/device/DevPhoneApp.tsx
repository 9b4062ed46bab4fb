import { registerDevMenuItems } from 'expo-dev-client'
import { useEffect, useState, type ReactElement } from 'react'
import { ActivityIndicator, Alert, StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import type { Ports } from '../../app/ports'
import { App } from '../../app/shell/App'
import { sampleRecords, samplesLabels } from './sampleRecords'

/** The app on a real phone. Its tools are in Expo's developer menu, so that each screen is laid out as in a release. */
export function DevPhoneApp({ real }: { real: Ports }): ReactElement {
  const [samples] = useState(() => sampleRecords(real))
  const [ports] = useState<Ports>(() => ({ ...real, openStorage: samples.openStorage }))
  const { status, failure } = useStore(samples.state)
  const name = samplesLabels[status]

  useEffect(() => {
    void registerDevMenuItems(name ? [{ name, callback: samples.toggle, shouldCollapse: true }] : [])
  }, [name, samples])
  useEffect(() => {
    if (failure) Alert.alert(failure)
  }, [failure])

  if (status === 'changing')
    return <ActivityIndicator aria-label="Changing the records" style={StyleSheet.absoluteFill} />
  return <App ports={ports} />
}
