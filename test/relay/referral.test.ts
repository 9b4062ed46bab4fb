import { randomUUID } from 'node:crypto'
import { expect, onTestFinished, test } from 'vitest'
import { startRelay } from '../support/startRelay'

test('an install is recorded once, with its first code, and a client may record only so many', async () => {
  const relay = await startRelay({ limits: { referralsPerClient: 5 } })
  onTestFinished(relay.close)
  const refer = async (body?: object) => (await relay.call('POST', '/v1/referral', { body })).status
  const install = { installId: randomUUID(), platform: 'ios', code: 'maya' }

  expect(await refer({ ...install, code: "'; drop table" })).toBe(400)
  expect(await refer(install)).toBe(204)
  expect(await refer({ ...install, code: 'other' })).toBe(204)
  expect(await refer({ installId: randomUUID(), platform: 'web' })).toBe(204)
  expect(await refer({ code: 'noor' })).toBe(204)
  expect(await refer()).toBe(204)
  expect(await refer({ installId: randomUUID(), platform: 'web' })).toBe(429)

  expect(await relay.sql('select platform, code from referrals order by platform, code')).toEqual([
    { platform: 'ios', code: 'maya' },
    { platform: 'web', code: null },
    { platform: null, code: 'noor' },
    { platform: null, code: null },
  ])
})
