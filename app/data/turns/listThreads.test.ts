import { parseWritten } from '@va/contract/screen/shorthand'
import { expect, test } from 'vitest'
import { openRecords, today } from '../../../test/support/openRecords'
import { resolve } from '../query/resolve'
import { hintOf } from './listThreads'

test.for([{ chart: 'bar' }, { card: 'Shoes' }])('the hint of %j says that refunds were taken off', async (head) => {
  const sources = await openRecords([{}, { kind: 'refund', amount: 400, currency: 'EUR' }])
  const screen = { title: 'Shoes', components: [parseWritten({ ...head, spending: 'all' }, 'c').component] }
  expect(hintOf({ screen, results: await resolve(screen, sources, today) })).toMatch(/ 6.00 EUR · After refunds$/)
})
