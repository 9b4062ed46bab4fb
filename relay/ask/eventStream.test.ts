import { once } from 'node:events'
import { get } from 'node:http'
import { setImmediate } from 'node:timers/promises'
import { afterEach, expect, test, vi } from 'vitest'
import { startService } from '../../test/support/startService'
import { askLimits } from './askLimits'
import { eventStream } from './eventStream'

afterEach(() => void vi.useRealTimers())

async function connect() {
  let opened
  const { url } = await startService((_, response) => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
    opened = { response, stream: eventStream(response, {}) }
    response.flushHeaders()
  })
  const [client] = await once(get(url), 'response')
  return { ...opened, client: client.on('error', () => {}) }
}

const large = { type: 'title', title: 'x'.repeat(1 << 20) }

test('a quiet stream has a heartbeat, which ends when the client leaves', async () => {
  const { stream, client } = await connect()
  vi.advanceTimersByTime(askLimits.heartbeatMs)
  expect(String(await once(client, 'data'))).toBe(':\n\n')
  client.destroy()
  await once(stream.signal, 'abort')
  expect(vi.getTimerCount()).toBe(0)
})

test('a client that stops reading is cut off before much is held for it', async () => {
  const { stream, response } = await connect()
  while (!stream.signal.aborted) {
    expect(response.writableLength).toBeLessThan(askLimits.unreadBytes + 2 * large.title.length)
    stream.send(large)
    await setImmediate()
  }
})

test('so is one that never reads the end', async () => {
  const { stream, response } = await connect()
  for (let i = 0; i < 32; i++) stream.send(large)
  stream.end()
  vi.advanceTimersByTime(askLimits.heartbeatMs)
  expect(response.destroyed).toBe(false)
  vi.advanceTimersByTime(askLimits.heartbeatMs)
  expect(response.destroyed).toBe(true)
})
