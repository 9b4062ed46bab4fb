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
  ['', ['yesterday I spent', '45 euros'], 'yesterday I spent 45 euros'],
  ['', ['yesterday I spent', '40', '45', '€45$'], 'yesterday I spent €45'],
  ['', ['yesterday I spent', '…€45$'], 'yesterday I spent €45'],
  ['', ['yesterday I spent', '45 euros', 'Yesterday I spent$', '45 euros$'], 'Yesterday I spent 45 euros'],
  ['', ['taxi', '12', '12 euros'], 'taxi 12 euros'],
  ['', ['gestern zahlte ich', '45 Euro'], 'gestern zahlte ich 45 Euro'],
  ['', ['I spent', 'twenty pence'], 'I spent twenty pence'],
  ['', ['I spent 12 on lunch', 'I', 'I spent 5 on tea'], 'I spent 12 on lunch I spent 5 on tea'],
  ['', ['show me the weather', 'show', 'show me the weather today'], 'show me the weather today'],
  ['', ['for', 'forty-five', '45 euros'], '45 euros'],
  ['', ['whether', 'weather today'], 'weather today'],
  ['', ['eye', 'I spent'], 'I spent'],
  ['', ['ice', 'I spent'], 'I spent'],
  ['', ['taxi', 'to the airport'], 'taxi to the airport'],
  ['', ['rent', 'for the current month'], 'rent for the current month'],
  ['', ['Lisbon', '…in May$'], 'Lisbon in May'],
  ['', ['12', '…45'], '12 45'],
  ['', ['I spent 12', '…I spent', 'I spent 5'], 'I spent 12 I spent 5'],
  ['', ['add milk to the list', '…add eggs to the list'], 'add milk to the list add eggs to the list'],
  ['', ['plan tree days', '…plan three days in'], 'plan three days in'],
  ['', ['I paid twenty five dollars', '…I paid $25'], 'I paid $25'],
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
