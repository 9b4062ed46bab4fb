import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { getCalendars, getLocales } from 'expo-localization'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { fetch } from 'expo/fetch'
import { AppState } from 'react-native'
import type { Ports, Analytics, Unsubscribe, Network, Region, Guarded } from '../ports'
import type { postHogSender } from './postHogSender'

function readRegion(): Region {
  const [locale] = getLocales()
  return {
    locale: locale.languageTag,
    // Travel changes it with no visit to the settings.
    get timeZone() {
      return getCalendars()[0].timeZone ?? 'UTC'
    },
    groupMark: locale.digitGroupingSeparator ?? undefined,
    currency: locale.currencyCode ?? undefined,
    temperature: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  }
}

/** Asking the system is too slow for every row of a list, so its answer stands until the user leaves the app. */
function watchRegion(): () => Region {
  let known: Region | undefined
  AppState.addEventListener('change', () => (known = undefined))
  return () => (known ??= readRegion())
}

const referral =
  ({ relayUrl, fetch }: Network): Ports['referral'] =>
  async (install) => {
    const response = await fetch(`${relayUrl}/v1/referral`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(install),
    })
    if (!response.ok) throw new Error(`The relay answered the referral with ${response.status}`)
  }

const network = (relayUrl: string): Network => ({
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

/** A system may refuse, on a low battery for example. The screen then dims as usual. */
function keepAwake(): Unsubscribe {
  const tag = randomUUID()
  const activation = Promise.allSettled([activateKeepAwakeAsync(tag)])
  return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]))
}

/** PostHog's code is not even loaded until analytics are turned on. With no key it never is. */
function analytics({ key, host }: { key?: string; host?: string }): Analytics {
  let running: { optOut: AbortController; sender: Promise<ReturnType<typeof postHogSender> | undefined> } | undefined

  return {
    setEnabled(enabled) {
      if (!enabled) {
        running?.optOut.abort()
        running = undefined
      } else if (key && !running) {
        const optOut = new AbortController()
        const sender = import('./postHogSender').then(
          ({ postHogSender }) => postHogSender({ key, host, optOut: optOut.signal }),
          // Offline, the code may not load. The events could not have been sent either.
          () => undefined,
        )
        running = { optOut, sender }
      }
    },
    track: (event) => void running?.sender.then((send) => send?.(event)),
  }
}

type Common = 'network' | 'now' | 'region' | 'newId' | 'analytics' | 'referral' | 'copyText' | 'keepAwake'

/** The adapters whose libraries work alike on a phone and in a browser. */
export function commonPorts(relayUrl: string): Pick<Ports, Common> {
  const relay = network(relayUrl)
  return {
    network: relay,
    now: () => new Date(),
    region: watchRegion(),
    newId: randomUUID,
    analytics: analytics({ key: process.env.EXPO_PUBLIC_POSTHOG_KEY, host: process.env.EXPO_PUBLIC_POSTHOG_HOST }),
    referral: referral(relay),
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text')
    },
    keepAwake,
  }
}

export const unavailable: Guarded = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
}
