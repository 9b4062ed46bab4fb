import { expect, onTestFinished, test, vi } from 'vitest'
import { createTestDatabase } from '../../test/support/createTestDatabase'
import { postgresPool } from './postgresPool'

test('a query waits its turn in a burst for longer than it would wait for the server', async () => {
  const database = await createTestDatabase()
  const pool = postgresPool(database.url, { timeoutMs: 20_000, connections: 1 })
  onTestFinished(() => pool.end().then(database.drop))
  const busy = await pool.connect()

  vi.useFakeTimers({ toFake: ['setTimeout'] })
  const queued = pool.query('select 1 as one')
  vi.advanceTimersByTime(60_000).useRealTimers()
  busy.release()

  expect((await queued).rows).toEqual([{ one: 1 }])
})
