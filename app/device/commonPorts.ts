import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import type { Ports } from '../ports'
import { analytics } from './analytics'
import { keepAwake } from './keepAwake'
import { network } from './network'
import { referral } from './referral'
import { watchRegion } from './watchRegion'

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
