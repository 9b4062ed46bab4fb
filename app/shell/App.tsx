import { QueryClientProvider, useQuery } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Platform } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { createAttribution } from '../data/account/attribution'
import { createLeaving } from '../data/account/leaving'
import { openSession } from '../data/account/session'
import { createQueryClient } from '../data/db/useStored'
import { createRelayClient } from '../data/relay/relayClient'
import { setAlerts } from '../data/reminders/alerts'
import { SignInLinks } from '../features/signIn/SignInLinks'
import { SignInScreen } from '../features/signIn/SignInScreen'
import { InstallContext, usePorts, useSession } from '../host/context'
import type { Ports } from '../ports'
import { KeyboardProvider } from '../ui/keyboard'
import { Page } from '../ui/Page'
import { SchemeProvider } from '../ui/SchemeProvider'
import { readyToasts, ToastHost } from '../ui/toast'
import { expectAccount, SignedInApp, StoppedPage } from './SignedInApp'

export function App({ ports }: { ports: Ports }): ReactElement {
  const [queryClient] = useState(createQueryClient)
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => <StoppedPage reason="crashed" onRetry={resetErrorBoundary} />}
            >
              <Launch ports={ports} />
            </ErrorBoundary>
            <ToastHost />
          </QueryClientProvider>
        </KeyboardProvider>
      </SchemeProvider>
    </SafeAreaProvider>
  )
}

function Launch({ ports }: { ports: Ports }): ReactElement {
  const { data: install, refetch } = useQuery({
    queryKey: ['install'],
    async queryFn() {
      if (ports.canStore && !(await ports.canStore())) return null
      const session = await openSession(ports.secureStore)
      const relay = createRelayClient(ports.network)
      return {
        ports,
        relay,
        session,
        leaving: createLeaving(ports, relay, session),
        attribution: createAttribution(ports, Platform.select({ ios: 'ios', android: 'android', default: 'web' })),
      }
    },
    throwOnError: true,
  })
  useEffect(() => install?.leaving.keepRevoking(), [install])
  useEffect(() => (install ? ports.links.onOpened(install.attribution.notice) : undefined), [install, ports])
  if (install === undefined) return <Page />
  if (install === null) return <StoppedPage reason="no_storage" onRetry={() => void refetch()} />
  return (
    <InstallContext value={install}>
      <SignInLinks>
        <CurrentAccount />
      </SignInLinks>
    </InstallContext>
  )
}

function CurrentAccount(): ReactElement {
  const user = useStore(useSession(), ({ current }) => current?.user)
  const ports = usePorts()
  // An account's alerts must not show to whoever holds the phone next. They come back when it signs in again.
  const { notifications } = ports
  useEffect(() => {
    if (user) return
    readyToasts()
    void Promise.allSettled([setAlerts(notifications, 'reminders', []), setAlerts(notifications, 'timers', [])])
  }, [user, notifications])
  // The key discards every screen and cache of one account before the next one's are made.
  return user ? (
    <SignedInApp key={user.authProviderId} user={user} />
  ) : (
    <SignInScreen onAwaitingCode={() => expectAccount(ports)} />
  )
}
