import { isDay } from '@va/contract/day'
import { loneMarkOf, splitNumeral, type DecimalMark } from '@va/contract/money'
import Fraction from 'fraction.js'
import jsep from 'jsep'
import type { QuickAnswer } from './answer'

const spelled: [RegExp, string][] = [
  [/^(?:what(?:['’]?s| is)|how much is|calc(?:ulate)?|work out|=)\s*|\s*[=?]+$/g, ''],
  [/\s*(?:percent|per cent|%)/g, '%'],
  [/^(?:split|divide) (.+) (?:by|between|among) (\d+)(?: people)?$|^split (.+) (\d+) ways$/, '($1$3)/$2$4'],
  [/^([\d.,]+%) off (.+)$/, '($2)-$1'],
  [/%(?: tip)? (?:of|on)\b/g, '%*'],
  [/plus/g, '+'],
  [/minus|[−–]/g, '-'],
  [/times|multiplied by|[x×]/g, '*'],
  [/divided by|÷/g, '/'],
  [/\^/g, '**'],
]

/** `15/3/27`, `1-800-555-1234`, `020-7946`, `555-1234`, `2026-27` and `12/2026` are no sums. */
const datesAndPhones = [
  /^\d+([-/])\d+\1\d+$/,
  /^(\d+-)*\d{3}-\d{4}$|^\d{4,5}-\d{6}$/,
  /(?:^|[^\d.,])0\d/,
  /^20[23]\d[-/](20)?[1-3]\d$/,
  /^\d\d?[-/]20[23]\d$/,
]

/** `25/12` or `12/25`, typed alone. With spaces, `÷`, `=` or words such as "what is", it is a division. */
function isDayAndMonth(typed: string): boolean {
  const [a = 0, b = 0] = /^(\d\d?)\/(\d\d?)\??$/.exec(typed.trim())?.slice(1).map(Number) ?? []
  const isDate = (day: number, month: number): boolean =>
    isDay(`${leapYear}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`)
  return isDate(a, b) || isDate(b, a)
}

const signs: Record<string, string> = { '+': '+', '-': '−', '*': '×', '/': '÷', '**': '^' }
const ranks: Record<string, number> = { '+': 1, '-': 1, '*': 2, '/': 2, '**': 3 }
const leapYear = 2028
const highestPower = 64
const mostDigits = 60

/** A value, how it was read, and how tightly that text binds. */
type Term = { value: Fraction; text: string; rank: number; isPercent?: boolean }

function refuse(): never {
  throw new SyntaxError('Not plain arithmetic')
}

const bracketed = ({ text, rank }: Term, least: number): string => (rank < least ? `(${text})` : text)

function evaluate(expression: jsep.Expression, numbers: Term[]): Term {
  const node = expression as jsep.CoreExpression
  if (node.type === 'Identifier') return numbers[Number(node.name.slice(1))] ?? refuse()
  if (node.type === 'UnaryExpression' && node.operator === '-') {
    const inner = evaluate(node.argument, numbers)
    return { ...inner, value: inner.value.neg(), text: `−${bracketed(inner, 4)}`, rank: 1 }
  }
  if (node.type !== 'BinaryExpression') refuse()
  const { operator } = node
  const rank = ranks[operator] ?? refuse()
  const [left, right] = [evaluate(node.left, numbers), evaluate(node.right, numbers)]
  // "15% + 80" may mean 92, and surely not 80.15.
  if (rank === 1 && left.isPercent && !right.isPercent) refuse()
  // As on a till, 80 + 10% is 88.
  const [a, b] = [
    left.value,
    rank === 1 && right.isPercent && !left.isPercent ? left.value.mul(right.value) : right.value,
  ]
  // People disagree on -2^2, and a root is seldom exact.
  if (rank === 3 && (node.left.type === 'UnaryExpression' || b.d !== 1n || b.n > highestPower)) refuse()
  const value =
    rank === 3
      ? a.pow(b)
      : rank === 2
        ? a.mul(operator === '/' ? b.inverse() : b)
        : a.add(operator === '-' ? b.neg() : b)
  if (`${value.n}${value.d}`.length > mostDigits) refuse()
  const text = `${bracketed(left, rank === 3 ? 4 : rank)} ${signs[operator]} ${bracketed(right, rank + 1)}`
  return { value, text, rank, isPercent: rank === 1 && left.isPercent && right.isPercent }
}

function format(value: Fraction, mark: DecimalMark, places: number): string {
  const rounded = value.round(places)
  const [whole = '', fraction] = rounded.toString(places).split('.')
  const groups = whole.replace(/\B(?=(\d{3})+$)/g, mark === '.' ? ',' : '\u202F')
  return `${rounded.equals(value) ? '' : '≈ '}${groups}${fraction ? mark + fraction.padEnd(places === 2 ? 2 : 0, '0') : ''}`
}

/** Works in fractions, so 0.1 + 0.2 is 0.3. The label is the sum as it was read. `usualMark` settles only `1,234`. */
export function sumAnswer(typed: string, usualMark: DecimalMark): QuickAnswer | undefined {
  if (isDayAndMonth(typed)) return undefined
  const [, otherUnit] = new Set(typed.match(/[£€$¥]/g))
  const text = spelled.reduce(
    (all, [words, sign]) => all.replace(words, sign),
    typed
      .replace(/[£€$¥]/g, '')
      .trim()
      .toLowerCase(),
  )
  if (otherUnit || !/^[\d\s.,()%*/+-]+$/.test(text) || datesAndPhones.some((form) => form.test(text))) return undefined
  // A plain decimal mark in one number tells what the same mark is in the others.
  const mark = (/([.,])(?:\d\d?|\d{4,})(?![\d.,])/.exec(text)?.[1] ?? usualMark) as DecimalMark
  const numbers: Term[] = []
  try {
    const named = text.replace(/([\d.,]*\d)(%?)/g, (_, digits: string, percent: string) => {
      const [whole, fraction] = (loneMarkOf(digits) === mark ? digits.split(mark) : splitNumeral(digits)) ?? refuse()
      const value = new Fraction(
        BigInt(`${whole}${fraction}`),
        10n ** BigInt((fraction?.length ?? 0) + (percent ? 2 : 0)),
      )
      const text = `${whole || 0}${fraction ? mark + fraction : ''}${percent}`
      return ` n${numbers.push({ value, text, rank: 4, isPercent: percent !== '' }) - 1} `
    })
    if (numbers.length < 2) return undefined
    const { value, text: label, isPercent } = evaluate(jsep(named), numbers)
    const places = /[£€$]|\btip\b|^split \d+[.,]\d\d /i.test(typed) && value.abs().gte(1) ? 2 : 10
    const figure = isPercent ? `${format(value.mul(100), mark, places)}%` : format(value, mark, places)
    const detail = figure.startsWith('≈') ? `Rounded to ${places} places` : ''
    return { kind: 'sum', label, detail, figures: [figure], opens: { title: '', ui: [{ card: label, value: figure }] } }
  } catch {
    return undefined
  }
}
