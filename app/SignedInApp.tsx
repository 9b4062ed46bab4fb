import { QueryClientProvider } from '@tanstack/react-query'
import type { User } from '@va/contract/account'
import { useEffect, useState, type ReactElement } from 'react'
import { AccountContext, usePorts, type Account } from './context'
import { createQueryClient } from './data/createQueryClient'
import { useOpenAccount } from './data/useOpenAccount'
import { ConsentScreen } from './features/settings/ConsentScreen'
import { useMeasurement } from './features/settings/useMeasurement'
import { TimerAlerts } from './host/TimerAlerts'
import { Navigation } from './navigation'
import { Page } from './ui/Page'
import { StoppedPage } from './ui/StoppedPage'

export function SignedInApp({ user }: { user: User }): ReactElement {
  const { account, retry } = useOpenAccount(usePorts(), user)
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
      return <OpenAccount account={account} />
  }
}

function OpenAccount({ account }: { account: Account }): ReactElement {
  const { database, consent } = account.stores
  const [queryClient] = useState(createQueryClient)
  const [hasChosen, setChosen] = useState(consent.getState().updatedAt !== undefined)
  useMeasurement(consent)
  useEffect(
    () =>
      database.onChange(async (topic) => {
        // A first read that is still under way would otherwise be kept, though it began before the write.
        await queryClient.cancelQueries({ queryKey: [topic] })
        await queryClient.invalidateQueries({ queryKey: [topic] })
      }),
    [database, queryClient],
  )
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        {hasChosen ? <Navigation /> : <ConsentScreen onSaved={() => setChosen(true)} />}
        <TimerAlerts />
      </QueryClientProvider>
    </AccountContext>
  )
}
