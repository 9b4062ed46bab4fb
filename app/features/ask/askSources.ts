import type { Stores } from '../../data/account/openStores'
import type { SessionStore } from '../../data/account/session'
import type { RelayClient } from '../../data/relay/relayClient'
import type { Ports } from '../../ports'

/** All that asking needs. */
export type AskSources = {
  stores: Stores
  ports: Pick<Ports, 'analytics' | 'calendar' | 'newId' | 'now' | 'region'>
  relay: RelayClient
  session: SessionStore
}
