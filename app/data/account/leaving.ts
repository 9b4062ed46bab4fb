import type { Network, SecureStore } from '../../ports'
import type { RelayClient, RelayFailure } from '../relay/relayClient'
import type { SessionStore } from './session'

/** `unknown`: the request may have arrived, but no answer did. */
type Deletion = { outcome: 'deleted' } | { outcome: 'kept' | 'unknown'; failure: RelayFailure }

/** Signing out and deleting the account, each of which outlasts a lost connection and a restart. */
export type Leaving = {
  signOut: () => Promise<void>
  /** Ends on the relay, whenever it can be reached, the sessions that were signed out here. Gives a way to stop. */
  keepRevoking: () => () => void
  deleteFromRelay: () => Promise<Deletion>
  /** Whether a deletion that the user confirmed here went through, though the account's data is still on the device. */
  isHalfDeleted: () => Promise<boolean>
}

const signedOutKey = 'signedOutTokens'
const deletingKey = 'deletingUser'
const retryMs = 30_000

export function createLeaving(
  { secureStore, network }: { secureStore: SecureStore; network: Pick<Network, 'watch'> },
  relay: RelayClient,
  session: SessionStore,
): Leaving {
  const signedOutTokens = async (): Promise<string[]> => (await secureStore.get(signedOutKey))?.split(' ') ?? []
  let isOnline = true
  let isDeleting = false
  let retry: ReturnType<typeof setTimeout> | undefined

  async function revoke(): Promise<void> {
    for (const token of await signedOutTokens()) {
      const { failure } = await relay.signOut(token)
      if (failure && failure !== 'unauthorized') {
        // The relay can be down while the device is online.
        clearTimeout(retry)
        retry = setTimeout(tryToRevoke, retryMs)
        return
      }
      const rest = (await signedOutTokens()).filter((each) => each !== token).join(' ')
      await (rest ? secureStore.set(signedOutKey, rest) : secureStore.remove(signedOutKey))
    }
  }
  const tryToRevoke = (): void => void (isOnline && revoke().catch(() => {}))

  return {
    async signOut() {
      const token = session.getState().current?.token
      if (!token) return
      // A full store must not keep anyone signed in.
      await secureStore
        .set(signedOutKey, [...(await signedOutTokens()), token].join(' '))
        .catch(() => void relay.signOut(token))
      await session.end()
      tryToRevoke()
    },

    keepRevoking() {
      const unwatch = network.watch((isConnected) => {
        isOnline = isConnected
        tryToRevoke()
      })
      return () => {
        clearTimeout(retry)
        unwatch()
      }
    },

    async deleteFromRelay() {
      const { current } = session.getState()
      if (!current) return { outcome: 'kept', failure: 'unauthorized' }
      const { token, user } = current
      if (!isOnline)
        return { outcome: (await secureStore.get(deletingKey)) === user.id ? 'unknown' : 'kept', failure: 'network' }

      isDeleting = true
      await secureStore.set(deletingKey, user.id).catch(() => {})
      // A second request finds out what became of one whose answer was lost.
      const failure = (await relay.deleteAccount(token)).failure && (await relay.deleteAccount(token)).failure
      isDeleting = false
      if (!failure || failure === 'account_deleted') return { outcome: 'deleted' }
      if (failure !== 'unauthorized') return { outcome: 'unknown', failure }
      session.expire(token)
      await secureStore.remove(deletingKey)
      return { outcome: 'kept', failure }
    },

    async isHalfDeleted() {
      const { current } = session.getState()
      if (!current || (await secureStore.get(deletingKey)) !== current.user.id) return false
      const { failure } = await relay.checkSession(current.token)
      if (isDeleting) return false
      if (!failure || failure === 'unauthorized') await secureStore.remove(deletingKey)
      return failure === 'account_deleted'
    },
  }
}
