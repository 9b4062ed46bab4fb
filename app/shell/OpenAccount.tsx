import './withoutEval'
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query'
import type { User } from '@va/contract/account'
import { dayOf } from '@va/contract/day'
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react'
import { openStores } from '../data/account/openStores'
import { isOutOfRoom, NewerDatabase } from '../data/db/database'
import { createQueryClient, readAgain } from '../data/db/useStored'
import { hasAgreed } from '../data/sharing/consent'
import { readHomeAhead } from '../data/today/homeReadings'
import { listPins } from '../data/today/pins'
import { openThreads } from '../data/turns/threadStore'
import { AskBar } from '../features/ask/bar/AskBar'
import { HomeScreen } from '../features/ask/home/HomeScreen'
import { ThreadRow } from '../features/ask/home/ThreadRow'
import { Today } from '../features/ask/today/Today'
import { useFinishDeletion } from '../features/settings/deleting'
import { useMeasurement } from '../features/settings/consent/measurement'
import { ConsentScreen } from '../features/settings/ConsentScreen'
import { AccountContext, type Account } from '../host/context'
import { LateAlertsBanner, useReminders } from '../host/reminders'
import { TimerAlerts } from '../host/timers'
import { glyphOf } from '../kit/glyphOf'
import type { AccountStorage, Ports } from '../ports'
import { BannerPlace } from '../ui/Banner'
import { IconButton } from '../ui/Button'
import { whileIdle } from '../ui/later'
import { List } from '../ui/List'
import { Row } from '../ui/Row'
import { SearchField } from '../ui/SearchField'
import { allowOffers, readyToasts } from '../ui/toast'
import { Navigation } from './navigation'
import { Stack } from './navigators'
import { schemaSteps } from './schemaSteps'
import { TabBar } from './TabBar'

/** A module runs when it is first named. Naming these puts the wait for the database to use. */
export const prepareHome = (): unknown => [
  openThreads,
  listPins,
  Navigation,
  Stack,
  TabBar,
  HomeScreen,
  List,
  AskBar,
  Today,
  ThreadRow,
  glyphOf,
  Row,
  IconButton,
  SearchField,
]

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
  const queryClient = createQueryClient()
  stores.database.onChange((topic) => readAgain(queryClient, topic))
  await readHomeAhead(queryClient, stores, dayOf(ports.now()))

  let isErased = false
  async function erase(): Promise<void> {
    await stores.database.idle()
    await storage.erase()
    isErased = true
  }
  return {
    screens: <OpenAccount account={{ stores, erase }} queryClient={queryClient} />,
    async close() {
      await stores.database.idle()
      if (!isErased) await storage.close()
    },
  }
}

function OpenAccount({ account, queryClient }: { account: Account; queryClient: QueryClient }): ReactElement {
  const { database, consent } = account.stores
  const [hasChosen, setChosen] = useState(hasAgreed(consent.getState()))
  useMeasurement(consent)
  useFinishDeletion(account)
  useReminders(database)
  useEffect(() => allowOffers(), [])
  // These come ahead of any other idle work.
  useLayoutEffect(() => whileIdle([readyToasts, ...schemaSteps]), [])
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
