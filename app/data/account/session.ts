import { isSession, type Session } from '@va/contract/account'
import { hasTexts, parseJson } from '@va/contract/json'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { SecureStore } from '../../ports'

/** `email` is what the user typed to sign in. The relay need not know it afterwards, so the app remembers it. */
export type SignedIn = Session & { email?: string }

const key = 'session'

type State = {
  current?: SignedIn
  /** The relay refused the token. That blocks only asking: the account's data stays open. */
  isExpired: boolean
}

export type SessionStore = Omit<StoreApi<State>, 'setState'> & {
  begin: (session: SignedIn) => Promise<void>
  expire: (token: string) => void
  end: () => Promise<void>
}

export async function readSession(secureStore: SecureStore): Promise<SignedIn | undefined> {
  const stored = parseJson((await secureStore.get(key)) ?? '')
  return hasTexts(stored, [], ['email']) && isSession(stored) ? stored : undefined
}

export async function openSession(secureStore: SecureStore): Promise<SessionStore> {
  const stored = await readSession(secureStore)
  const { setState, ...store } = createStore<State>(() => ({ current: stored, isExpired: false }))
  // A sign-in link opens in a new tab, while the account's data stays open in this one.
  secureStore.onChange?.(async () => {
    const renewed = await readSession(secureStore)
    const { current } = store.getState()
    if (!renewed || renewed.user.authProviderId !== current?.user.authProviderId) return
    if (renewed.token !== current.token) setState({ current: renewed, isExpired: false })
  })
  return {
    ...store,
    async begin(session) {
      await secureStore.set(key, JSON.stringify(session))
      setState({ current: session, isExpired: false })
    },
    expire(token) {
      // A slow refusal of an old token says nothing about a newer one.
      if (token === store.getState().current?.token) setState({ isExpired: true })
    },
    async end() {
      await secureStore.remove(key)
      setState({ current: undefined, isExpired: false })
    },
  }
}
