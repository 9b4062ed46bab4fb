import './withoutEval'
import { QueryClientProvider } from '@tanstack/react-query'
import type { User } from '@va/contract/account'
import { useEffect, useState, type ReactElement } from 'react'
import { openStores } from '../data/account/openStores'
import { isOutOfRoom, NewerDatabase } from '../data/db/database'
import { changedBy, createQueryClient } from '../data/db/useStored'
import { hasAgreed } from '../data/sharing/consent'
import { useFinishDeletion } from '../features/settings/deleting'
import { useMeasurement } from '../features/settings/consent/measurement'
import { ConsentScreen } from '../features/settings/ConsentScreen'
import { AccountContext, type Account } from '../host/context'
import { LateAlertsBanner, useReminders } from '../host/reminders'
import { TimerAlerts } from '../host/timers/TimerAlerts'
import type { AccountStorage, Ports } from '../ports'
import { BannerPlace } from '../ui/Banner'
import { allowOffers } from '../ui/toast'
import { Navigation } from './navigation'

export function reasonFor(error: unknown): 'too_new' | 'no_room' | 'failed' {
  if (error instanceof NewerDatabase) return 'too_new'
  return isOutOfRoom(error) ? 'no_room' : 'failed'
}

export async function openScreens(
  storage: AccountStorage,
  user: User,
  ports: Ports,
): Promise<{ screens: ReactElement; close: () => Promise<void> }> {
  const stores = await openStores(storage, user, ports)
  let isErased = false
  async function erase(): Promise<void> {
    await stores.database.idle()
    await storage.erase()
    isErased = true
  }
  return {
    screens: <OpenAccount account={{ stores, erase }} />,
    async close() {
      await stores.database.idle()
      if (!isErased) await storage.close()
    },
  }
}

function OpenAccount({ account }: { account: Account }): ReactElement {
  const { database, consent } = account.stores
  const [queryClient] = useState(createQueryClient)
  const [hasChosen, setChosen] = useState(hasAgreed(consent.getState()))
  useMeasurement(consent)
  useFinishDeletion(account)
  useReminders(database)
  useEffect(() => allowOffers(), [])
  useEffect(
    () =>
      database.onChange(async (topic) => {
        // A first read that is still under way would otherwise be kept, though it began before the write.
        await queryClient.cancelQueries(changedBy(topic))
        await queryClient.invalidateQueries(changedBy(topic))
      }),
    [database, queryClient],
  )
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        {hasChosen ? <Navigation /> : <ConsentScreen onSaved={() => setChosen(true)} />}
        <TimerAlerts />
        <LateAlertsBanner />
        <BannerPlace isLowest />
      </QueryClientProvider>
    </AccountContext>
  )
}
