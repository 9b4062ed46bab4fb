import { expect, test } from 'vitest'
import { hear, textOf } from './dictate'

// A result that starts with "…" follows a pause, and one that ends with "$" is final.
test.each([
  ['', ['plan', 'plan tree', 'plan three days'], 'plan three days'],
  ['Please', ['plan'], 'Please plan'],
  ['Please\n', ['plan'], 'Please\nplan'],
  ['', ['plan three days', '…in', 'in Kyoto'], 'plan three days in Kyoto'],
  ['', ['plan three days', 'in Kyoto'], 'plan three days in Kyoto'],
  ['', ['plan three days', '…plan three days in Kyoto'], 'plan three days in Kyoto'],
  ['', ['plan three days', '…Plan 3 days.$', ' in Kyoto'], 'Plan 3 days. in Kyoto'],
  ['', ['I want pasta', '…I', 'I have eggs'], 'I want pasta I have eggs'],
  ['', ['lunch cost me', '…12', '12 euros'], 'lunch cost me 12 euros'],
  ['', ['whether', 'weather today'], 'weather today'],
  ['', ['eye', 'I spent'], 'I spent'],
  ['', ['one hundred and five', '…105$'], '105'],
  ['', ['show me the weather for the weekend', 'show me$', 'the weather'], 'show me the weather'],
  ['', ['plan three days', '…$'], 'plan three days'],
  ['', ['京都で', '…三日間'], '京都で三日間'],
])('typing %j and hearing %j gives %j', (typed, results, expected) => {
  const heard = results.map((result) => ({
    text: result.replace(/^…|\$$/g, ''),
    afterPause: result.startsWith('…'),
    isFinal: result.endsWith('$'),
  }))
  expect(textOf(heard.reduce(hear, { settled: typed, current: '' }))).toBe(expected)
})
