import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import type { Ports } from '../ports'
import { keepAwake } from './keepAwake'
import { network } from './network'
import { referral } from './referral'
import { region } from './region'

type Common = 'network' | 'now' | 'region' | 'newId' | 'analytics' | 'referral' | 'copyText' | 'keepAwake'

/** The adapters whose libraries work alike on a phone and in a browser. */
export function commonPorts(relayUrl: string): Pick<Ports, Common> {
  const relay = network(relayUrl)
  return {
    network: relay,
    now: () => new Date(),
    region,
    newId: randomUUID,
    analytics: { setEnabled() {}, track() {} },
    referral: referral(relay),
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text')
    },
    keepAwake,
  }
}
