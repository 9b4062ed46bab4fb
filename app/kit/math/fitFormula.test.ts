import { expect, test } from 'vitest'
import { fitFormula } from './fitFormula'

/** "3 =4 +2" is three pieces of those widths in ems, the second of them a relation. */
const fit = (written) => {
  const pieces = written
    .split(' ')
    .map((name) => ({ name, width: 1000 * name.replace(/[=+]/, ''), gap: 0, isRelation: name.startsWith('=') }))
  const { em, lines, overflows } = fitFormula(pieces, 20, 200)
  return [lines.map((line) => line.map(({ name }) => name).join(' ')).join(' / '), Math.round(em), overflows]
}

test.each([
  ['fits as it is', '3 =4 +2', ['3 =4 +2', 20, false]],
  ['shrinks a little', '3 =4 +4', ['3 =4 +4', 18, false]],
  ['breaks before a relation', '3 =3 =3 +4', ['3 =3 / =3 +4', 20, false]],
  ['breaks a long side at an operator', '1 =5 +4 +4', ['1 =5 +4 / +4', 20, false]],
  ['scrolls what cannot be broken', '30', ['30', 13, true]],
])('a formula %s', (_, written, expected) => expect(fit(written)).toEqual(expected))
