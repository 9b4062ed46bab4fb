import type { QueryClient } from '@tanstack/react-query'
import type { Day } from '@va/contract/day'
import type { Stores } from '../account/openStores'
import { readAhead, readPageAhead, type PagedReading, type Reading } from '../db/useStored'
import type { ThreadPage } from '../turns/listThreads'
import type { PinnedScreen } from './pins'
import { budgetLines, duePlans, type DuePlan } from './readDue'

export const threadsReading = ({ threads }: Stores, search: string): PagedReading<ThreadPage, number> => [
  ['threads', 'list', search],
  { read: (before) => threads.list({ search, before }), next: (page) => page.next },
]

export const pinsReading = ({ pins }: Stores): Reading<PinnedScreen[]> => [['pins', 'list'], pins.list]

type Due = { plans: DuePlan[]; budgets: Awaited<ReturnType<typeof budgetLines>> }

export const dueReading = ({ database }: Stores, today: Day): Reading<Due> => [
  ['records', 'due', today],
  () =>
    database.read(async (db) => {
      const [plans, budgets] = await Promise.all([duePlans(db, today), budgetLines(db, today)])
      return { plans, budgets }
    }),
]

/** With these in hand, Home's first frame is whole. */
export const readHomeAhead = (client: QueryClient, stores: Stores, today: Day): Promise<unknown> =>
  Promise.all([
    readPageAhead(client, threadsReading(stores, '')),
    readAhead(client, pinsReading(stores)),
    readAhead(client, dueReading(stores, today)),
  ])
