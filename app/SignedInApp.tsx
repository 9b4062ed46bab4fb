import { useQuery } from '@tanstack/react-query'
import type { User } from '@va/contract/account'
import type { ReactElement } from 'react'
import { accountScreens } from './accountScreens'
import { usePorts } from './context'
import { useOpenAccount } from './data/useOpenAccount'
import { Page } from './ui/Page'
import { StoppedPage } from './ui/StoppedPage'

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
