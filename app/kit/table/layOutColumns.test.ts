import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { unbrokenRuns } from '../markup/figures'
import { layOutColumns } from './layOutColumns'

/** Inside a panel on a 320 px phone, in a font whose letters are this share of its size wide. */
const narrowPhone = (ems = 0.55) => ({
  width: 260,
  measure: (text, variant) => text.length * (variant === 'cell' ? 14 : 13) * ems,
})
const formOf = (lines: string[], isComparison = false) => {
  const [titles, ...rows] = lines.map((line) => line.split('|'))
  return layOutColumns(titles, rows, narrowPhone(), isComparison).form
}

test('a table takes the first form that keeps every word whole', () => {
  expect(formOf(['Milk|kcal|Protein|Fat', 'Cow|64|3.4 g|3.6 g'])).toBe('fitted')
  expect(formOf(['Method|Strength|Weakness|Use', 'Questionnaires|Representative|Shallow|Satisfaction'])).toBe('blocks')
  expect(formOf(['|Python|Rust|Go', 'Concurrency|Threadbare|Fearless|Goroutines'], true)).toBe('stacked')
  expect(formOf(['A|B|C|D|E', 'Night train|1,020.00 EUR|26 hours|2 Apr 2027|Three changes'])).toBe('scrolling')
})

test('in any font, up to four columns never scroll, stick out or break a word', () => {
  const table = fc
    .integer({ min: 1, max: 4 })
    .chain((length) =>
      fc.array(fc.array(fc.lorem({ maxCount: 4 }), { minLength: length, maxLength: length }), { minLength: 2 }),
    )
  fc.assert(
    fc.property(table, fc.constantFrom(0.45, 0.55, 0.7, 1.2), ([titles, ...rows], ems) => {
      const room = narrowPhone(ems)
      const { form, columns, gap } = layOutColumns(titles, rows, room)
      expect(['fitted', 'blocks']).toContain(form)
      if (form === 'blocks') return
      expect(columns.reduce((sum, { width }) => sum + width + gap, -gap)).toBeCloseTo(room.width)
      for (const [i, { width }] of columns.entries())
        for (const word of rows.flatMap((row) => unbrokenRuns(row[i])))
          expect(room.measure(word, 'footnote')).toBeLessThanOrEqual(width)
    }),
    propertyRuns(),
  )
})
