import { drawingLimits, readPaint, readPath, reflect } from '@va/contract/drawing/shape'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { arbitraryComponent } from '../../../test/support/arbitraryComponent'
import { mutationsOf, propertyRuns } from '../../../test/support/propertyRuns'
import { compose } from './compose'

const [light, dark] = [readPaint('white')[0], readPaint('black')[0]]
const draw = (...shapes) => compose(shapes, { light, dark }, (words) => words.length * 0.6)
const night = { kind: 'rect', x: 0, y: 0, width: 360, height: 240, fill: '#012' }
const label = { kind: 'text', x: 180, y: 120, words: 'Moon' }

test('path data is written again in absolute lines and curves', () => {
  expect(readPath('m10,10h20v.5e1l-5-5.5.5.5z')).toEqual({
    d: 'M10 10L30 10L30 15L25 9.5L25.5 10Z',
    bounds: { left: 10, top: 9.5, right: 30, bottom: 15 },
  })
  expect(readPath('M0 0a10 10 0 0110 10').d).toMatch(/^M0 0C[\d. ]+ 10 10$/)
})

test.each([
  '',
  'L1 1',
  'M1',
  'M0 0L1',
  'M0 0X1 1',
  'M0 0R1 1 2 2 3 3',
  'M0 0L1e999 0',
  'M0 0l4000 0 4000 0',
  'M0 0LNaN 0',
  '<path/>',
])('the path %j is refused', (d) => expect(readPath(d)).toBeUndefined())

test('whatever path is accepted, a phone gets whole commands with plain numbers inside the bounds', () => {
  const number = fc.oneof(
    { weight: 30, arbitrary: fc.integer({ min: -400, max: 400 }) },
    fc.double(),
    fc.constant(1e-7),
  )
  const counts = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, r: 4, z: 0 }
  const segment = fc
    .tuple(fc.constantFrom(...'mlhvcsqtarzMLHVCSQTAZ'), fc.array(number, { minLength: 7, maxLength: 7 }))
    .map(([command, all]) => {
      const numbers = /a/i.test(command) ? all.map((it, i) => (i === 3 || i === 4 ? Number(it > 0) : it)) : all
      return command + numbers.slice(0, counts[command.toLowerCase()]).join(' ')
    })
  const paths = fc.oneof(
    fc.array(segment).map((segments) => `M1 1${segments.join('')}`),
    mutationsOf(
      ['m10,10h20v.5e1l-5-5.5.5.5zm3 3t4 4', 'M9 9a10 20 30 0110 10A5 5 0 1 0 90 9s1 2 3 4Q7 8 9 1c1 2 3 4 5 6Z'],
      [...'0-.,e zZ', 'e-320', 'e3', 'a0 0 0 0 0 0 0'],
    ),
  )
  fc.assert(
    fc.property(paths, (written) => {
      const outline = readPath(written)
      fc.pre(outline !== undefined)
      expect(readPath(outline.d).d).toBe(outline.d)
      for (const { d, bounds } of [outline, reflect(outline)]) {
        expect(d).toMatch(/^M[MLCQZ\d. -]+$/)
        for (const part of d.match(/[A-Z][^A-Z]*/g)) {
          const numbers = part.match(/-?[\d.]+/g)?.map(Number) ?? []
          expect(numbers.length % (counts[part[0].toLowerCase()] || Infinity)).toBe(0)
          const beyond = (it, i) =>
            i % 2 ? Math.max(bounds.top - it, it - bounds.bottom) : Math.max(bounds.left - it, it - bounds.right)
          expect(numbers.every((it, i) => beyond(it, i) < 0.01 && Math.abs(it) <= drawingLimits.reach + 360)).toBe(true)
        }
      }
    }),
    propertyRuns(),
  )
})

test.each([
  'url(#a)',
  'url(https://example.com/a.svg)',
  'var(--x)',
  '#12',
  '#124>',
  'rgb(999,0,0)',
  'red;x:y',
  'red>'.repeat(6) + 'red',
])('the paint %j is refused', (paint) => expect(readPaint(paint)).toBeUndefined())

test('a label is moved into the frame and given an ink that shows on its ground', () => {
  expect(draw({ ...label, x: 0, y: 0 }).figures[0].bounds).toMatchObject({ left: 4, top: 0 })
  expect(draw(label).figures[0].fill).toEqual([dark])
  expect(draw(night, label).figures[1].fill).toEqual([light])
  expect(draw(night, { ...label, fill: 'black' }).figures[1].stroke).toEqual([light])
  expect(draw({ ...label, fill: 'white' }).paper).toEqual(dark)
})

test('a poster cuts off what runs over, and a bare figure is given room', () => {
  const moon = { kind: 'circle', x: 350, y: 120, r: 40 }
  expect([draw(night, moon).frame.right, draw(moon).frame.right]).toEqual([360, 394])
})

test('a mirrored half is one path, unless the halves overlap', () => {
  const paths = (d: string) => draw({ kind: 'mirror', d }).figures.map((figure) => figure.d)
  expect(paths('M180 0L100 50')).toEqual(['M180 0L100 50M180 0L260 50'])
  expect(paths('M200 0L100 50')).toEqual(['M200 0L100 50', 'M160 0L260 50'])
})

test('any valid drawing gives only finite numbers', () => {
  fc.assert(
    fc.property(arbitraryComponent('drawing'), ({ props }) => {
      expect(JSON.stringify(draw(...props.shapes))).not.toMatch(/[:,[]null/)
    }),
    propertyRuns(50),
  )
})
