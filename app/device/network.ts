import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { fetch } from 'expo/fetch'
import type { Network } from '../ports'

export const network = (relayUrl: string): Network => ({
  relayUrl: relayUrl.replace(/\/+$/, ''),
  fetch: (url, init) => fetch(url, init),
  watch(listener) {
    let isFirstReadingStale = false
    // Not `isInternetReachable`: a relay on the local network works without the internet.
    const report = ({ isConnected }: NetworkState): void => {
      isFirstReadingStale = true
      listener(isConnected !== false)
    }
    const subscription = addNetworkStateListener(report)
    void getNetworkStateAsync().then((state) => isFirstReadingStale || report(state))
    return () => {
      isFirstReadingStale = true
      subscription.remove()
    }
  },
})
