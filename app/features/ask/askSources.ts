import type { Stores } from '../../data/openStores'
import type { RelayClient } from '../../data/relayClient'
import type { SessionStore } from '../../data/session'
import type { Ports } from '../../ports'

/** All that asking needs. */
export type AskSources = {
  stores: Stores
  ports: Pick<Ports, 'analytics' | 'calendar' | 'newId' | 'now' | 'region'>
  relay: RelayClient
  session: SessionStore
}
