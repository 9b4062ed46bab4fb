import { queryOptions, useQuery } from '@tanstack/react-query'
import type { User } from '@va/contract/account'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { openStores, type Stores } from '../data/account/openStores'
import { isOutOfRoom, NewerDatabase } from '../data/db/database'
import { usePorts } from '../host/context'
import type { Ports } from '../ports'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Page, PageScroll } from '../ui/Page'

const stops = {
  crashed: { title: 'Something went wrong', hint: 'Your records and saved screens are safe.' },
  no_storage: {
    title: "This window can't keep your data",
    hint: 'The app keeps everything on your device, which a private window does not allow. Open its HTTPS address in an ordinary window, with site data allowed.',
  },
  open_elsewhere: {
    title: 'Already open in another tab',
    hint: 'Your data can be open in only one tab at a time. Carry on there, or close that one and try again.',
  },
  no_room: {
    title: 'Not enough space',
    hint: "Nothing has been changed or deleted. Free some space on this device, but don't clear this app's own data. Then try again.",
  },
  too_new: {
    title: 'Update the app',
    hint: 'A newer version has opened your data, and this one cannot read it. Nothing has been changed or deleted.',
  },
  failed: {
    title: "Couldn't open your data",
    hint: 'Nothing has been changed or deleted. Try again, or close the app and open it again.',
  },
}
type Stop = keyof typeof stops

/** Stands in for the whole app when it cannot go on. */
export function StoppedPage({ reason, onRetry }: { reason: Stop; onRetry: () => void }): ReactElement {
  return (
    <Page title="Visual Assistant">
      <PageScroll>
        <EmptyState icon={CircleAlert} {...stops[reason]}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </PageScroll>
    </Page>
  )
}

type OpenAccount = { stores: Stores; erase: () => Promise<void>; close: () => Promise<void> }
type Opened = OpenAccount | Stop

function reasonFor(error: unknown): Stop {
  if (error instanceof NewerDatabase) return 'too_new'
  return isOutOfRoom(error) ? 'no_room' : 'failed'
}

async function openAccount(ports: Ports, user: User): Promise<Opened> {
  const storage = await ports.openStorage(user.authProviderId).catch(reasonFor)
  if (typeof storage === 'string') return storage
  // A database that will not open is left exactly as it is.
  const stores = await openStores(storage, user, ports).catch(reasonFor)
  if (typeof stores === 'string') {
    await storage.close().catch(() => {})
    return stores
  }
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
  if (account === 'opening') return <Page />
  if (typeof account === 'string') return <StoppedPage reason={account} onRetry={retry} />
  return OpenAccount ? <OpenAccount account={account} /> : <Page />
}
