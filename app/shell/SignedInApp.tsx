import { queryOptions, useQuery } from '@tanstack/react-query'
import type { User } from '@va/contract/account'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { openStores, type Stores } from '../data/account/openStores'
import { usePorts } from '../host/context'
import type { Ports } from '../ports'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Page, PageScroll } from '../ui/Page'

type Props = { title: string; hint: string; onRetry: () => void }

/** Stands in for the whole app when it cannot go on. */
export function StoppedPage({ title, hint, onRetry }: Props): ReactElement {
  return (
    <Page title="Visual Assistant">
      <PageScroll>
        <EmptyState icon={CircleAlert} title={title} hint={hint}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </PageScroll>
    </Page>
  )
}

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
function useOpenAccount(ports: Ports, user: User): { account: Opened | 'opening'; retry: () => void } {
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

/** The code of all that follows sign-in. A browser loads it while the user signs in, or while the database opens. */
export const accountScreens = queryOptions({
  queryKey: ['accountScreens'],
  queryFn: () => import('./OpenAccount'),
  gcTime: Infinity,
})

export function SignedInApp({ user }: { user: User }): ReactElement {
  const { account, retry } = useOpenAccount(usePorts(), user)
  const OpenAccount = useQuery({ ...accountScreens, throwOnError: true }).data?.OpenAccount
  switch (account) {
    case 'opening':
      return <Page />
    case 'open_elsewhere':
      return (
        <StoppedPage
          title="Already open in another tab"
          hint="Your data can be open in only one tab at a time. Carry on there, or close that one and try again."
          onRetry={retry}
        />
      )
    case 'failed':
      return (
        <StoppedPage
          title="Couldn't open your data"
          hint="Nothing has been changed or deleted. Free some space or update the app, then try again."
          onRetry={retry}
        />
      )
    default:
      return OpenAccount ? <OpenAccount account={account} /> : <Page />
  }
}
