import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../test/support/propertyRuns'
import { isModestJson } from './jsonBody'

const accepts = (json: string) => isModestJson(Buffer.from(json))
const depthOf = (value: unknown): number =>
  value && typeof value === 'object' ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0

test('JSON is accepted exactly as far as 40 levels, whatever its strings hold', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'"\\[]{},é') })
  const property = fc.property(fc.jsonValue(), awkward, fc.integer({ min: 30, max: 42 }), (value, text, wraps) => {
    const json = '['.repeat(wraps) + JSON.stringify({ [text]: text, value }) + ']'.repeat(wraps)
    expect(accepts(json)).toBe(depthOf(JSON.parse(json)) <= 40)
  })
  fc.assert(property, propertyRuns(300))
})

test('six long tables are accepted, and a million empty objects are not', () => {
  const table = Array.from({ length: 5000 }, () => Array(10).fill('cell'))
  expect(accepts(JSON.stringify(Array(6).fill(table)))).toBe(true)
  expect(accepts(`[${'{},'.repeat(1_000_000)}{}]`)).toBe(false)
})

test.each([255, 256, 257, 5000])('after %d plain bytes, a string still ends at its own quote', (length) => {
  const deep = '['.repeat(500)
  for (const escaped of ['', '"', '\\', '\\"', '\\\\', '\n"x']) {
    const text = 'A'.repeat(length) + escaped
    expect(accepts(JSON.stringify(text + deep + text + deep))).toBe(true)
    expect(accepts(`[${JSON.stringify(text)},${deep}`)).toBe(false)
  }
  expect(accepts(`"${'A'.repeat(length)}${deep}`)).toBe(true)
})
