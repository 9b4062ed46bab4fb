import countryToCurrency from 'country-to-currency'
import { setStringAsync } from 'expo-clipboard'
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { getCalendars, getLocales } from 'expo-localization'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { fetch } from 'expo/fetch'
import { AppState } from 'react-native'
import type { Ports, Analytics, Unsubscribe, Network, Region, Guarded, Voice } from '../ports'
import type { postHogSender } from './postHogSender'

const currencyIn: Record<string, string> = countryToCurrency

function readRegion(): Region {
  const [locale] = getLocales()
  return {
    locale: locale.languageTag,
    // Travel changes it with no visit to the settings.
    get timeZone() {
      return getCalendars()[0].timeZone ?? 'UTC'
    },
    groupMark: locale.digitGroupingSeparator ?? undefined,
    // A browser knows its country, but no currency.
    currency: locale.currencyCode ?? currencyIn[locale.regionCode ?? ''],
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

const cipher: Ports['cipher'] = async (bytes) => {
  const key = await AESEncryptionKey.import(bytes)
  return {
    seal: async (nonce, plain) =>
      (await aesEncryptAsync(plain, key, { nonce: { bytes: nonce } })).ciphertext({ includeTag: true }),
    open: (nonce, sealed) => aesDecryptAsync(AESSealedData.fromParts(nonce, sealed, 16), key),
  }
}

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

/**
 * A phone set to English in Germany says `en-DE`, which no recogniser or voice offers. This finds the same language and
 * region whatever the script, then the language where it is at home, then the language anywhere.
 */
export function closestLocale(wanted: string, offered: string[]): string | undefined {
  const [language = '', ...rest] = wanted.split('-')
  const region = rest.find((part) => /^([A-Z]{2}|\d{3})$/.test(part))
  const homes: Record<string, string> = { en: 'US', zh: rest.includes('Hant') ? 'TW' : 'CN' }
  const closest = [wanted, `${language}-${region}`, `${language}-${homes[language] ?? language.toUpperCase()}`]
  return closest.find((tag) => offered.includes(tag)) ?? offered.find((tag) => tag.startsWith(`${language}-`))
}

/** A system can only silence all speech, so words that have already ended must not stop those that followed. */
export const voiceOf = (say: (text: string, onEnd: () => void) => void, silence: () => void): Voice => ({
  speak(text, onEnd) {
    let isSpeaking = true
    const finish = (then: () => void) => (): void => {
      if (!isSpeaking) return
      isSpeaking = false
      then()
    }
    silence()
    say(text, finish(onEnd))
    return finish(silence)
  },
})

type Common =
  | 'network'
  | 'now'
  | 'region'
  | 'newId'
  | 'randomBytes'
  | 'nextFrame'
  | 'cipher'
  | 'analytics'
  | 'referral'
  | 'copyText'
  | 'keepAwake'

/** The adapters whose libraries work alike on a phone and in a browser. */
export function commonPorts(relayUrl: string): Pick<Ports, Common> {
  const relay = network(relayUrl)
  return {
    network: relay,
    now: () => new Date(),
    region: watchRegion(),
    newId: randomUUID,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    nextFrame: (draw) => void requestAnimationFrame(draw),
    cipher,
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
