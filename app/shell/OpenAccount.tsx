import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactElement } from 'react'
import { changedBy, createQueryClient } from '../data/db/useStored'
import { hasAgreed } from '../data/sharing/consent'
import { useFinishDeletion } from '../features/settings/deleting'
import { useMeasurement } from '../features/settings/consent/measurement'
import { ConsentScreen } from '../features/settings/ConsentScreen'
import { AccountContext, type Account } from '../host/context'
import { LateAlertsBanner, useReminders } from '../host/reminders'
import { TimerAlerts } from '../host/timers/TimerAlerts'
import { BannerPlace } from '../ui/Banner'
import { allowOffers } from '../ui/toast'
import { Navigation } from './navigation'

export function OpenAccount({ account }: { account: Account }): ReactElement {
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
