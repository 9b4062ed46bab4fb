import type { User } from '@va/contract/account'
import { useEffect, useEffectEvent, useState } from 'react'
import type { Ports } from '../ports'
import { openStores, type Stores } from './openStores'

type OpenAccount = { stores: Stores; erase: () => Promise<void>; close: () => Promise<void> }
type Opened = OpenAccount | 'open_elsewhere' | 'failed'

async function openAccount(ports: Ports, user: User): Promise<Opened> {
  const storage = await ports.openStorage(user.authProviderId).catch(() => 'failed' as const)
  if (typeof storage === 'string') return storage
  // A database that will not open is left exactly as it is.
  const stores = await openStores(storage, user, ports).catch(() => storage.close().catch(() => {}))
  if (!stores) return 'failed'
  let isErased = false
  return {
    stores,
    async erase() {
      await stores.database.idle()
      await storage.erase()
      isErased = true
    },
    async close() {
      await stores.database.idle()
      if (!isErased) await storage.close()
    },
  }
}

/** Holds the account's storage open for as long as the caller is mounted. */
export function useOpenAccount(ports: Ports, user: User): { account: Opened | 'opening'; retry: () => void } {
  const [account, setAccount] = useState<Opened | 'opening'>('opening')
  const [attempt, setAttempt] = useState(0)
  const open = useEffectEvent(() => openAccount(ports, user))
  useEffect(() => {
    const opening = open()
    void opening.then(setAccount)
    return () => void opening.then((opened) => (typeof opened === 'string' ? undefined : opened.close()))
  }, [attempt])
  return {
    account,
    retry() {
      setAccount('opening')
      setAttempt(attempt + 1)
    },
  }
}
